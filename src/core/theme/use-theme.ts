import { StyleSheet, useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palettes';

export function useColorSchemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return useColorSchemeName() === 'dark' ? darkPalette : lightPalette;
}

/** Returns a hook that selects the styles for the system's colour scheme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (palette: Palette) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightPalette)),
    dark: StyleSheet.create(buildStyles(darkPalette)),
  };
  return function useStyles() {
    return stylesByScheme[useColorSchemeName()];
  };
}
