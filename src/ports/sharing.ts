import type { FilePath } from './files';

export interface Sharing {
  /** Files in `cache`, the one area that Android lets other apps read. Cancelling is no error. */
  share(paths: readonly FilePath[]): Promise<void>;
}
