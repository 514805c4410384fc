import { StyleSheet } from 'react-native';

import { useScheme } from './ThemeScope';
import { palettes, type Colors } from './tokens';

/** Creates one style sheet per color scheme and returns the hook that selects between them. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(palettes.light)),
    dark: StyleSheet.create(createStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useScheme()];
  };
}
