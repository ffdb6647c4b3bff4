import { t } from '../../i18n';
import type { en } from '../../i18n/en';
import { formatDistance, formatDuration, type Units } from '../../lib/format';
import type { PlannedRoute } from './plannedRoute';
import { hasSteps } from './terrain';

/** A smaller gain, in percentage points, is within the error of the shade model. */
const MIN_EXPOSURE_GAIN_PCT = 3;
/** A route at most this much longer than the shortest counts as direct. */
const MAX_DIRECT_DETOUR_M = 15;
/** A shorter delay would round to no minutes. */
const MIN_DELAY_S = 30;

export type CandidateLabel = keyof typeof en.routes.candidates.labels;

/** What the preview reports: sun under winter weighting, otherwise shade, and neither after dark. */
export function getExposureMetric({
  weighting,
  notices,
}: PlannedRoute): 'shade' | 'sun' | null {
  if (notices.includes('sun_down')) {
    return null;
  }
  return weighting === 'winter' ? 'sun' : 'shade';
}

export function getExposurePct(
  shadePct: number,
  metric: 'shade' | 'sun',
): number {
  return metric === 'sun' ? 100 - Math.round(shadePct) : Math.round(shadePct);
}

/** Returns the index of the greatest value, or -1 when two values tie for it. */
function findSoleMaximum(values: number[]): number {
  const maximum = Math.max(...values);
  return values.indexOf(maximum) === values.lastIndexOf(maximum)
    ? values.indexOf(maximum)
    : -1;
}

/** The figure that the picker shows for a candidate: its shade or sun, or after dark its comfort. */
function getBenefit(planned: PlannedRoute): number {
  const metric = getExposureMetric(planned);
  const { shadePct, comfortScore } = planned.route;
  return metric ? getExposurePct(shadePct, metric) : comfortScore;
}

/** True when `planned` lies between two other candidates in both length and benefit. */
function isBalanced(
  planned: PlannedRoute,
  candidates: readonly PlannedRoute[],
): boolean {
  const isShorterAndWorse = (first: PlannedRoute, second: PlannedRoute) =>
    first.route.distanceM < second.route.distanceM &&
    getBenefit(first) < getBenefit(second);
  return (
    candidates.some(other => isShorterAndWorse(other, planned)) &&
    candidates.some(other => isShorterAndWorse(planned, other))
  );
}

/** Gives each candidate a distinct label that is true of it. */
export function getCandidateLabels(
  candidates: readonly PlannedRoute[],
): CandidateLabel[] {
  const [best] = candidates;
  const metric = best.weighting === 'neutral' ? null : getExposureMetric(best);
  const exposureIndex = metric
    ? findSoleMaximum(
        candidates.map(({ route }) => getExposurePct(route.shadePct, metric)),
      )
    : -1;
  const directIndex =
    best.mode === 'ab'
      ? findSoleMaximum(candidates.map(({ route }) => -route.distanceM))
      : -1;
  const remainingLabels: CandidateLabel[] = ['alternative', 'anotherWay'];
  return candidates.map((candidate, index) => {
    const { route, shortest } = candidate;
    if (index === exposureIndex) {
      return metric === 'sun' ? 'mostSun' : 'mostShade';
    }
    if (index === 0) {
      return 'bestOverall';
    }
    if (index === directIndex) {
      const isDirect =
        !shortest ||
        route.distanceM - shortest.distanceM <= MAX_DIRECT_DETOUR_M;
      return isDirect ? 'mostDirect' : 'shorter';
    }
    // A loop's length is the user's choice, so it has no trade-off to balance.
    if (best.mode === 'ab' && isBalanced(candidate, candidates)) {
      return 'balanced';
    }
    return remainingLabels.shift() ?? 'anotherWay';
  });
}

/** One sentence that compares `planned` with the shortest route, or null when there is none. */
export function describeComparison(
  planned: PlannedRoute,
  flaggedShortest: PlannedRoute | null,
  units: Units,
): string | null {
  const { route, shortest } = planned;
  if (!shortest) {
    return planned.mode === 'loop' ? t('routes:comparison.loop') : null;
  }
  const detourM = route.distanceM - shortest.distanceM;
  if (flaggedShortest && detourM > MAX_DIRECT_DETOUR_M) {
    return t(
      hasSteps(flaggedShortest.route)
        ? 'routes:comparison.avoidsSteps'
        : 'routes:comparison.avoidsSlopes',
      { distance: formatDistance(detourM, units) },
    );
  }
  const delayS = route.durationS - shortest.durationS;
  const duration = formatDuration(delayS);
  const metric = getExposureMetric(planned);
  if (metric) {
    const pct = getExposurePct(route.shadePct, metric);
    const directPct = getExposurePct(shortest.shadePct, metric);
    if (pct - directPct >= MIN_EXPOSURE_GAIN_PCT) {
      const benefit = t(`routes:comparison.${metric}`, { pct, directPct });
      return delayS < MIN_DELAY_S
        ? benefit
        : t('routes:comparison.withDetour', { benefit, duration });
    }
  }
  if (detourM <= MAX_DIRECT_DETOUR_M) {
    return t('routes:comparison.direct');
  }
  return delayS < MIN_DELAY_S
    ? t('routes:comparison.similar')
    : t('routes:comparison.longer', { duration });
}
