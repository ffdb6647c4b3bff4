import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './tokens';

/** Above this font scale, side-by-side text no longer fits in 320 dp. */
const LARGE_TEXT_FONT_SCALE = 1.3;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** True when the system text size is large enough that rows should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
