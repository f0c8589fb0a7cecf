import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import type { Documents } from '../ports/documents';
import { copyToCache, pickedFile } from './picked-file';

/** On iOS, `/private/var` and `/var` are one folder. */
const withoutAlias = (uri: string): string => uri.replace('file:///private/', 'file:///');

/** iOS puts an attachment in the app's inbox, inside device backups, and never removes it. */
const isAttachment = ({ uri }: File): boolean =>
  withoutAlias(uri).startsWith(withoutAlias(Paths.join(Paths.document, 'Inbox/')));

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
    const source = new File(url);
    if (isAttachment(source)) source.delete();
    return copy;
  },
};
