import type { PickedFile } from './files';

export interface Documents {
  /** Any number of files of any type; empty when the user cancels. */
  pick(): Promise<PickedFile[]>;
  /** A file that another app handed to this one. */
  open(url: string): Promise<PickedFile>;
}
