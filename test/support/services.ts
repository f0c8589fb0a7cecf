import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { browserCodecs } from '../../dev/codecs/browser-codecs';
import { defaultLimits, type Limits } from '../../src/domain/limits';
import type { Services } from '../../src/ports/services';
import { FakeCloud } from './fake-cloud';
import { FakeDevice } from './fake-device';
import { FakeDocuments } from './fake-documents';
import { FakePhotoLibrary } from './fake-photo-library';
import { FakeSharing } from './fake-sharing';
import { ManualClock } from './manual-clock';
import { MemoryFiles } from './memory-files';
import { skia } from './skia';
import { TestDatabase } from './test-database';

export interface TestServices extends Services {
  readonly files: MemoryFiles;
  readonly photoLibrary: FakePhotoLibrary;
  readonly documents: FakeDocuments;
  readonly sharing: FakeSharing;
  readonly cloudBackup: FakeCloud;
  readonly device: FakeDevice;
  readonly clock: ManualClock;
}

type Given = Partial<Omit<TestServices, 'limits'>> & { limits?: Partial<Limits> };

/**
 * A phone in memory, on real Skia and real SQLite. Pass on an earlier set's `database` and `files`
 * for a restart, or only its `cloudBackup` for a reinstall.
 */
export function testServices({ limits, ...given }: Given = {}): TestServices {
  const { files = new MemoryFiles(), clock = new ManualClock() } = given;
  return {
    skia,
    database: given.database ?? new TestDatabase(),
    files,
    // Vite turns an imported file into its path from the project's root.
    assets: { read: async (asset) => new Uint8Array(await readFile(join('.', String(asset)))) },
    photoLibrary: new FakePhotoLibrary(files),
    codecs: { ...browserCodecs(skia), convert: async () => null },
    documents: new FakeDocuments(),
    sharing: new FakeSharing(files),
    cloudBackup: new FakeCloud(clock),
    subjectMasker: { mask: async () => null },
    device: new FakeDevice(),
    clock,
    identity: {
      hash: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
      newId: randomUUID,
    },
    limits: { ...defaultLimits, ...limits },
    ...given,
  };
}
