import { join } from 'node:path';
import sharp from 'sharp';
import { palettes } from '../src/ui/theme';

const EDGE = 1024;
const SAFELIGHT = ['#FFB199', '#FF7A62', '#EE4630', '#C4261A', '#8C1710'];
const GRAYS = ['#FFFFFF', '#DADADA', '#B4B4B4', '#8E8E8E', '#686868'];
/** Between two steps, as a share of the disc's width. */
const GAP = 0.028;

interface Icon {
  /** The disc's width as a share of the icon's. */
  readonly disc: number;
  readonly steps: readonly string[];
  readonly ground?: string;
}

const icons: Record<string, Icon> = {
  light: { disc: 0.68, steps: SAFELIGHT, ground: palettes.light.surface },
  dark: { disc: 0.68, steps: SAFELIGHT, ground: palettes.dark.ground },
  tinted: { disc: 0.68, steps: GRAYS, ground: '#000000' },
  // Android shows only the middle two thirds of an adaptive icon.
  mark: { disc: 0.46, steps: SAFELIGHT },
};

/** A safelight's lamp, cut into the steps of a darkroom test strip. */
function svgOf({ disc, steps }: Icon): string {
  const pitch = (1 + GAP) / steps.length;
  const strips = steps.map(
    (color, step) =>
      `<rect x="${step * pitch - 0.5}" y="-.5" width="${pitch - GAP}" height="1" fill="${color}"/>`,
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${EDGE}" height="${EDGE}" viewBox="-.5 -.5 1 1">
      <clipPath id="lamp"><circle r=".5"/></clipPath>
      <g transform="scale(${disc}) rotate(30)" clip-path="url(#lamp)">${strips.join('')}</g>
    </svg>`;
}

for (const [name, icon] of Object.entries(icons)) {
  void sharp(Buffer.from(svgOf(icon)))
    .flatten(icon.ground ? { background: icon.ground } : false)
    .toFile(join(__dirname, `../assets/icon/${name}.png`));
}
