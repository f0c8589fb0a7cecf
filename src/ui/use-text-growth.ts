import { useWindowDimensions } from 'react-native';
import { clamp } from '../domain/numbers';

/** Like the platforms' own tab bars, a row of named things grows with the text only a little. */
export const MOST_GROWTH = 1.4;

/** How much wider a tab or a tile is at the system's text size. */
export const useTextGrowth = (): number => clamp(useWindowDimensions().fontScale, 1, MOST_GROWTH);
