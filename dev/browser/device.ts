import manifest from '../../package.json';
import type { Device } from '../../src/ports/device';
import { currentSwitches } from './server';
import { onSignal } from './signals';

function onVisibility(state: DocumentVisibilityState, listener: () => void): () => void {
  const onChange = (): void => {
    if (document.visibilityState === state) listener();
  };
  document.addEventListener('visibilitychange', onChange);
  return () => document.removeEventListener('visibilitychange', onChange);
}

export const browserDevice: Device = {
  appVersion: manifest.version,
  isMemoryLow: async () => (await currentSwitches()).memory === 'low',
  on: (event, listener) =>
    event === 'memoryWarning'
      ? onSignal(event, listener)
      : onVisibility(event === 'background' ? 'hidden' : 'visible', listener),
  inForeground: () => Promise.resolve(),
  tick: () => undefined,
};
