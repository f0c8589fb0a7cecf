import { fileNameOf } from '../../src/formats/file-name';
import type { Sharing } from '../../src/ports/sharing';
import { dataUrl, folders } from '../protocol';
import { dataFolder } from './data-folder';
import type { Locate } from './files';

/** In place of the share sheet: a copy in `shared/`, and a download of it. */
export const downloadSharing = (locate: Locate): Sharing => ({
  async share(paths) {
    for (const path of paths) {
      const download = fileNameOf(path);
      const copy = `${folders.shared}/${download}`;
      await dataFolder.copy(locate(path), copy);
      Object.assign(document.createElement('a'), { href: dataUrl('file', copy), download }).click();
    }
  },
});
