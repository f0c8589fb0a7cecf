import type { ISkiaViewApi } from '@shopify/react-native-skia';
import { onReactRender } from './react-renders';

declare const SkiaViewApi: ISkiaViewApi;

const PATIENCE_MS = 30_000;

const nothing = { frames: 0, shaders: 0, decodes: 0, sliderRenders: 0, otherRenders: 0 };
export type Counts = typeof nothing;

let counts = { ...nothing };
let touchedSlider: Element | null = null;
let inputAt = 0;

function afterEachCall<Owner extends object>(
  owner: Owner,
  name: keyof Owner,
  note: () => void,
): void {
  const original = owner[name] as (...values: unknown[]) => unknown;
  Object.assign(owner, {
    [name](this: unknown, ...values: unknown[]): unknown {
      const result = original.apply(this, values);
      note();
      return result;
    },
  });
}

const buttonOf = (name: string): HTMLElement | null =>
  document.querySelector(`[role=tabpanel] [aria-label="${name}"]`);

async function until(isDone: () => boolean): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS;
  while (!isDone()) {
    if (performance.now() > deadline) throw new Error(`Gave up waiting for ${String(isDone)}`);
    await new Promise(requestAnimationFrame);
  }
}

onReactRender(
  (element) => counts[touchedSlider?.contains(element) ? 'sliderRenders' : 'otherRenders']++,
);
for (const input of ['pointerup', 'change']) {
  addEventListener(input, () => (inputAt = performance.now()), true);
}
// A slider's gesture detector wraps it in one more element.
addEventListener(
  'pointerdown',
  ({ target }) => (touchedSlider = (target as Element).closest(':has(> [role=slider]:only-child)')),
  true,
);

/** Call it once the app is up. */
export function watchSkia(): void {
  afterEachCall(SkiaViewApi, 'setJsiProperty', () => counts.frames++);
  afterEachCall(CanvasKit, 'MakeImageFromEncoded', () => counts.decodes++);
  afterEachCall(CanvasKit.RuntimeEffect, 'Make', () => counts.shaders++);
  afterEachCall(WebGL2RenderingContext.prototype, 'linkProgram', () => counts.shaders++);
}

/** What the app has done since the last call. */
export function takeCounts(): Counts {
  const taken = counts;
  counts = { ...nothing };
  return taken;
}

/** Waits until this many frames are drawn. Gives the milliseconds since the last tap or pick. */
export async function drawn(frames: number): Promise<number> {
  await until(() => counts.frames >= frames);
  await new Promise(requestAnimationFrame);
  // Reading a pixel waits for the GPU.
  const gl = document.querySelector('canvas')?.getContext('webgl2');
  gl?.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(4));
  return performance.now() - inputAt;
}

/** Opens a chip and scrolls on, a screenful at a time, until each preset has shown its thumbnail. */
export async function browse(chip: string, names: readonly string[]): Promise<void> {
  buttonOf(chip)?.click();
  await until(() => buttonOf(chip)?.ariaPressed === 'true' && buttonOf(names[0]) !== null);
  for (const [index, name] of names.entries()) {
    if (!buttonOf(name))
      buttonOf(names[index - 1])?.scrollIntoView({ inline: 'start', block: 'nearest' });
    await until(() => Boolean(buttonOf(name)?.querySelector('img')));
  }
}

/** Milliseconds for Skia to decode a photo, and nothing more. */
export async function decodeTime(url: string): Promise<number> {
  const bytes = await (await fetch(url)).arrayBuffer();
  const start = performance.now();
  CanvasKit.MakeImageFromEncoded(bytes)?.delete();
  return performance.now() - start;
}
