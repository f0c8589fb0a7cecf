import { ZipPassThrough } from 'fflate';

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** One character for each byte, which is how file signatures are spelled. */
export const signatureAt = (bytes: Uint8Array, offset: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(offset, offset + length));

export const hasSignature = (bytes: Uint8Array, signature: string, offset = 0): boolean =>
  signatureAt(bytes, offset, signature.length) === signature;

export const bigEndian16 = (value: number): number[] => [(value >>> 8) & 0xff, value & 0xff];

export const bigEndian32 = (value: number): number[] => [
  ...bigEndian16(value >>> 16),
  ...bigEndian16(value),
];

export function joinBytes(...parts: readonly ArrayLike<number>[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** The CRC-32 of zip and PNG. fflate exposes it only on a file that is being added to a zip. */
export function checksumOf(bytes: Uint8Array): number {
  const file = new ZipPassThrough('');
  file.ondata = (): void => undefined;
  file.push(bytes, true);
  return file.crc;
}
