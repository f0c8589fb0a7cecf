export const frameKinds = ['none', 'vintage', 'tornPaper'] as const;
export type FrameKind = (typeof frameKinds)[number];
