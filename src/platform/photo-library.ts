import * as Picker from 'expo-image-picker';
import * as Library from 'expo-media-library';
import { Linking, Platform } from 'react-native';
import type { PhotoAccess, PhotoLibrary, PickedPhoto } from '../ports/photo-library';
import { files } from './files';
import { copyToCache, pickedFile } from './picked-file';

/** Android's picker and its saves need no permission, so there the app cannot read the library. */
const HAS_PERMISSIONS = Platform.OS === 'ios';

function accessOf({ granted, status, accessPrivileges }: Library.PermissionResponse): PhotoAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  return status === Picker.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

const photosOf = ({ assets }: Picker.ImagePickerResult): PickedPhoto[] =>
  (assets ?? []).map(({ uri, fileName, assetId = null }) => ({
    ...pickedFile(uri, fileName),
    // An older Android's picker does give ids, which the app could never look up.
    assetId: HAS_PERMISSIONS ? assetId : null,
  }));

/** A new one for each question: an `Asset` remembers the first answer that it got. */
const assetOf = (assetId: string): Library.Asset => new Library.Asset(`ph://${assetId}`);

export const photoLibrary: PhotoLibrary = {
  access: async () => (HAS_PERMISSIONS ? accessOf(await Library.getPermissionsAsync()) : 'full'),
  requestAccess: async () =>
    HAS_PERMISSIONS ? accessOf(await Library.requestPermissionsAsync()) : 'full',

  async pick({ multiple }) {
    const result = await Picker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: multiple,
      // Only with both of these does the picker copy the photo's own bytes.
      quality: 1,
      preferredAssetRepresentationMode:
        Picker.UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return photosOf(result);
  },

  async interruptedPick() {
    const result = await Picker.getPendingResultAsync();
    return result && 'assets' in result ? photosOf(result) : [];
  },

  async has(assetId) {
    try {
      // The size is known without a download, so an offloaded photo counts as there.
      await assetOf(assetId).getWidth();
      return true;
    } catch (error) {
      return !String(error).includes('Asset not found');
    }
  },

  async fetch(assetId) {
    try {
      return { ...(await copyToCache(await assetOf(assetId).getUri())), assetId };
    } catch {
      return null;
    }
  },

  async save(path) {
    const writeOnly = true;
    if (HAS_PERMISSIONS && !(await Library.requestPermissionsAsync(writeOnly)).granted)
      return 'denied';
    await Library.Asset.create(files.uri(path));
    return 'saved';
  },

  openSettings: () => Linking.openSettings(),
};
