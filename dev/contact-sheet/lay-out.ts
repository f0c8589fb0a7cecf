import sharp, { type OverlayOptions } from 'sharp';

const GAP = 6;
const LABEL_HEIGHT = 28;
/** A ground with no tint, and too dark to pass for a highlight. */
const GROUND = '#2b2b2b';

export interface Row {
  readonly name: string;
  /** Paths of pictures. */
  readonly cells: readonly string[];
}

const labelOf = (name: string): Buffer =>
  Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="200" height="${LABEL_HEIGHT}">
      <text y="21" font-family="sans-serif" font-size="20" fill="white">${name}</text>
    </svg>`);

export async function layOut(rows: readonly Row[], out: string): Promise<void> {
  const layers: OverlayOptions[] = [];
  let [width, height] = [0, GAP];
  for (const { name, cells } of rows) {
    layers.push({ input: labelOf(name), left: GAP, top: height });
    const top = height + LABEL_HEIGHT;
    let left = GAP;
    for (const input of cells) {
      const cell = await sharp(input).metadata();
      layers.push({ input, left, top });
      left += cell.width + GAP;
      [width, height] = [Math.max(width, left), Math.max(height, top + cell.height + GAP)];
    }
  }
  await sharp({ create: { width, height, channels: 3, background: GROUND } })
    .composite(layers)
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toFile(out);
}
