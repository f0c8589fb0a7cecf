/** The photos in assets/examples/. */
export const exampleNames = [
  'autumn',
  'brushes',
  'dandelion',
  'dogs',
  'fig',
  'interior',
  'mountains',
  'stream',
  'sunset',
] as const;

export type ExampleName = (typeof exampleNames)[number];

/** Presets are edited on this one: it has sky, foliage, gray rock, white snow and deep shade. */
export const NEUTRAL_SAMPLE: ExampleName = 'mountains';
