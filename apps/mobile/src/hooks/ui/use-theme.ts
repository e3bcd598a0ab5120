import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/theme';

/** Provided at the root. A subtree that is always dark provides it again. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useActiveColorScheme()];
}

/** Builds a style sheet for each colour scheme, and returns the hook that selects the active one. */
export function createStylesHook<const TStyles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => TStyles,
): () => TStyles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useActiveColorScheme()];
  };
}
