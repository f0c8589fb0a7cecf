import { longEdge, shortEdge, type Rect } from '../domain/plane';
import { inputsOf, type Input, type Pass } from './layer';
import { footprintOf, overlap, stripsAround, tilesOf } from './regions';

/** One rectangle, drawn with one shader. */
export interface Part {
  readonly pass: Pass;
  readonly region: Rect;
}

function sparing({ pass, region }: Part): Part[] {
  const step = pass.steps.find(({ spares }) => spares);
  if (!step?.spares) return [{ pass, region }];
  const spared = overlap(region, step.spares);
  return [
    { pass: { ...pass, steps: pass.steps.filter((other) => other !== step) }, region: spared },
    ...stripsAround(region, spared).map((strip) => ({ pass, region: strip })),
  ].filter((part) => shortEdge(part.region) > 0);
}

/** An image over the texture limit would draw blank, with no error. */
function fitting({ pass, region }: Part, textureEdge: number): Part[] {
  const fits = (input: Input): boolean =>
    !input.reach || longEdge(footprintOf(input, region)) <= textureEdge;
  if (inputsOf(pass).every(fits)) return [{ pass, region }];
  if (longEdge(region) <= 1) throw new Error('An effect reaches past the largest texture');
  const quarters = tilesOf(region, Math.ceil(longEdge(region) / 2));
  return quarters.flatMap((quarter) => fitting({ pass, region: quarter }, textureEdge));
}

export const partsOf = (pass: Pass, region: Rect, textureEdge: number): Part[] =>
  sparing({ pass, region }).flatMap((part) => fitting(part, textureEdge));
