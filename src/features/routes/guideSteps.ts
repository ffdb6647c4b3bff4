import type { Exposure } from '../../api';
import { t } from '../../i18n';
import { formatDistance, type Units } from '../../lib/format';
import {
  buildManeuvers,
  describeManeuver,
  describeSide,
  describeStretch,
  measureRoute,
  summarizeStretch,
  type Maneuver,
} from '../../lib/guide';
import { getExposureMetric } from './comparison';
import type { PlannedRoute } from './plannedRoute';

export interface GuideStep {
  maneuver: Maneuver;
  title: string;
  /** Undefined on arrival. */
  detail?: string;
  /** Null on arrival and after dark. */
  exposure: Exposure | null;
}

/** Returns the rows of the street-by-street guide. */
export function buildGuideSteps(
  planned: PlannedRoute,
  units: Units,
): GuideStep[] {
  const route = measureRoute(planned.route);
  const metric = getExposureMetric(planned);
  return buildManeuvers(route).map(maneuver => {
    const title = describeManeuver(maneuver, {
      kind: planned.mode === 'loop' ? 'start' : 'destination',
    });
    const stretch = summarizeStretch(route, maneuver);
    if (!stretch) {
      return { maneuver, title, exposure: null };
    }
    const distance = formatDistance(stretch.lengthM, units);
    const restStopCount = planned.route.restStops.filter(
      ({ distanceAlongM }) =>
        distanceAlongM >= maneuver.startM && distanceAlongM < maneuver.endM,
    ).length;
    const details = [
      metric ? describeStretch(stretch, distance) : distance,
      describeSide(maneuver),
      planned.weighting === 'winter' &&
        stretch.isWindSheltered &&
        t('routes:guide.sheltered'),
      stretch.hasSteps && t('routes:guide.steps'),
      stretch.isOverGradeCap && t('routes:guide.steep'),
      restStopCount > 0 &&
        t('routes:terrain.restStopCount', { count: restStopCount }),
    ];
    return {
      maneuver,
      title,
      detail: details.filter(Boolean).join(' · '),
      exposure: metric && stretch.exposure,
    };
  });
}
