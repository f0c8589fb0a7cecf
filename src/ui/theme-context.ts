import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from './theme';

export const SchemeContext = createContext<Scheme>('dark');

export const useColors = (): Colors => palettes[use(SchemeContext)];

/** Builds a component's styles once for each theme, and gives the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(build(palettes.dark)),
    light: StyleSheet.create(build(palettes.light)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
