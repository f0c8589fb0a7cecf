import sharp from 'sharp';

type Paint = (x: number, y: number) => readonly number[];

/** No two corners are alike, so any turn or mirror shows. */
export const fourColors: Paint = (x, y) => [x < 0.5 ? 200 : 40, y < 0.5 ? 60 : 180, 110];

/** A picture for libvips to encode. `x` and `y` run 0…1; a fourth channel is alpha. */
export function picture(width = 48, height = 32, paint = fourColors) {
  const channels = paint(0, 0).length === 4 ? 4 : 3;
  const data = new Uint8Array(width * height * channels);
  for (let at = 0; at < width * height; at++) {
    data.set(paint((at % width) / width, Math.floor(at / width) / height), at * channels);
  }
  return sharp(data, { raw: { width, height, channels } });
}

/** What a camera writes, with all that must never leave the phone. */
export const cameraExif = {
  IFD0: { Make: 'Obscura', Model: 'One', Artist: 'Private Person' },
  IFD2: {
    DateTimeOriginal: '2024:05:06 07:08:09',
    OffsetTimeOriginal: '+05:30',
    ExposureBiasValue: '-2/3',
    LensModel: '35mm f/2',
    BodySerialNumber: 'Private Serial',
    CameraOwnerName: 'Private Owner',
  },
  IFD3: {
    GPSLatitudeRef: 'S',
    GPSLatitude: '33/1 30/1 0/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '151/1 15/1 0/1',
  },
};
