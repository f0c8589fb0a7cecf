import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

/** Without the last, Expo tries to download its DevTools. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs an `expo` command that asks nothing of the network. */
export const spawnExpo = (args: string[], options: SpawnOptions): ChildProcess =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    ...options,
    env: { ...process.env, ...OFFLINE },
  });

/** Keeps the command's output for its error. */
export function runExpo(args: string[], cwd: string): Promise<void> {
  const expo = spawnExpo(args, { cwd });
  let output = '';
  for (const stream of [expo.stdout, expo.stderr]) {
    stream?.on('data', (piece) => (output += String(piece)));
  }
  return new Promise((resolve, reject) => {
    expo.on('error', reject).on('close', (status) => {
      if (status === 0) resolve();
      else reject(new Error(`expo ${args.join(' ')} failed\n${output}`));
    });
  });
}
