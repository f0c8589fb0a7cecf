import Constants from 'expo-constants';
import { totalMemory } from 'expo-device';
import { selectionAsync } from 'expo-haptics';
import { AppState } from 'react-native';
import type { Clock } from '../ports/clock';
import type { Device, DeviceEvent } from '../ports/device';

/** A system kills an app at about half of the phone's memory, and the open editor needs some. */
const SAFE_SHARE_OF_MEMORY = 1 / 3;
const WARNING_HOLDS_MS = 60_000;

function on(event: DeviceEvent, listener: () => void): () => void {
  // `inactive` counts as background: an app closed from iOS's switcher may hear nothing more.
  const subscription =
    event === 'memoryWarning'
      ? AppState.addEventListener('memoryWarning', () => listener())
      : AppState.addEventListener('change', (state) => {
          if (event === (state === 'active' ? 'foreground' : 'background')) listener();
        });
  return () => subscription.remove();
}

function inForeground(): Promise<void> {
  if (!['background', 'inactive'].includes(AppState.currentState)) return Promise.resolve();
  return new Promise((resolve) => {
    const stop = on('foreground', () => {
      stop();
      resolve();
    });
  });
}

export function createDevice(clock: Clock): Device {
  let warnedAt = -Infinity;
  on('memoryWarning', () => (warnedAt = clock.now()));
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    isMemoryLow: (neededBytes) =>
      Promise.resolve(
        clock.now() - warnedAt < WARNING_HOLDS_MS ||
          neededBytes > (totalMemory ?? Infinity) * SAFE_SHARE_OF_MEMORY,
      ),
    on,
    inForeground,
    tick: () => void selectionAsync(),
  };
}
