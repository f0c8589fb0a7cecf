import { createContext } from 'react';

/** Gives the tick that a control makes at a detent. */
export const HapticsContext = createContext<{ tick(): void } | null>(null);
