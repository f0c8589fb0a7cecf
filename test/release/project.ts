import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

export const ROOT = join(__dirname, '../..');

/** Deleted after the last test of the file that asks for it. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'safelight-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
