import { afterEach, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { DiskFull } from '../../src/domain/refusal';
import { MEGABYTE } from '../../src/domain/units';
import { files } from '../../src/platform/files';
import { pickedFile } from '../../src/platform/picked-file';
import { bytesOf, leaveFile, textOf } from './support/disk';
import { isIos, native } from './support/native-modules';

const failWrites = (message: string) =>
  jest.spyOn(File.prototype, 'open').mockImplementation(() => {
    throw new Error(message);
  });

afterEach(() => void jest.restoreAllMocks());

test('a file is written, replaced, listed and removed, whatever its name holds', async () => {
  const path = 'kept/luts/50% #1 café?.cube';
  await files.write(path, bytesOf('old'));
  await files.write(path, bytesOf('newer'));
  await files.write('kept/luts/deeper/other', bytesOf('x'));

  expect(textOf(await files.read(path))).toBe('newer');
  expect(await files.list('kept/luts')).toEqual([{ path, size: 5 }]);
  await files.remove(path);
  expect(await files.exists(path)).toBe(false);
});

test('what is not there reads as null, lists as empty and removes quietly', async () => {
  expect(await files.read('kept/none')).toBeNull();
  expect(await files.list('kept/none')).toEqual([]);
  await expect(files.remove('kept/none')).resolves.toBeUndefined();
});

test('a large file is written whole, and lets other work run meanwhile', async () => {
  const bytes = Buffer.alloc(9 * MEGABYTE, 'abcdefg');
  const otherWork = jest.fn();
  setTimeout(otherWork, 0);
  await files.write('cache/large', bytes);

  expect(otherWork).toHaveBeenCalled();
  expect(bytes.equals((await files.read('cache/large'))!)).toBe(true);
});

test('a write that fails halfway leaves the old file and no draft', async () => {
  async function* failing() {
    yield bytesOf('half');
    throw new Error('Stopped');
  }
  await files.write('kept/backup', bytesOf('old'));
  await expect(files.writePieces('kept/backup', failing())).rejects.toThrow('Stopped');

  expect(textOf(await files.read('kept/backup'))).toBe('old');
  expect(new Directory(Paths.cache, 'scratch').list()).toEqual([]);
});

test("a full disk is told from Android's error", async () => {
  failWrites('Unable to write to a file handle: write failed: ENOSPC (No space left on device)');
  await expect(files.write('kept/a', bytesOf('a'))).rejects.toBeInstanceOf(DiskFull);
});

test('a full disk is told from the space left when the error is in another language', async () => {
  failWrites('Auf dem Volume ist nicht genügend Platz.');
  await expect(files.write('kept/a', bytesOf('a'))).rejects.not.toBeInstanceOf(DiskFull);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(MEGABYTE);
  await expect(files.write('kept/a', bytesOf('a'))).rejects.toBeInstanceOf(DiskFull);
});

test("a picked photo moves out of the picker's cache, to a folder outside device backups", async () => {
  const uri = leaveFile('ImagePicker/a.jpg', 'photo');
  await files.adopt(pickedFile(uri), 'local/photos/a');

  expect(new File(uri).exists).toBe(false);
  expect(await new File(Paths.document, 'local/photos/a').text()).toBe('photo');
  expect(native.excludeFromBackups.mock.calls).toEqual(
    isIos ? [[`${Paths.document.uri}local/`]] : [],
  );
});

test('only the cache area lies where the system may empty it', () => {
  expect(files.uri('cache/a')).toContain(Paths.cache.uri);
  expect(files.uri('kept/a')).toContain(Paths.document.uri);
});
