import type { Documents } from '../../src/ports/documents';
import type { PickedFile } from '../../src/ports/files';
import { pickedFile } from './memory-files';

export class FakeDocuments implements Documents {
  private readonly nextPick: PickedFile[] = [];
  private readonly known = new Map<string, PickedFile>();

  /** Adds a file to the next pick. Its `uri` also opens it, as if another app had handed it in. */
  willPick(name: string, content: Uint8Array | string) {
    const file = pickedFile(name, content);
    this.known.set(file.uri, file);
    this.nextPick.push(file);
    return file;
  }

  async pick() {
    return this.nextPick.splice(0);
  }

  async open(url: string) {
    const file = this.known.get(url);
    if (!file) throw new Error(`No file at ${url}`);
    return file;
  }
}
