import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { Assets } from '../ports/assets';

export const assets: Assets = {
  async read(asset) {
    const { name, type, hash, uri } = Asset.fromModule(asset);
    // An Android release counts its images as downloaded, with a resource name in place of a file.
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    return new File(localUri ?? uri).bytes();
  },
};
