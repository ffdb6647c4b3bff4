import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import type { RankedHour } from '../../../api';
import { Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatHour } from '../../../lib/format';
import {
  radius,
  spacing,
  useIsLargeText,
  type ColorName,
} from '../../../theme';

const HEIGHT = 52;
const MIN_BAR_HEIGHT = 12;
/** Scores closer together than this are not stretched to fill the chart. */
const MIN_SCORE_RANGE = 0.25;
const LABEL_INTERVAL = 6;

interface HourChartProps {
  hours: readonly RankedHour[];
  best: RankedHour | null;
  /** `otherDay` mutes the daylight hours that are not on the day of `best`. */
  barColors: {
    best: string;
    daylight: string;
    dark: string;
    otherDay?: string;
  };
  labelColor: ColorName;
}

/** One bar an hour, taller when more comfortable. Darkness scores as full shade, so its bars stay low instead. */
export function HourChart({
  hours,
  best,
  barColors,
  labelColor,
}: HourChartProps) {
  const { t } = useTranslation('planner');
  const labelInterval = useIsLargeText() ? 2 * LABEL_INTERVAL : LABEL_INTERVAL;
  const scores = hours
    .filter(({ isDaylight }) => isDaylight)
    .map(({ score }) => score);
  const maxScore = Math.max(...scores);
  const scoreRange = Math.max(maxScore - Math.min(...scores), MIN_SCORE_RANGE);

  function getDaylightColor(hour: RankedHour): string {
    if (hour === best) return barColors.best;
    const isOtherDay = best && !isSameDay(hour.time, best.time);
    return (isOtherDay && barColors.otherDay) || barColors.daylight;
  }

  function getLabel(time: string, index: number): string {
    if (index === 0) return t('now');
    const hasRoom = hours.length - index >= labelInterval / 2;
    return hasRoom ? formatHour(Date.parse(time)) : '';
  }

  function getBarStyle(hour: RankedHour) {
    if (!hour.isDaylight)
      return { height: MIN_BAR_HEIGHT / 2, backgroundColor: barColors.dark };
    return {
      height:
        HEIGHT -
        ((HEIGHT - MIN_BAR_HEIGHT) * (maxScore - hour.score)) / scoreRange,
      backgroundColor: getDaylightColor(hour),
    };
  }

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.bars}>
        {hours.map(hour => (
          <View key={hour.time} style={[styles.bar, getBarStyle(hour)]} />
        ))}
      </View>
      <View style={styles.labels}>
        {hours.map(
          ({ time }, index) =>
            index % labelInterval === 0 && (
              <Text
                key={time}
                variant="caption"
                color={labelColor}
                style={{ flex: Math.min(labelInterval, hours.length - index) }}
                numberOfLines={1}
              >
                {getLabel(time, index)}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  bars: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: { flex: 1, borderRadius: radius.pill },
  labels: { flexDirection: 'row', gap: spacing.xxs },
});
