import { describe, expect, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { files } from '../../src/platform/files';
import { photoLibrary } from '../../src/platform/photo-library';
import { leaveFile, textOf } from './support/disk';
import { isIos, native, permission } from './support/native-modules';

const picked = (asset: object) => ({
  canceled: false,
  assets: [{ uri: leaveFile('ImagePicker/5f2c.jpeg', 'photo'), ...asset }],
});

test('a cancelled picker gives no photos', async () => {
  native.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoLibrary.pick({ multiple: true })).toEqual([]);
});

test("the picker is asked for the photo's own bytes", async () => {
  native.launchImageLibraryAsync.mockResolvedValue(
    picked({ fileName: 'IMG_1.HEIC', assetId: 'A/L0/001' }),
  );
  const [photo] = await photoLibrary.pick({ multiple: true });

  expect(native.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      quality: 1,
      preferredAssetRepresentationMode: 'current',
      allowsMultipleSelection: true,
    }),
  );
  expect(photo).toMatchObject({ name: 'IMG_1.HEIC', size: 5, assetId: isIos ? 'A/L0/001' : null });
  expect(textOf(await photo.read())).toBe('photo');
  expect(textOf(await photo.read(1, 3))).toBe('hot');
});

test('a photo that comes without a name or an id is still picked', async () => {
  native.launchImageLibraryAsync.mockResolvedValue(picked({ fileName: null }));
  expect(await photoLibrary.pick({ multiple: false })).toMatchObject([
    { name: '5f2c.jpeg', assetId: null },
  ]);
});

test('a save that the library fails is an error, not a denial', async () => {
  native.requestPermissionsAsync.mockResolvedValue(permission('granted', 'all'));
  native.createAsset.mockRejectedValue(new Error('Failed to create asset'));
  await expect(photoLibrary.save('cache/out.jpg')).rejects.toThrow('Failed to create asset');
});

if (isIos) {
  describe('on iOS', () => {
    test.each([
      ['undetermined', 'none', 'undetermined'],
      ['granted', 'all', 'full'],
      ['granted', 'limited', 'limited'],
      ['denied', 'none', 'denied'],
    ])('%s with %s privileges is %s access', async (status, privileges, access) => {
      native.getPermissionsAsync.mockResolvedValue(permission(status, privileges));
      expect(await photoLibrary.access()).toBe(access);
      expect(native.requestPermissionsAsync).not.toHaveBeenCalled();

      native.requestPermissionsAsync.mockResolvedValue(permission(status, privileges));
      expect(await photoLibrary.requestAccess()).toBe(access);
    });

    test('a photo that the library cannot find is gone', async () => {
      native.assetWidth.mockRejectedValue(new Error('Asset not found: ph://A/L0/001'));
      expect(await photoLibrary.has('A/L0/001')).toBe(false);
      expect(native.assetWidth).toHaveBeenCalledWith('ph://A/L0/001');
    });

    test('any other failure of the library does not make a photo gone', async () => {
      native.assetWidth.mockRejectedValue(new Error('The app context has been lost'));
      expect(await photoLibrary.has('A/L0/001')).toBe(true);
    });

    test('a photo offloaded to the cloud is there, though offline it cannot be fetched', async () => {
      native.assetWidth.mockResolvedValue(4032);
      native.assetUri.mockRejectedValue(new Error('Missing content editing input for image'));
      expect(await photoLibrary.has('A/L0/001')).toBe(true);
      expect(await photoLibrary.fetch('A/L0/001')).toBeNull();
    });

    test("keeping a fetched photo leaves the library's own file in place", async () => {
      const original = leaveFile('IMG_1.HEIC', 'photo', 'file:///var/mobile/Media/DCIM/');
      native.assetUri.mockResolvedValue(original);
      await files.adopt((await photoLibrary.fetch('A/L0/001'))!, 'local/photos/a');

      expect(textOf(await files.read('local/photos/a'))).toBe('photo');
      expect(new File(original).exists).toBe(true);
    });

    test('a save asks only to add photos, and a refusal saves nothing', async () => {
      native.requestPermissionsAsync.mockResolvedValue(permission('denied'));
      expect(await photoLibrary.save('cache/out.jpg')).toBe('denied');
      expect(native.requestPermissionsAsync).toHaveBeenCalledWith(true);
      expect(native.createAsset).not.toHaveBeenCalled();
    });

    test('no pick is ever interrupted', async () => {
      expect(await photoLibrary.interruptedPick()).toEqual([]);
    });
  });
} else {
  describe('on Android', () => {
    test('picking and saving ask for no permission', async () => {
      expect(await photoLibrary.requestAccess()).toBe('full');
      expect(await photoLibrary.save('cache/out.jpg')).toBe('saved');
      expect(native.createAsset).toHaveBeenCalledWith(files.uri('cache/out.jpg'));
      expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    test('a pick made while the activity was killed is recovered', async () => {
      native.getPendingResultAsync
        .mockResolvedValueOnce(picked({ fileName: 'a.jpg' }))
        .mockResolvedValue(null);
      expect(await photoLibrary.interruptedPick()).toMatchObject([{ name: 'a.jpg' }]);
      expect(await photoLibrary.interruptedPick()).toEqual([]);
    });
  });
}
