import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { type } from 'arktype';
import type { Size } from '../../../src/domain/plane';

const report = type('string.json.parse').to(['Record<string, unknown>']);

const KEPT = [
  'IFD0:Make',
  'IFD0:Model',
  'ExifIFD:DateTimeOriginal',
  'ExifIFD:OffsetTimeOriginal',
  'ExifIFD:ExposureTime',
  'ExifIFD:ExposureCompensation',
  'ExifIFD:ISO',
  'ExifIFD:LensInfo',
  'ExifIFD:LensModel',
];
const LOCATION = ['Composite:GPSLatitude', 'Composite:GPSLongitude', 'Composite:GPSAltitude'];
const PRIVATE = /serial|owner|artist|thumbnail|^(XMP|IPTC|MPF|IFD1|Apple|Google|Photoshop)/i;

async function tagsOf(path: string): Promise<Record<string, unknown>> {
  const options = ['-json', '-n', '-G1', '-a', '-all', '-validate', '-warning'];
  return report.assert((await promisify(execFile)('exiftool', [...options, path])).stdout)[0];
}

/** What exiftool finds wrong with an export's metadata. */
export async function metadataFaults(
  paths: { readonly photo: string; readonly out: string },
  size: Size,
  includeLocation: boolean,
): Promise<string[]> {
  const [source, found] = await Promise.all([tagsOf(paths.photo), tagsOf(paths.out)]);
  const kept = includeLocation ? [...KEPT, ...LOCATION] : KEPT;
  const wanted = {
    ...Object.fromEntries(kept.map((name) => [name, source[name]])),
    ...(paths.out.endsWith('.png')
      ? { 'PNG:SRGBRendering': 0 }
      : { 'ICC_Profile:ProfileDescription': 'sRGB' }),
    'IFD0:Orientation': 1,
    'ExifIFD:ColorSpace': 1,
    'ExifIFD:ExifImageWidth': size.width,
    'ExifIFD:ExifImageHeight': size.height,
    'ExifTool:Warning': undefined,
  };
  const wrong = Object.entries(wanted).filter(([name, value]) => found[name] !== value);
  const leaked = Object.keys(found).filter(
    (name) => PRIVATE.test(name) || (!includeLocation && name.includes('GPS')),
  );
  return [
    ...wrong.map(([name, value]) => `${name} is ${String(found[name])}, not ${String(value)}`),
    ...leaked.map((name) => `${name} was kept`),
  ];
}
