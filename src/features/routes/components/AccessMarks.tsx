import Armchair from 'lucide-react-native/icons/armchair';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Footprints from 'lucide-react-native/icons/footprints';
import Grip from 'lucide-react-native/icons/grip';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import type { PlannedRoute } from '../plannedRoute';
import {
  describeRestStops,
  describeSlope,
  getRoughLengthM,
  hasSteepPart,
  hasSteps,
} from '../terrain';

/** A shorter rough length is a street crossing, which the details still report. */
const MIN_MARKED_ROUGH_M = 30;
/** Twice the gap that the routes aim for. A count of rest stops would hide it. */
const LONG_REST_GAP_M = 600;

interface AccessMarksProps {
  planned: PlannedRoute;
  units: Units;
}

/** What Senior and Stroller must see without opening the details. */
export function AccessMarks({
  planned: { route, persona, notices },
  units,
}: AccessMarksProps) {
  const { t } = useTranslation('routes');
  const stepsLabel = t(
    persona === 'stroller' ? 'terrain.hasRampedSteps' : 'terrain.hasSteps',
  );
  const isSlopeUnknown = route.maxGradePct === null;
  const roughM = getRoughLengthM(route);
  return (
    <View style={styles.marks}>
      {hasSteps(route) ? (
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
        tone={isSlopeUnknown || hasSteepPart(route) ? 'warning' : 'neutral'}
        icon={isSlopeUnknown ? CircleQuestionMark : TriangleRight}
        label={describeSlope(route, notices.includes('grades_estimated'))}
      />
      <Pill isCompact icon={Armchair} label={describeRestStops(route)} />
      {route.restStops.length > 0 &&
        route.longestRestGapM > LONG_REST_GAP_M && (
          <Pill
            isCompact
            tone="warning"
            icon={Footprints}
            label={t('terrain.longGap', {
              distance: formatDistance(route.longestRestGapM, units),
            })}
          />
        )}
      {roughM >= MIN_MARKED_ROUGH_M && (
        <Pill
          isCompact
          icon={Grip}
          label={t('terrain.roughSurface', {
            distance: formatDistance(roughM, units),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
