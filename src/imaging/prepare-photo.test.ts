import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { fourColors, picture } from '../../test/support/photo-files';
import { heicFile, rawFile } from '../../test/support/photo-headers';
import { testServices } from '../../test/support/services';
import { Renderer } from '../engine/renderer';
import { decodePhoto } from './decode';
import { openPreview, type OpenSource } from './open-source';
import { preparePhoto } from './prepare-photo';

const services = testServices({ limits: { previewEdge: 48, tileEdge: 32, textureEdge: 64 } });
const host = { services, renderer: new Renderer(services.skia, services.limits) };
const converting = (converted: Uint8Array | null) => ({
  ...host,
  services: { ...services, codecs: { ...services.codecs, convert: async () => converted } },
});

/** The top left and the bottom right pixel. */
function cornersOf({ preview }: OpenSource) {
  const data = [...preview.readPixels()!];
  return [...data.slice(0, 3), ...data.slice(-4, -1)];
}

/** What the editor would show: `corners` has those of the picked photo, then of the reopened one. */
async function open(bytes: Uint8Array) {
  const { source: photo, encodePreview } = await preparePhoto(host, bytes);
  const preview = await encodePreview();
  const source = await openPreview(services, preview, photo);
  const corners = [photo, source].flatMap(cornersOf);
  const previewWidth = source.preview.width();
  photo.dispose();
  source.dispose();
  return { ...photo, preview, previewWidth, corners };
}

const levelsApart = (a: number[], b: number[]) =>
  Math.max(...a.map((level, at) => Math.abs(level - b[at % b.length])));

const corners = [...fourColors(0, 0), ...fourColors(1, 1)];

const turned = (['jpeg', 'png', 'webp'] as const).flatMap((format) =>
  [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => [format, orientation] as const),
);

test.each(turned)('a %s of orientation %i opens upright', async (format, orientation) => {
  const file = await picture(96, 64).withMetadata({ orientation }).toFormat(format).toBuffer();
  const { data, info } = await sharp(file).autoOrient().raw().toBuffer({ resolveWithObject: true });
  const opened = await open(file);
  expect(opened.size).toEqual({ width: info.width, height: info.height });
  expect(levelsApart(opened.corners, [...data.subarray(0, 3), ...data.subarray(-3)])).toBeLessThan(
    4,
  );
});

test.each([48, 96])('a Display P3 photo %i px wide is converted to sRGB once', async (width) => {
  const file = await picture(width, 32).withIccProfile('p3').png().toBuffer();
  const stored = await sharp(file, { ignoreIcc: true }).raw().toBuffer();
  expect(levelsApart([...stored.subarray(0, 3)], corners)).toBeGreaterThan(10);
  expect(levelsApart((await open(file)).corners, corners)).toBeLessThan(4);
});

test('colors are read through the very info object of an sRGB-tagged image', async () => {
  const image = (await services.codecs.decode(await picture().png().toBuffer()))!;
  const codecs = { ...services.codecs, decode: async () => image };
  const photo = await decodePhoto({ ...services, codecs }, new Uint8Array());
  const read = vi.spyOn(image, 'readPixels');
  const infos = vi.spyOn(Object.getPrototypeOf(image) as typeof image, 'getImageInfo');
  photo.readRegion({ x: 1, y: 2, width: 5, height: 7 }).dispose();
  expect(read.mock.calls[0][2]).toBe(infos.mock.results[0].value);
  expect(infos.mock.contexts[0]).not.toBe(image);
  infos.mockRestore();
  photo.dispose();
});

test.each([
  ['16-bit', () => picture().toColorspace('rgb16').png()],
  ['palette', () => picture().png({ palette: true })],
  ['WebP', () => picture().webp({ lossless: true })],
])('a %s photo keeps its colors', async (_, file) => {
  expect(levelsApart((await open(await file().toBuffer())).corners, corners)).toBeLessThan(2);
});

test('a one-channel photo opens as gray', async () => {
  const file = picture(8, 8, () => [90, 90, 90]).toColorspace('b-w');
  expect((await open(await file.jpeg().toBuffer())).corners).toEqual(Array(12).fill(90));
});

test('a PNG’s “gamma 2.2” means sRGB, and any other gamma is obeyed', async () => {
  const plain = await picture(4, 4, () => [20, 20, 20])
    .png()
    .toBuffer();
  const withGamma = (gamma: number) => {
    const chunk = Buffer.from('\0\0\0\x04gAMA________');
    chunk.writeUInt32BE(gamma, 8);
    chunk.writeUInt32BE(crc32(chunk.subarray(4, 12)), 12);
    return Buffer.concat([plain.subarray(0, 33), chunk, plain.subarray(33)]);
  };
  expect((await open(withGamma(45_455))).corners[0]).toBe(20);
  expect((await open(withGamma(100_000))).corners[0]).toBe(79);
});

test('a photo has alpha only if some pixel is see-through', async () => {
  const withAlpha = (alpha: number) => picture(96, 64, (x) => [9, 9, 9, x < 0.9 ? 255 : alpha]);
  expect((await open(await withAlpha(255).png().toBuffer())).hasAlpha).toBe(false);
  const { hasAlpha, preview } = await open(await withAlpha(0).png().toBuffer());
  expect(hasAlpha).toBe(true);
  expect((await sharp(preview).stats()).isOpaque).toBe(false);
});

test('a large photo gets a preview copy of the preview size', async () => {
  const opened = await open(await picture(192, 100).png().toBuffer());
  expect(opened).toMatchObject({ size: { width: 192, height: 100 }, previewWidth: 48 });
  expect(levelsApart(opened.corners, corners)).toBeLessThan(6);
});

test('a HEIC opens through the platform’s decoder, which turns it upright', async () => {
  const converted = await picture(32, 48).jpeg().toBuffer();
  const photo = await preparePhoto(converting(converted), heicFile({ width: 48, height: 32 }));
  expect(photo).toMatchObject({ source: { size: { width: 32, height: 48 } }, converted });
});

test('a RAW opens at full size or is refused by name, never as its preview', async () => {
  const raw = rawFile({ width: 50, height: 34 });
  const [full, small] = await Promise.all(
    [picture(), picture(24, 16)].map((one) => one.jpeg().toBuffer()),
  );
  expect((await preparePhoto(converting(full), raw)).source.size.width).toBe(48);
  await expect(preparePhoto(converting(small), raw)).rejects.toThrow('DNG photos can’t be opened');
  await expect(preparePhoto(converting(null), raw)).rejects.toThrow('DNG photos can’t be opened');
});
