import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import type { Documents } from '../ports/documents';
import { copyToCache, pickedFile } from './picked-file';

export const documents: Documents = {
  async pick() {
    // The picker filters by MIME type, and a .cube or a .mypreset has none.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name }) => pickedFile(uri, name));
  },
  async open(url) {
    const copy = await copyToCache(url);
    // iOS puts an attachment here, inside device backups, and never removes it.
    const attachment = new File(Paths.document, 'Inbox', copy.name);
    if (attachment.exists) attachment.delete();
    return copy;
  },
};
