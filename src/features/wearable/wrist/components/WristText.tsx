import { StyleSheet, Text, type TextProps } from 'react-native';
import { darkTheme, typography, type ColorName } from '../../../../theme';

/** A watch is always dark, whatever the phone's scheme is. */
export const { colors } = darkTheme;

/** The largest text size that Wear OS offers. */
const MAX_FONT_SCALE = 1.25;

interface WristTextProps extends TextProps {
  variant: keyof typeof typography;
  color?: ColorName;
}

export function WristText({
  variant,
  color = 'text',
  style,
  ...props
}: WristTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        styles.text,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
