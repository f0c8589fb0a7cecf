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
