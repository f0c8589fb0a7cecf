import type { FilePath } from './files';

export interface Sharing {
  /** Whether one share sheet can carry several files. */
  readonly sharesMany: boolean;
  share(paths: readonly FilePath[]): Promise<void>;
}
