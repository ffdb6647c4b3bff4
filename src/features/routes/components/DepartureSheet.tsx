import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { Chip, ModalSheet, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDay, formatHour } from '../../../lib/format';
import { spacing, useIsLargeText } from '../../../theme';
import { listDepartureHours } from '../departure';

interface DepartureSheetProps {
  isVisible: boolean;
  /** Null means "leave now". */
  departureAtMs: number | null;
  nowMs: number;
  onSelect: (departureAtMs: number | null) => void;
  onClose: () => void;
}

export function DepartureSheet({
  isVisible,
  departureAtMs,
  nowMs,
  onSelect,
  onClose,
}: DepartureSheetProps) {
  const { t } = useTranslation('routes');
  const isLargeText = useIsLargeText();
  const hours = listDepartureHours(nowMs).map(timeMs => ({
    timeMs,
    day: formatDay(timeMs, nowMs),
  }));
  const days = [...new Set(hours.map(hour => hour.day))];

  function selectTime(timeMs: number | null) {
    onSelect(timeMs);
    onClose();
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('departure.title')}
      onClose={onClose}
    >
      <Chip
        label={t('departure.now')}
        icon={Clock}
        isSelected={departureAtMs === null}
        onPress={() => selectTime(null)}
      />
      {days.map(day => (
        <View key={day} role="radiogroup" aria-label={day} style={styles.day}>
          <Text role="heading" variant="label" color="textSecondary">
            {day}
          </Text>
          <View style={styles.hours}>
            {hours
              .filter(hour => hour.day === day)
              .map(({ timeMs }) => (
                <View
                  key={timeMs}
                  style={[styles.cell, isLargeText && styles.wideCell]}
                >
                  <Chip
                    label={formatHour(timeMs)}
                    isSelected={timeMs === departureAtMs}
                    onPress={() => selectTime(timeMs)}
                    style={styles.hour}
                  />
                </View>
              ))}
          </View>
        </View>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.xs },
  hours: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  cell: { minWidth: '25%', padding: spacing.xs },
  wideCell: { minWidth: '50%' },
  hour: { paddingHorizontal: spacing.sm },
});
