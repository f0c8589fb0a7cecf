import { text } from 'node:stream/consumers';
import type { Clock } from '../../src/ports/clock';
import type { CloudBackup, CloudFile } from '../../src/ports/cloud-backup';

/** Odd and small, so that pieces end inside entries and inside characters. */
const PIECE_BYTES = 997;

async function* inPieces(json: string) {
  const bytes = new TextEncoder().encode(json);
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.slice(at, at + PIECE_BYTES);
}

/** Hand one to two sets of services for two devices, or for a reinstall. */
export class FakeCloud implements CloudBackup {
  isSignedIn = true;
  isDownloaded = true;
  failsReads = false;
  failsWrites = false;
  json: string | null = null;
  conflicts: string[] = [];
  readonly keptAside: string[] = [];
  writes = 0;
  private modifiedAt: number | null = null;
  private conflictsRead: string[] = [];

  constructor(private readonly clock: Clock) {}

  async isAvailable() {
    return this.isSignedIn;
  }

  async read(): Promise<CloudFile> {
    if (this.failsReads || !this.isSignedIn) throw new Error('The cloud cannot be reached');
    if (this.json === null) return { state: 'absent' };
    if (!this.isDownloaded) return { state: 'pending' };
    this.conflictsRead = [...this.conflicts];
    return { state: 'ready', versions: [this.json, ...this.conflicts].map(inPieces) };
  }

  async write(json: AsyncIterable<Uint8Array>) {
    const whole = await text(json);
    if (this.failsWrites || !this.isSignedIn) throw new Error('The cloud refused the file');
    this.json = whole;
    this.conflicts = this.conflicts.filter((version) => !this.conflictsRead.includes(version));
    this.modifiedAt = this.clock.now();
    this.writes += 1;
  }

  async lastModified() {
    return this.json === null ? null : this.modifiedAt;
  }

  async setAside() {
    if (this.json !== null) this.keptAside.push(this.json, ...this.conflicts.splice(0));
    this.json = null;
  }
}
