import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { Text, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatHourRange, type Units } from '../../../lib/format';
import { heroColors, radius, spacing, useIsLargeText } from '../../../theme';
import { findBestHour } from '../bestHour';
import type { LoadedHourPlan } from '../hourPlanSource';
import { describeCaveat, describeConditions, joinPhrases } from '../hourText';
import { HourChart } from './HourChart';

interface BestHourCardProps {
  plan: LoadedHourPlan;
  nowMs: number;
  units: Units;
  onPress(): void;
}

export function BestHourCard({
  plan,
  nowMs,
  units,
  onPress,
}: BestHourCardProps) {
  const { t } = useTranslation('planner');
  const isLargeText = useIsLargeText();
  const best = findBestHour(plan.hours, nowMs);
  const startMs = best ? Date.parse(best.time) : nowMs;
  const label = t(isSameDay(startMs, nowMs) ? 'card.today' : 'card.tomorrow');
  const headline = best ? formatHourRange(startMs) : t('card.noDaylight');
  const conditions = best && describeConditions(best, units);
  const caveat = describeCaveat(plan, nowMs);
  return (
    <Touchable
      testID="best-hour-card"
      aria-label={joinPhrases([label, headline, conditions, caveat])}
      accessibilityHint={t('card.hint')}
      onPress={onPress}
      style={styles.card}
    >
      <CardBackground
        season={plan.weighting === 'winter' ? 'winter' : 'summer'}
        hasSun={!isLargeText}
      />
      <View style={styles.texts}>
        <Text variant="label" color="onFill">
          {label}
        </Text>
        <Text
          variant={isLargeText || !best ? 'title' : 'display'}
          color="onFill"
        >
          {headline}
        </Text>
        {conditions && (
          <Text variant="detail" color="onFill">
            {conditions}
          </Text>
        )}
      </View>
      <HourChart
        hours={plan.hours}
        best={best}
        barColors={{ ...heroColors.bars, otherDay: heroColors.bars.dark }}
        labelColor="onFill"
      />
      {caveat && (
        <Text variant="captionStrong" color="onFill">
          {caveat}
        </Text>
      )}
    </Touchable>
  );
}

function CardBackground({
  season,
  hasSun,
}: {
  season: 'summer' | 'winter';
  hasSun: boolean;
}) {
  const [startColor, endColor] = heroColors[season];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={season} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${season})`} />
      </Svg>
      {hasSun && (
        <Svg width={130} height={120} style={styles.sun}>
          <Circle cx={100} cy={24} r={42} fill={heroColors.glow} />
          <Circle cx={100} cy={24} r={29} fill={heroColors.glow} />
          <Circle cx={100} cy={24} r={17} fill={heroColors.sun} />
          <Circle cx={30} cy={10} r={14} fill={heroColors.glow} />
          <Circle cx={126} cy={96} r={15} fill={heroColors.glow} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  texts: { gap: spacing.xxs },
  sun: { position: 'absolute', top: 0, right: 0 },
});
