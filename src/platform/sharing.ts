import Share from 'react-native-share';
import type { Sharing } from '../ports/sharing';
import { files } from './files';

export const sharing: Sharing = {
  async share(paths) {
    const urls = paths.map((path) => files.uri(path));
    // On Android, fewer apps accept a list of files than accept one.
    await Share.open({ ...(urls.length === 1 ? { url: urls[0] } : { urls }), failOnCancel: false });
  },
};
