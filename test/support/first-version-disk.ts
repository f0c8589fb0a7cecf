import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, sep } from 'node:path';
import { onTestFinished } from 'vitest';
import type { FilePath } from '../../src/ports/files';
import { FakePhotoLibrary } from './fake-photo-library';
import { MemoryFiles } from './memory-files';
import { TestDatabase } from './test-database';

const FOLDER = 'test/fixtures/version-1/data';
const DATABASE = 'editor.sqlite';

/**
 * A copy of the data folder that version 1 wrote: a cut-out under a LUT, a cropped series of two,
 * three presets and a clipboard. Access is limited, since the library that gave the photos is gone.
 */
export async function firstVersionDisk() {
  const files = new MemoryFiles();
  for (const entry of readdirSync(FOLDER, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile() || entry.name === DATABASE) continue;
    const path = join(entry.parentPath, entry.name);
    await files.write(relative(FOLDER, path).replaceAll(sep, '/') as FilePath, readFileSync(path));
  }

  const scratch = mkdtempSync(join(tmpdir(), 'photo-editor-'));
  copyFileSync(join(FOLDER, DATABASE), join(scratch, DATABASE));
  const database = new TestDatabase(join(scratch, DATABASE));
  await database.run('PRAGMA synchronous = OFF');
  onTestFinished(() => {
    database.close();
    rmSync(scratch, { recursive: true });
  });

  const photoLibrary = new FakePhotoLibrary(files);
  photoLibrary.granted = 'limited';
  return { database, files, photoLibrary };
}
