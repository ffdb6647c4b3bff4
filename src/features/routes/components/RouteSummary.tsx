import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { Pill, Text } from '../../../components/ui';
import { t as translate, useTranslation } from '../../../i18n';
import {
  formatDistance,
  formatDuration,
  type Units,
} from '../../../lib/format';
import { spacing } from '../../../theme';
import { getExposureMetric, getExposurePct } from '../comparison';
import { needsGentleRoute, type PlannedRoute } from '../plannedRoute';
import { describeTerrain } from '../terrain';
import { AccessMarks } from './AccessMarks';
import { ExposureBar, ExposureLegend } from './ExposureBar';

/** "Stroller · 71% shade · Comfort 84". */
function describeScores(planned: PlannedRoute): string {
  const { route, persona } = planned;
  const metric = getExposureMetric(planned);
  return [
    translate(`profile:personas.${persona}`),
    metric &&
      `${getExposurePct(route.shadePct, metric)}% ${translate(`routes:candidates.${metric}`)}`,
    translate('routes:candidates.comfort', { score: route.comfortScore }),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface RouteSummaryProps {
  planned: PlannedRoute;
  comparison: string | null;
  units: Units;
  /** False when candidate cards already show the shade and the comfort score. */
  hasScores: boolean;
  /** False when the route's steps and slopes may no longer be true. */
  hasAccessMarks: boolean;
  isExpanded: boolean;
  onToggleDetails: () => void;
}

export function RouteSummary({
  planned,
  comparison,
  units,
  hasScores,
  hasAccessMarks,
  isExpanded,
  onToggleDetails,
}: RouteSummaryProps) {
  const { t } = useTranslation('routes');
  const { route } = planned;
  const isGentle = needsGentleRoute(planned.persona);
  const isSunUp = getExposureMetric(planned) !== null;
  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.wrappingRow}>
          <Text
            role="heading"
            variant="heading"
            isTabular
            aria-live="polite"
            style={styles.headline}
          >
            {`${formatDuration(route.durationS)} · ${formatDistance(route.distanceM, units)}`}
          </Text>
          <Pill
            tone="primary"
            icon={isExpanded ? ChevronDown : ChevronUp}
            label={t(isExpanded ? 'preview.lessDetail' : 'preview.details')}
            onPress={onToggleDetails}
          />
        </View>
        {hasScores && (
          <Text variant="detail" color="textSecondary">
            {describeScores(planned)}
          </Text>
        )}
        {comparison && (
          <Text variant="detail" color="textSecondary">
            {comparison}
          </Text>
        )}
      </View>
      {isSunUp && <ExposureBar segments={route.segments} />}
      <View style={styles.wrappingRow}>
        {isSunUp && <ExposureLegend />}
        {hasAccessMarks && !isGentle && (
          <Text variant="caption" color="textSecondary">
            {describeTerrain(route)}
          </Text>
        )}
      </View>
      {hasAccessMarks && isGentle && (
        <AccessMarks planned={planned} units={units} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginTop: -spacing.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  headline: { flexShrink: 1 },
});
