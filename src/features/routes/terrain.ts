import type { Route } from '../../api';
import { t } from '../../i18n';
import { sumLengthM } from './exposureRuns';
import { roundGradePct } from './flaggedParts';

export function hasSteps({ segments }: Pick<Route, 'segments'>): boolean {
  return segments.some(segment => segment.hasSteps);
}

export function hasSteepPart({ segments }: Pick<Route, 'segments'>): boolean {
  return segments.some(segment => segment.isOverGradeCap);
}

export function getRoughLengthM({ segments }: Route): number {
  return sumLengthM(segments.filter(segment => segment.isRough));
}

export function describeSlope(
  { maxGradePct, segments }: Route,
  isEstimated = false,
): string {
  if (maxGradePct !== null) {
    return t(
      isEstimated
        ? 'routes:terrain.estimatedMaxSlope'
        : 'routes:terrain.maxSlope',
      { grade: roundGradePct(maxGradePct) },
    );
  }
  return t(
    segments.some(segment => segment.gradePct !== null)
      ? 'routes:terrain.slopesPartlyUnknown'
      : 'routes:terrain.slopesUnknown',
  );
}

export function describeRestStops({ restStops }: Route): string {
  return restStops.length > 0
    ? t('routes:terrain.restStopCount', { count: restStops.length })
    : t('routes:terrain.noRestStops');
}

/** "Has steps · Max slope 4% · 9 rest stops". */
export function describeTerrain(route: Route): string {
  return [
    hasSteps(route) && t('routes:terrain.hasSteps'),
    describeSlope(route),
    describeRestStops(route),
  ]
    .filter(Boolean)
    .join(' · ');
}
