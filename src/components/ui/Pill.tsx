import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  radius,
  shadows,
  spacing,
  tones,
  TOUCH_TARGET,
  useTheme,
  type ColorName,
  type Tone,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Draws a status dot in this colour before the label. */
  dotColor?: ColorName;
  tone?: Tone;
  /** Draws the pill as a raised surface, for use on the map. */
  isFloating?: boolean;
  /** Smaller text and padding, for a row of several pills. */
  isCompact?: boolean;
  onPress?: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A short status, such as "No steps" or "Guardian · Easy". */
export function Pill({
  label,
  icon,
  iconColor,
  dotColor,
  tone = 'neutral',
  isFloating,
  isCompact,
  onPress,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: PillProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const pill = (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors[isFloating ? 'card' : background] },
        isFloating && styles.floating,
        isCompact && styles.compact,
        !onPress && style,
      ]}
    >
      {dotColor && (
        <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      )}
      {icon && (
        <Icon
          icon={icon}
          size={isCompact ? 14 : 16}
          color={iconColor ?? foreground}
        />
      )}
      <Text
        variant={isCompact ? 'captionStrong' : 'label'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={[styles.target, style]}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.sheet,
  },
  floating: { boxShadow: shadows.floating, paddingVertical: spacing.sm },
  compact: { gap: spacing.xs, paddingHorizontal: 10 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
