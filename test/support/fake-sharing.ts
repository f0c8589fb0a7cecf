import { posix } from 'node:path';
import type { FilePath, Files } from '../../src/ports/files';
import type { Sharing } from '../../src/ports/sharing';

export class FakeSharing implements Sharing {
  /** The files of each share sheet so far. */
  readonly sheets: { name: string; bytes: Uint8Array }[][] = [];

  constructor(private readonly files: Files) {}

  async share(paths: readonly FilePath[]) {
    const shared = paths.map(async (path) => {
      const bytes = await this.files.read(path);
      if (!bytes) throw new Error(`No file to share at ${path}`);
      return { name: posix.basename(path), bytes };
    });
    this.sheets.push(await Promise.all(shared));
  }
}
