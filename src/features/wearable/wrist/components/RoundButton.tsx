import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../../components/ui/Touchable';
import { radius, spacing, TOUCH_TARGET } from '../../../../theme';
import { colors, WristText } from './WristText';

const VARIANTS = {
  primary: { background: colors.primaryFill, foreground: colors.onFill },
  neutral: { background: colors.fill, foreground: colors.text },
  danger: { background: colors.dangerFill, foreground: colors.onFill },
  dangerTint: { background: colors.dangerTint, foreground: colors.danger },
};

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANTS;
  isFilled?: boolean;
  /** Without it, only a screen reader announces `label`. */
  isLabelVisible?: boolean;
  onPress: () => void;
}

export function RoundButton(props: RoundButtonProps) {
  const {
    icon: Glyph,
    label,
    variant = 'neutral',
    isFilled,
    isLabelVisible,
    onPress,
  } = props;
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        isLabelVisible && styles.labelled,
        { backgroundColor: background },
      ]}
    >
      <Glyph
        size={isFilled ? 18 : 22}
        color={foreground}
        fill={isFilled ? foreground : 'none'}
      />
      {isLabelVisible && (
        <WristText variant="bodyStrong" color="onFill">
          {label}
        </WristText>
      )}
    </Touchable>
  );
}

export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  labelled: { paddingHorizontal: spacing.xl },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
