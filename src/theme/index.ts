export * from './tokens';
export { getNavigationTheme } from './navigationTheme';
export {
  createStyles,
  useIsLargeText,
  useIsNarrow,
  useIsSpaceLimited,
  useTheme,
} from './useTheme';
