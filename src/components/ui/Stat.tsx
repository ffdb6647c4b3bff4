import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText, type ColorName } from '../../theme';
import { Text } from './Text';

interface StatProps {
  value: string;
  unit?: string;
  /** What a screen reader announces when `value` is a symbol. */
  valueLabel?: string;
  label: string;
  color?: ColorName;
  testID?: string;
}

export function Stat({
  value,
  unit,
  valueLabel,
  label,
  color,
  testID,
}: StatProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      testID={testID}
      accessible
      aria-label={`${label}: ${valueLabel ?? value} ${unit ?? ''}`.trim()}
      style={[styles.stat, !isLargeText && styles.equalWidth]}
    >
      <Text variant="title" color={color} isTabular>
        {value}
        {unit !== undefined && (
          <Text variant="label" color="textSecondary">{` ${unit}`}</Text>
        )}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** Lays out `Stat` children in equal columns, which wrap under large text. */
export function StatRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  stat: { flexGrow: 1, maxWidth: '100%' },
  equalWidth: { flexBasis: 0 },
});
