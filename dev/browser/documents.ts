import type { Documents } from '../../src/ports/documents';
import { chooseFiles, toPickedFile } from './file-chooser';

export const browserDocuments: Documents = {
  pick: async () => (await chooseFiles({ multiple: true })).map(toPickedFile),
  open: () => Promise.reject(new Error('No other app can hand a file to a browser tab')),
};
