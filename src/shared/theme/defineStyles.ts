import { use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './tokens';
import { ColorSchemeContext } from './usePalette';

/** Builds a style sheet for each colour scheme once, and returns a hook that selects one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[use(ColorSchemeContext)];
  };
}
