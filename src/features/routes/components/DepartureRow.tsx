import { isSameDay } from 'date-fns/isSameDay';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDay, formatHour } from '../../../lib/format';
import { spacing, TOUCH_TARGET } from '../../../theme';

interface DepartureRowProps {
  departureAtMs: number | null;
  nowMs: number;
  /** A suggestion of a better hour. */
  hint?: ReactNode;
  onPress: () => void;
}

export function DepartureRow({
  departureAtMs,
  nowMs,
  hint,
  onPress,
}: DepartureRowProps) {
  const { t } = useTranslation('routes');

  function getLabel(): string {
    if (departureAtMs === null) {
      return t('departure.now');
    }
    const time = formatHour(departureAtMs);
    return isSameDay(departureAtMs, nowMs)
      ? t('departure.at', { time })
      : t('departure.onDay', { day: formatDay(departureAtMs, nowMs), time });
  }

  return (
    <View style={styles.row}>
      <Touchable
        testID="departure-time"
        accessibilityHint={t('departure.hint')}
        onPress={onPress}
        style={styles.button}
      >
        <Icon icon={Clock} color="textSecondary" />
        <Text variant="bodyStrong" style={styles.label}>
          {getLabel()}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      {hint}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  button: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
