import type { Lut, LutTable } from '../../domain/color/lut';
import type { Rgb } from '../../domain/pixels';
import type { Work } from '../../domain/work';
import { unsupportedLut, withCommas } from '../refusals';
import { CubeScanner } from './cube-scanner';

const MIN_SIZE = 2;
const MAX_CUBE_SIZE = 65;
const MAX_SHAPER_SIZE = 65_536;

/** Video range puts black at code 64 and white at 940, of 1,023. */
const VIDEO_BLACK = 64 / 1023;
const VIDEO_WHITE = 940 / 1023;

/** The title, and keywords of an exporter's own, such as `LUT_3D_FORMAT`. */
const IGNORED_KEYWORD = /^(TITLE|[A-Z][A-Z0-9]*_\w+$)/;

type Domain = Pick<LutTable, 'min' | 'max'>;

const unitDomain: Domain = { min: [0, 0, 0], max: [1, 1, 1] };

interface Header extends Partial<Domain> {
  readonly cubeSize?: number;
  readonly shaperSize?: number;
  readonly cubeRange?: Domain;
  readonly shaperRange?: Domain;
  readonly takesVideoRange?: boolean;
  readonly givesVideoRange?: boolean;
}

function checkSize([size]: number[], max: number): number {
  if (Number.isInteger(size) && size >= MIN_SIZE && size <= max) return size;
  throw unsupportedLut(`The size is ${size}; it must be ${MIN_SIZE} to ${withCommas(max)}`);
}

const toRgb = ([red, green, blue]: readonly number[]): Rgb => [red, green, blue];

const toRange = ([min, max]: number[]): Domain => ({ min: [min, min, min], max: [max, max, max] });

/** Each keyword asks for as many numbers as follow it. */
const keywords: Partial<Record<string, (numbers: (count: number) => number[]) => Header>> = {
  LUT_3D_SIZE: (numbers) => ({ cubeSize: checkSize(numbers(1), MAX_CUBE_SIZE) }),
  LUT_1D_SIZE: (numbers) => ({ shaperSize: checkSize(numbers(1), MAX_SHAPER_SIZE) }),
  DOMAIN_MIN: (numbers) => ({ min: toRgb(numbers(3)) }),
  DOMAIN_MAX: (numbers) => ({ max: toRgb(numbers(3)) }),
  LUT_3D_INPUT_RANGE: (numbers) => ({ cubeRange: toRange(numbers(2)) }),
  LUT_1D_INPUT_RANGE: (numbers) => ({ shaperRange: toRange(numbers(2)) }),
  LUT_IN_VIDEO_RANGE: () => ({ takesVideoRange: true }),
  LUT_OUT_VIDEO_RANGE: () => ({ givesVideoRange: true }),
};

async function readHeader(scanner: CubeScanner, work: Work): Promise<Header> {
  const header: Header = {};
  await scanner.scan(([word, ...rest]) => {
    const keyword = word.toUpperCase();
    const read = keywords[keyword];
    if (!read) return IGNORED_KEYWORD.test(keyword);
    Object.assign(
      header,
      read((count) => scanner.numbersIn(rest, count)),
    );
    return true;
  }, work);
  return header;
}

const fromVideoRange = (value: number): number =>
  (value - VIDEO_BLACK) / (VIDEO_WHITE - VIDEO_BLACK);

/** The domain of the table that the photo's colors enter first. */
function entryDomain(header: Header, range: Domain | undefined): Domain {
  const { min = unitDomain.min, max = unitDomain.max } = range ?? header;
  if (!header.takesVideoRange) return { min, max };
  return { min: toRgb(min.map(fromVideoRange)), max: toRgb(max.map(fromVideoRange)) };
}

function tableOf(size: number, { min, max }: Domain, values: Float32Array): LutTable {
  if (min.every((low, channel) => low < max[channel])) return { size, min, max, values };
  throw unsupportedLut('The domain’s minimum must be below its maximum');
}

/** Reads Adobe's and Resolve's `.cube` dialects. Throws "Unsupported LUT" with the cause. */
export async function parseCube(bytes: Uint8Array, work: Work = {}): Promise<Lut> {
  const scanner = new CubeScanner(bytes, MAX_SHAPER_SIZE + MAX_CUBE_SIZE ** 3);
  const header = await readHeader(scanner, work);
  const { cubeSize, shaperSize = 0, cubeRange, shaperRange } = header;
  if (cubeSize === undefined) {
    throw unsupportedLut(
      shaperSize > 0
        ? 'This is a 1D LUT; only 3D LUTs can be imported'
        : 'The size (LUT_3D_SIZE) is missing',
    );
  }
  const expected = cubeSize ** 3;
  const found = Math.max(0, scanner.rows - shaperSize);
  if (found !== expected) {
    throw unsupportedLut(`${withCommas(expected)} rows expected, ${withCommas(found)} found`);
  }

  const rows = scanner.values.slice(shaperSize * 3, scanner.rows * 3);
  const outputs = header.givesVideoRange ? rows.map(fromVideoRange) : rows;
  if (shaperSize === 0) {
    return { shaper: null, cube: tableOf(cubeSize, entryDomain(header, cubeRange), outputs) };
  }
  const shaperRows = scanner.values.slice(0, shaperSize * 3);
  return {
    shaper: tableOf(shaperSize, entryDomain(header, shaperRange), shaperRows),
    cube: tableOf(cubeSize, cubeRange ?? unitDomain, outputs),
  };
}
