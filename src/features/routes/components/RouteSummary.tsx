import Armchair from 'lucide-react-native/icons/armchair';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import { StyleSheet, View } from 'react-native';
import type { Route } from '../../../api';
import { Pill, Text } from '../../../components/ui';
import { t as translate, useTranslation } from '../../../i18n';
import {
  formatDistance,
  formatDuration,
  type Units,
} from '../../../lib/format';
import { spacing } from '../../../theme';
import { getExposureMetric, getExposurePct } from '../comparison';
import { roundGradePct } from '../flaggedParts';
import { needsGentleRoute, type PlannedRoute } from '../plannedRoute';
import { ExposureBar, ExposureLegend } from './ExposureBar';

function describeSlope({ maxGradePct, segments }: Route): string {
  if (maxGradePct !== null) {
    return translate('routes:terrain.maxSlope', {
      grade: roundGradePct(maxGradePct),
    });
  }
  return translate(
    segments.some(segment => segment.gradePct !== null)
      ? 'routes:terrain.slopesPartlyUnknown'
      : 'routes:terrain.slopesUnknown',
  );
}

function describeRestStops({ restStops }: Route): string {
  return restStops.length > 0
    ? translate('routes:terrain.restStopCount', { count: restStops.length })
    : translate('routes:terrain.noRestStops');
}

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

function AccessMarks({
  planned: { route, persona, gradeCapPct },
}: {
  planned: PlannedRoute;
}) {
  const { t } = useTranslation('routes');
  const hasSteps = route.segments.some(segment => segment.hasSteps);
  const stepsLabel = t(
    persona === 'stroller' ? 'terrain.hasRampedSteps' : 'terrain.hasSteps',
  );
  const isSlopeUnknown = route.maxGradePct === null;
  const needsCare =
    route.maxGradePct === null || route.maxGradePct > gradeCapPct;
  return (
    <View style={styles.marks}>
      {hasSteps ? (
        <Pill isCompact tone="danger" icon={TriangleAlert} label={stepsLabel} />
      ) : (
        <Pill
          isCompact
          tone="success"
          icon={Check}
          label={t('terrain.noSteps')}
        />
      )}
      <Pill
        isCompact
        tone={needsCare ? 'warning' : 'neutral'}
        icon={isSlopeUnknown ? CircleQuestionMark : TriangleRight}
        label={describeSlope(route)}
      />
      <Pill isCompact icon={Armchair} label={describeRestStops(route)} />
    </View>
  );
}

interface RouteSummaryProps {
  planned: PlannedRoute;
  comparison: string | null;
  units: Units;
  /** False when candidate cards already show the shade and the comfort score. */
  hasScores: boolean;
  isExpanded: boolean;
  onToggleDetails: () => void;
}

export function RouteSummary({
  planned,
  comparison,
  units,
  hasScores,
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
        {!isGentle && (
          <Text variant="caption" color="textSecondary">
            {`${describeSlope(route)} · ${describeRestStops(route)}`}
          </Text>
        )}
      </View>
      {isGentle && <AccessMarks planned={planned} />}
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
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
