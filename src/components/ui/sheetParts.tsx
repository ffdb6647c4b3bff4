import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext } from 'react';
import { View } from 'react-native';
import { createStyles, radius, shadows } from '../../theme';

/** Null outside a sheet. A sheet is `opening` until it has slid into view. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null);

export const SHEET_HANDLE_HEIGHT = 24;

/** By default the library makes a sheet one accessibility element, which hides its controls. */
export const SHEET_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
} as const;

export const useSheetStyles = createStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  handle: {
    height: SHEET_HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grabber: {
    width: 36,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
}));

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useSheetStyles();
  return <View style={[style, styles.background]} />;
}
