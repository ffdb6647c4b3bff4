import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { insertNoBreakSpaces } from '../../lib/format';
import { typography, useTheme, type ColorName } from '../../theme';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Uses figures of equal width, so that a live value does not jitter. */
  isTabular?: boolean;
}

export const MAX_FONT_SCALE = 2;

/** The height of one line of `variant` at the system's text size, in dp. */
export function useLineHeight(variant: TextVariant): number {
  const { fontScale } = useWindowDimensions();
  return typography[variant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
