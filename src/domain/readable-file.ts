/** A file whose size is known before any of it is read, so that limits can refuse it at once. */
export interface ReadableFile {
  readonly name: string;
  readonly size: number;
  /** Up to `length` bytes from `offset`; the whole file by default. */
  read(offset?: number, length?: number): Promise<Uint8Array>;
}

export const fileFromBytes = (name: string, bytes: Uint8Array): ReadableFile => ({
  name,
  size: bytes.length,
  read: (offset = 0, length = bytes.length) =>
    Promise.resolve(bytes.subarray(offset, offset + length)),
});
