import { Asset } from 'expo-asset';
import type { Assets } from '../../src/ports/assets';
import { request } from './server';

export const browserAssets: Assets = {
  async read(asset) {
    const response = await request(Asset.fromModule(asset).uri);
    return new Uint8Array(await response.arrayBuffer());
  },
};
