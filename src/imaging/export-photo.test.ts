import ExifReader from 'exifreader';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { cameraExif, picture } from '../../test/support/photo-files';
import { testServices } from '../../test/support/services';
import { defaultExportOptions, type ExportOptions } from '../domain/export-options';
import { frameKinds } from '../domain/frame';
import { neutralRecipe } from '../domain/recipe/recipe';
import { Renderer } from '../engine/renderer';
import { readMetadata } from '../formats/exif/read-metadata';
import { exportPhoto, type ExportSubject } from './export-photo';
import { withOpenPhoto } from './open-source';

const limits = { previewEdge: 32, tileEdge: 32, textureEdge: 64, exportEdge: 120 };
const services = testServices({ limits });
const host = { services, renderer: new Renderer(services.skia, services.limits) };

async function exported(file: Uint8Array, options: Partial<ExportOptions>) {
  const subject: ExportSubject = {
    metadata: readMetadata(file),
    withScene: (job) =>
      withOpenPhoto(host, file, (source) => job({ source, recipe: neutralRecipe })),
  };
  return Buffer.from(await exportPhoto(host, subject, { ...defaultExportOptions, ...options }, {}));
}

const speckles = (x: number, y: number) => [x * 7919, y * 6007, x * y * 104_729];
const pixelsOf = (file: Uint8Array) => sharp(file).raw().toBuffer();

test.each([
  [100, 70],
  [1, 1],
  [1, 110],
])('a neutral PNG of %i × %i holds the photo’s own pixels', async (width, height) => {
  const file = await picture(width, height, speckles).png().toBuffer();
  expect(await pixelsOf(await exported(file, { format: 'png' }))).toEqual(await pixelsOf(file));
});

test.each([2, 3, 4, 5, 6, 7, 8])(
  'orientation %i is exported upright, pixel for pixel',
  async (orientation) => {
    const file = await picture(45, 37, speckles).withMetadata({ orientation }).png().toBuffer();
    const wanted = await sharp(file).autoOrient().raw().toBuffer();
    const found = await pixelsOf(await exported(file, { format: 'png' }));
    expect(Math.max(...found.map((level, at) => Math.abs(level - wanted[at])))).toBeLessThanOrEqual(
      1,
    );
  },
);

test('a panorama is capped on its long edge, and a smaller size never enlarges', async () => {
  const sizeOf = async (width: number, edge: number | null) =>
    sharp(await exported(await picture(width, 40).png().toBuffer(), { edge })).metadata();
  expect(await sizeOf(160, null)).toMatchObject({ width: 120, height: 30 });
  expect(await sizeOf(160, 80)).toMatchObject({ width: 80, height: 20 });
  expect(await sizeOf(60, 80)).toMatchObject({ width: 60, height: 40 });
});

test.each(frameKinds)('the cap includes the frame %s', async (frame) => {
  const file = await exported(await picture(120, 60).png().toBuffer(), { frame });
  expect((await sharp(file).metadata()).width).toBe(120);
});

test('a higher quality makes a larger JPEG', async () => {
  const file = await picture(48, 32, speckles).png().toBuffer();
  const [low, high] = [
    await exported(file, { quality: 60 }),
    await exported(file, { quality: 100 }),
  ];
  expect(high.length).toBeGreaterThan(1.5 * low.length);
});

test('transparency survives in a PNG, hides no color, and turns white in a JPEG', async () => {
  const file = await picture(64, 16, (x) => [200, 30, 90, x < 0.5 ? 0 : 255])
    .png()
    .toBuffer();
  const png = await pixelsOf(await exported(file, { format: 'png' }));
  expect([...png.subarray(0, 4), ...png.subarray(-4)]).toEqual([0, 0, 0, 0, 200, 30, 90, 255]);
  expect([...(await pixelsOf(await exported(file, {}))).subarray(0, 3)]).toEqual([255, 255, 255]);
});

describe.each(['jpeg', 'png'] as const)('the metadata of a %s', (format) => {
  const camera = () =>
    picture().withMetadata({ orientation: 6 }).withIccProfile('p3').withExifMerge(cameraExif);
  const tagsOf = (file: Buffer) => ExifReader.load(file, { expanded: true });

  test.each(['jpeg', 'png', 'webp'] as const)(
    'keeps date, camera and lens from a %s',
    async (from) => {
      const file = await exported(await camera().toFormat(from).toBuffer(), { format });
      const { width, height } = await sharp(file).metadata();
      expect(tagsOf(file).exif).toMatchObject({
        Make: { value: ['Obscura'] },
        Model: { value: ['One'] },
        LensModel: { value: ['35mm f/2'] },
        DateTimeOriginal: { value: ['2024:05:06 07:08:09'] },
        OffsetTimeOriginal: { value: ['+05:30'] },
        ExposureBiasValue: { value: [-2, 3] },
        Orientation: { value: 1 },
        ColorSpace: { description: 'sRGB' },
        PixelXDimension: { value: 32 },
        PixelYDimension: { value: 48 },
      });
      expect([width, height]).toEqual([32, 48]);
    },
  );

  test('has the location only on request, and never an owner or a serial number', async () => {
    const source = await camera().jpeg().toBuffer();
    const located = await exported(source, { format, includeLocation: true });
    expect(tagsOf(await exported(source, { format })).gps).toBeUndefined();
    expect(tagsOf(located).gps).toEqual({ Latitude: -33.5, Longitude: 151.25 });
    expect([source.includes('Private'), located.includes('Private')]).toEqual([true, false]);
  });

  test('names sRGB once, even for a source with no metadata', async () => {
    const file = await exported(await picture().gif().toBuffer(), { format });
    const tags = file.toString('latin1').match(/ICC_PROFILE|iCCP|sRGB/g);
    expect(tags).toEqual([format === 'png' ? 'sRGB' : 'ICC_PROFILE']);
  });
});
