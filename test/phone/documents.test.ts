import { expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { documents } from '../../src/platform/documents';
import { leaveFile, textOf } from './support/disk';
import { isIos, native } from './support/native-modules';

test('a cancelled picker gives no files', async () => {
  native.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documents.pick()).toEqual([]);
});

test('the picker grays out no file, and a file keeps its own name', async () => {
  const uri = leaveFile('DocumentPicker/8d1e', 'LUT');
  native.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'Teal.cube' }],
  });

  expect(await documents.pick()).toMatchObject([{ name: 'Teal.cube', size: 3 }]);
  expect(native.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: ['*/*'], multiple: true }),
  );
});

test('a file that is no longer there is an error', async () => {
  await expect(documents.open('file:///elsewhere/gone.cube')).rejects.toThrow();
});

if (isIos) {
  test('a file opened in place is copied and left alone', async () => {
    const url = leaveFile('100% Teal.cube', 'LUT', 'file:///iCloud%20Drive/');
    const file = await documents.open(url);

    expect([file.name, textOf(await file.read())]).toEqual(['100% Teal.cube', 'LUT']);
    expect(new File(url).exists).toBe(true);
  });

  test('an attachment does not stay in the inbox', async () => {
    const url = leaveFile('Inbox/Teal.cube', 'LUT', Paths.document.uri);
    expect(textOf(await (await documents.open(url)).read())).toBe('LUT');
    expect(new File(url).exists).toBe(false);
  });
} else {
  test("a content address takes its provider's name, which is never part of a path", async () => {
    const ours = leaveFile('Teal.cube', 'ours', Paths.document.uri);
    native.displayName.mockResolvedValue('../Teal.cube');
    const file = await documents.open(leaveFile('item/42', 'LUT', 'content://com.example.chat/'));

    expect([file.name, textOf(await file.read())]).toEqual(['../Teal.cube', 'LUT']);
    expect(file.uri).not.toContain('Teal');
    expect(await new File(ours).text()).toBe('ours');
  });
}
