import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../ports/sharing';
import { files } from './files';

export const sharing: Sharing = {
  sharesMany: false,
  async share(paths) {
    for (const path of paths) await shareAsync(files.uri(path));
  },
};
