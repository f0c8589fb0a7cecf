import { DiskFull } from '../../src/domain/refusal';
import type { Database } from '../../src/ports/database';
import type { FilePath } from '../../src/ports/files';
import { MemoryFiles } from '../support/memory-files';

/** A killed app makes no further call at all. On a full disk, only writes fail. */
export type Fault = 'killed' | 'full disk';

interface Disk {
  readonly database: Database;
  readonly files: MemoryFiles;
}

const NEEDS_NO_ROOM = /^\s*(SELECT|BEGIN|ROLLBACK|PRAGMA user_version$)/;

/** The same disk behind ports that count its writes, and fail from a chosen one on. */
export function failingDisk(disk: Disk, fault: Fault) {
  const state = { writesLeft: Infinity, hasFailed: false };

  const beforeWrite = (whenFull: Error) => {
    if (state.writesLeft-- > 0) return;
    state.hasFailed = true;
    throw fault === 'killed' ? new Error('Killed') : whenFull;
  };

  const database: Database = {
    async run(sql, params) {
      const isWrite = !NEEDS_NO_ROOM.test(sql) || (fault === 'killed' && state.hasFailed);
      if (isWrite) beforeWrite(new Error('database or disk is full'));
      return disk.database.run(sql, params);
    },
  };

  const files = new (class extends MemoryFiles {
    override readonly stored = disk.files.stored;

    override async write(path: FilePath, bytes: Uint8Array) {
      beforeWrite(new DiskFull());
      await super.write(path, bytes);
    }

    override async remove(path: FilePath) {
      if (fault === 'killed') beforeWrite(new DiskFull());
      await super.remove(path);
    }
  })();

  return {
    ports: { database, files },
    hasFailed: () => state.hasFailed,
    failAfter: (writes: number) => (state.writesLeft = writes),
    /** What SQLite does with the journal that a killed app leaves. */
    recover: () => disk.database.run('ROLLBACK').catch(() => undefined),
  };
}
