import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './tokens';

/** Above this font scale, side-by-side text no longer fits in 320 dp. */
const LARGE_TEXT_FONT_SCALE = 1.3;
/** Below this window height, a sheet's usual content no longer fits. */
const MIN_FULL_LAYOUT_HEIGHT = 760;
const MAX_NARROW_WIDTH = 360;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** True when the system text size is large enough that rows should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}

/** True on a small phone, where a row must drop its decoration to keep its text on one line. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width <= MAX_NARROW_WIDTH;
}

/** True when a sheet may not show all of its content: on a short screen, or under large text. */
export function useIsSpaceLimited(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_FULL_LAYOUT_HEIGHT;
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
