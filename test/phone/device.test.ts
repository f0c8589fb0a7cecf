import { beforeEach, expect, jest, test } from '@jest/globals';
import { Asset } from 'expo-asset';
import { AppState } from 'react-native';
import { createCloudBackup } from '../../modules/cloud-backup';
import { assets } from '../../src/platform/assets';
import { createDevice } from '../../src/platform/device';
import { files } from '../../src/platform/files';
import { identity } from '../../src/platform/identity';
import { pickedFile } from '../../src/platform/picked-file';
import { sharing } from '../../src/platform/sharing';
import { ManualClock } from '../support/manual-clock';
import { bytesOf, leaveFile, textOf } from './support/disk';
import { isIos, native } from './support/native-modules';

const clock = new ManualClock();
const listening = jest.spyOn(AppState, 'addEventListener');

function tellApp(event: string, state?: string) {
  for (const [type, listener] of listening.mock.calls) if (type === event) listener(state as never);
}

beforeEach(() => void listening.mockClear());

test('the app switcher already counts as the background', () => {
  const device = createDevice(clock);
  const heard: string[] = [];
  for (const event of ['background', 'foreground'] as const)
    device.on(event, () => heard.push(event));
  for (const state of ['inactive', 'active', 'background']) tellApp('change', state);
  expect(heard).toEqual(['background', 'foreground', 'background']);
});

test('work that needs the screen waits until the app is back', async () => {
  const device = createDevice(clock);
  AppState.currentState = 'active';
  await device.inForeground();

  AppState.currentState = 'background';
  const back = device.inForeground();
  expect(await Promise.race([back, Promise.resolve('waiting')])).toBe('waiting');
  tellApp('change', 'active');
  await back;
});

test("memory is low for a job that needs over a third of the phone's", async () => {
  const device = createDevice(clock);
  expect(await device.isMemoryLow(900_000_000)).toBe(false);
  expect(await device.isMemoryLow(1_100_000_000)).toBe(true);
});

test('memory is low for a minute after a warning', async () => {
  const device = createDevice(clock);
  tellApp('memoryWarning');
  expect(await device.isMemoryLow(1)).toBe(true);
  clock.advance(60_000);
  expect(await device.isMemoryLow(1)).toBe(false);
});

test('a tick is the selection haptic', () => {
  createDevice(clock).tick();
  expect(native.selectionAsync).toHaveBeenCalledTimes(1);
});

test('a hash covers a view and not the buffer under it', async () => {
  expect(await identity.hash(bytesOf('-abc-').subarray(1, 4))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test("a bundled photo is read even when it is an Android release's drawable", async () => {
  const drawable = new Asset({ name: 'fig', type: 'jpg', uri: 'assets_examples_fig' });
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue(Object.assign(drawable, { downloaded: true, localUri: drawable.uri }));
  native.downloadAsync.mockResolvedValue(leaveFile('ExponentAsset-1.jpg', 'fig'));
  expect(textOf(await assets.read(1))).toBe('fig');
});

test('one share sheet carries a file or a series, and closing it is no error', async () => {
  native.openShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' });
  await sharing.share(['cache/Warm Dusk.mypreset']);
  await sharing.share(['cache/a.jpg', 'cache/b.jpg']);
  const url = expect.stringMatching(/^file:.*Warm%20Dusk.mypreset$/);
  expect(native.openShareSheet.mock.calls.flat()).toMatchObject([
    isIos ? { urls: [url] } : { url },
    { urls: [files.uri('cache/a.jpg'), files.uri('cache/b.jpg')] },
  ]);
});

test('only iOS has a cloud', async () => {
  expect(await createCloudBackup({ files, clock, openFile: pickedFile }).isAvailable()).toBe(isIos);
});
