import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, resolve, sep } from 'node:path';
import type { Entry } from '../protocol';

function nullIfMissing(error: unknown): null {
  if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
  throw error;
}

/** The folder where the stand-ins keep their files. No path leads out of it. */
export class DataFolder {
  readonly root: string;

  constructor(root: string) {
    this.root = resolve(root);
  }

  locate(path: string): string {
    const located = resolve(this.root, path);
    if (!located.startsWith(this.root + sep)) throw new Error(`${path} is outside the data folder`);
    return located;
  }

  async entry(path: string): Promise<Entry | null> {
    const stats = await stat(this.locate(path)).catch(nullIfMissing);
    if (!stats) return null;
    const { size, mtime } = stats;
    return {
      name: basename(path),
      size,
      modifiedAt: mtime.getTime(),
      isFolder: stats.isDirectory(),
    };
  }

  /** Oldest first. */
  async list(folder: string): Promise<Entry[]> {
    const names = (await readdir(this.locate(folder)).catch(nullIfMissing)) ?? [];
    const entries = await Promise.all(names.map((name) => this.entry(`${folder}/${name}`)));
    return entries.filter((entry) => entry !== null).sort((a, b) => a.modifiedAt - b.modifiedAt);
  }

  write(path: string, content: string | AsyncIterable<Uint8Array>): Promise<void> {
    return this.throughDraft(path, (draft) => writeFile(draft, content));
  }

  copy(from: string, to: string): Promise<void> {
    return this.throughDraft(to, (draft) => copyFile(this.locate(from), draft));
  }

  async move(from: string, to: string): Promise<void> {
    await rename(this.locate(from), await this.makeRoomFor(to));
  }

  async remove(path: string): Promise<void> {
    await rm(this.locate(path), { recursive: true, force: true });
  }

  private async makeRoomFor(path: string): Promise<string> {
    const located = this.locate(path);
    await mkdir(dirname(located), { recursive: true });
    return located;
  }

  /** Nobody sees half a file. */
  private async throughDraft(path: string, fill: (draft: string) => Promise<void>): Promise<void> {
    const draft = `drafts/${randomUUID()}`;
    try {
      await fill(await this.makeRoomFor(draft));
      await this.move(draft, path);
    } finally {
      await this.remove(draft);
    }
  }
}
