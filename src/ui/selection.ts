import { Platform } from 'react-native';

/** Tells a screen reader that a button is on. ARIA calls that pressed, and phones selected. */
export const selectionProps = (selected: boolean | undefined): object =>
  Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
