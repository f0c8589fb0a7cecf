export const brushParameters = {
  size: { label: 'Brush size', min: 1, max: 100, step: 1, neutral: 40 },
  softness: { label: 'Brush softness', min: 0, max: 100, step: 1, neutral: 40 },
} as const;

export interface Brush {
  /** On the screen, so that zooming in gives a finer brush. */
  readonly size: number;
  readonly softness: number;
  readonly erases: boolean;
  /** Paints only what is like the color under the brush's middle. */
  readonly snaps: boolean;
}

export const defaultBrush: Brush = {
  size: brushParameters.size.neutral,
  softness: brushParameters.softness.neutral,
  erases: false,
  snaps: false,
};

const RADIUS_POINTS = { least: 3, perStep: 0.55 };

export const radiusOnScreen = ({ size }: Brush): number =>
  RADIUS_POINTS.least + RADIUS_POINTS.perStep * size;
