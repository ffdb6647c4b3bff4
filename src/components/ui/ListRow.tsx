import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { spacing, useIsLargeText, useTheme, type Tone } from '../../theme';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  icon?: LucideIcon;
  /** Tints the icon. `danger` also colours the title. */
  tone?: Tone;
  /** Tints only the icon. */
  iconTone?: Tone;
  leading?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  value,
  icon,
  tone,
  iconTone = tone,
  leading,
}: RowContentProps) {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text
      variant="detail"
      color="textSecondary"
      align={isLargeText ? 'left' : 'right'}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  return (
    <>
      {leading}
      {icon && <IconDisc icon={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  /** When set, the row is one radio button of a group. */
  isSelected?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

/** A row without horizontal padding: place it in a `ListCard`, a sheet or a padded screen. */
export function ListRow({
  trailing,
  isSelected,
  onPress,
  disabled,
  testID,
  ...content
}: ListRowProps) {
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  const isRadio = isSelected !== undefined;
  return (
    <Touchable
      testID={testID}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {trailing}
      {isSelected && <Icon icon={Check} color="primary" />}
      {!isRadio && trailing === undefined && (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...content
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.borderStrong, true: colors.primaryFill }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '42%' },
  indicator: { pointerEvents: 'none' },
});
