import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  formatDuration,
  getLongDistanceParts,
  joinMeasurement,
  type Units,
} from '../../../lib/format';
import {
  radius,
  spacing,
  useIsLargeText,
  useTheme,
  type ColorName,
} from '../../../theme';
import { areRingsClosed, DAILY_GOALS, type DayActivity } from '../activity';
import { getMovingMinutes } from '../activityText';
import { ActivityRings } from './ActivityRings';

interface GoalFigureProps {
  value: string;
  goal: string;
  label: string;
  color: ColorName;
}

function GoalFigure({ value, goal, label, color }: GoalFigureProps) {
  const { t } = useTranslation('achievements');
  const { colors } = useTheme();
  return (
    <View style={styles.figure}>
      <Text variant="title" isTabular>
        {value}
        <Text variant="label" color="textSecondary">
          {` ${t('rings.goal', { goal })}`}
        </Text>
      </Text>
      <View style={styles.legend}>
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
    </View>
  );
}

interface ActivitySummaryProps {
  activity: DayActivity;
  units: Units;
  /** Draws large rings beside stacked figures. */
  isProminent?: boolean;
}

export function ActivitySummary({
  activity,
  units,
  isProminent = false,
}: ActivitySummaryProps) {
  const { t } = useTranslation('achievements');
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.summary,
        isProminent && styles.prominent,
        isLargeText && styles.stacked,
      ]}
    >
      <ActivityRings activity={activity} size={isProminent ? 124 : 76}>
        {areRingsClosed(activity) && (
          <Icon icon={Check} size={isProminent ? 28 : 18} color="success" />
        )}
      </ActivityRings>
      <View
        style={[
          styles.figures,
          !isProminent && !isLargeText && styles.figureRow,
        ]}
      >
        <GoalFigure
          value={String(getMovingMinutes(activity))}
          goal={formatDuration(DAILY_GOALS.movingS)}
          label={t('rings.moving')}
          color="shaded"
        />
        <GoalFigure
          value={getLongDistanceParts(activity.distanceM, units).value}
          goal={joinMeasurement(
            getLongDistanceParts(DAILY_GOALS.distanceM, units),
          )}
          label={t('rings.distance')}
          color="distance"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  prominent: { gap: spacing.xl },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  figures: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  figure: { flexGrow: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
