import { type } from 'arktype';
import { qualityParameter } from '../../src/domain/export-options';
import { frameKinds } from '../../src/domain/frame';

const strength = type('0 <= number <= 100');
const path = type('string > 0');

export const jobSchema = type({
  '+': 'reject',
  photo: path,
  out: type(/\.(jpe?g|png|cube|mypreset)$/i).describe('a .jpg, .png, .cube or .mypreset path'),
  'preset?': path,
  'strength?': strength,
  'recipe?': {
    'presetStrength?': strength,
    'crop?': { 'aspect?': 'string' },
    'selective?': { 'subAdjust?': 'object', 'otherAdjust?': 'object' },
    'match?': 'object | null',
  },
  'detectSubject?': 'boolean',
  'matchTo?': path,
  'lookFrom?': { before: path, after: path },
  'frame?': type.enumerated(...frameKinds, null),
  'quality?': type('number.integer').atLeast(qualityParameter.min).atMost(qualityParameter.max),
});

export type Job = typeof jobSchema.infer;

export type JobResult =
  | { readonly out: string; readonly ms: number }
  | { readonly error: string; readonly detail: string };
