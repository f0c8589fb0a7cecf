import { spawnExpo } from './expo-cli';
import { STAND_INS } from './protocol';

const port = process.env.PORT ?? '8081';

console.log(`The app:        http://localhost:${port}`);
console.log(`Its stand-ins:  http://localhost:${port}${STAND_INS}\n`);

const expo = spawnExpo(['start', '--localhost', '--port', port], {
  cwd: __dirname,
  stdio: 'inherit',
});
expo.on('exit', (status) => (process.exitCode = status ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
