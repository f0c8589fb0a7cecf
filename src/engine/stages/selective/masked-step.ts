import { bitmapOf, whole, type Step } from '../../layer';
import type { StageContext } from '../../stage';

export type MaskedContext = StageContext & { readonly mask: NonNullable<StageContext['mask']> };

const SUBJECT_AT = `
  float $subjectAt(float2 frame) { return $mask.eval(project($toSource, frame)).a; }
`;

/** Gives a step `$subjectAt(at.frame)`: 1 on the subject, and 0 on the background. */
export const maskedStep = ({ mask, toSource }: MaskedContext, step: Step): Step => ({
  ...step,
  sksl: SUBJECT_AT + step.sksl,
  uniforms: { ...step.uniforms, toSource },
  inputs: { ...step.inputs, mask: whole(bitmapOf(mask)) },
});
