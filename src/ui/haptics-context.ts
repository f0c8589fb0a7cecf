import { createContext } from 'react';

/** The tick that a control gives at a detent. */
export const HapticsContext = createContext<(() => void) | null>(null);
