export * from './tokens';
export { getNavigationTheme } from './navigationTheme';
export { createStyles, useIsLargeText, useTheme } from './useTheme';
