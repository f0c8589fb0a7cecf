import type { Size } from '../../src/domain/plane';
import { bigEndian16, bigEndian32 } from '../../src/formats/binary';

const words = (...values: number[]) => Buffer.from(values.flatMap(bigEndian32));

function box(name: string, ...parts: Buffer[]) {
  const named = Buffer.concat([Buffer.from(name), ...parts]);
  return Buffer.concat([words(4 + named.length), named]);
}

/** The boxes of a HEIC made of 8 × 8 tiles, with blanks for pixels. */
export function heicFile({ width, height }: Size) {
  const sizes = [box('ispe', words(0, 8, 8)), box('ispe', words(0, width, height))];
  return Buffer.concat([
    box('ftyp', Buffer.from('heic'), words(0)),
    box('meta', words(0), box('iprp', box('ipco', ...sizes))),
    box('mdat', Buffer.alloc(64)),
  ]);
}

const LONG = 4;

function directory(tags: Record<number, number>) {
  const entries = Object.entries(tags).map(([id, value]) => words((+id << 16) | LONG, 1, value));
  return Buffer.concat([Buffer.from(bigEndian16(entries.length)), ...entries, words(0)]);
}

/** The directories of a DNG: an 8 × 8 preview first, then the sensor's data, which is blank. */
export function rawFile({ width, height }: Size) {
  const [previewAt, sensorAt, pixelsAt, length] = [8, 80, 160, 400];
  const file = Buffer.alloc(length);
  file.set([...Buffer.from('MM\0*'), ...words(previewAt)]);
  file.set(directory({ 0x100: 8, 0x101: 8, 0x14a: sensorAt, 0xc612: 1 }), previewAt);
  file.set(
    directory({ 0x100: width, 0x101: height, 0x111: pixelsAt, 0x117: length - pixelsAt }),
    sensorAt,
  );
  return file;
}
