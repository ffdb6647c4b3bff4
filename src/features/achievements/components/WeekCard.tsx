import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Pill, Text, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDay, type Units } from '../../../lib/format';
import { createStyles, radius, spacing, useIsNarrow } from '../../../theme';
import { areRingsClosed, type DayActivity } from '../activity';
import { describeActivity } from '../activityText';
import { ActivityRings } from './ActivityRings';
import { ActivitySummary } from './ActivitySummary';

/** Seven labels fit in 320 dp up to this scale. */
const MAX_WEEKDAY_FONT_SCALE = 1.3;

interface WeekCardProps {
  /** Oldest first, ending with today. */
  week: DayActivity[];
  nowMs: number;
  units: Units;
}

/** A week of small rings that select a day, above that day's rings in full. */
export function WeekCard({ week, nowMs, units }: WeekCardProps) {
  const { t } = useTranslation('achievements');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const [selectedIndex, setSelectedIndex] = useState(week.length - 1);
  const selectedDay = week[selectedIndex];
  return (
    <>
      <View
        testID="week-strip"
        role="radiogroup"
        aria-label={t('rings.week')}
        style={[styles.week, isNarrow && styles.narrowWeek]}
      >
        {week.map((activity, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={activity.dayStartMs}
              role="radio"
              aria-checked={isSelected}
              aria-label={describeActivity(activity, nowMs, units)}
              onPress={() => setSelectedIndex(index)}
              style={[styles.weekday, isSelected && styles.selectedWeekday]}
            >
              <ActivityRings activity={activity} size={32} />
              <Text
                variant="captionStrong"
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
              >
                {format(activity.dayStartMs, 'EEE')}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Card>
        <View
          accessible
          aria-label={describeActivity(selectedDay, nowMs, units)}
          style={styles.day}
        >
          <View style={styles.titleRow}>
            <Text variant="heading">
              {formatDay(selectedDay.dayStartMs, nowMs)}
            </Text>
            {areRingsClosed(selectedDay) && (
              <Pill label={t('rings.closed')} icon={Check} tone="success" />
            )}
          </View>
          <ActivitySummary activity={selectedDay} units={units} isProminent />
        </View>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { gap: spacing.md },
  titleRow: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  week: { flexDirection: 'row' },
  // Seven targets of 44 dp need the screen's margins too.
  narrowWeek: { marginHorizontal: -spacing.md },
  weekday: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.banner,
  },
  selectedWeekday: { backgroundColor: colors.primaryTint },
}));
