export * from './tokens';
export { getNavigationTheme } from './navigationTheme';
export {
  createStyles,
  useIsLargeText,
  useIsSpaceLimited,
  useTheme,
} from './useTheme';
