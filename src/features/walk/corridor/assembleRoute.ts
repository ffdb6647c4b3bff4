import type { Route, RouteAmenity, Segment } from '../../../api/types';
import { encodePolyline, type MeasuredLine } from '../../../lib/geo';

type RouteParts = Pick<
  Route,
  'segments' | 'junctionIndexes' | 'restStops' | 'amenities' | 'comfortScore'
>;

function getLongestGapM(restStops: RouteAmenity[], lengthM: number): number {
  const distancesM = [
    0,
    ...restStops.map(stop => stop.distanceAlongM),
    lengthM,
  ];
  return Math.max(
    ...distancesM
      .slice(1)
      .map((distanceM, index) => distanceM - distancesM[index]),
  );
}

/** Completes a route that was made on the device with the totals that the server's routes have. */
export function assembleRoute(line: MeasuredLine, parts: RouteParts): Route {
  const { segments, restStops } = parts;
  const sumSegments = (getValue: (segment: Segment) => number) =>
    segments.reduce((sum, segment) => sum + getValue(segment), 0);
  const hasGrades = segments.every(({ gradePct }) => gradePct !== null);
  return {
    ...parts,
    polyline: encodePolyline(line.points),
    distanceM: Math.round(line.lengthM),
    durationS: Math.round(sumSegments(segment => segment.durationS)),
    shadePct: Math.round(
      sumSegments(({ lengthM, shadePct }) => lengthM * shadePct) / line.lengthM,
    ),
    maxGradePct: hasGrades
      ? Math.max(...segments.map(({ gradePct }) => Math.abs(gradePct ?? 0)))
      : null,
    longestRestGapM: Math.round(getLongestGapM(restStops, line.lengthM)),
    sunlitAsphaltM: Math.round(
      sumSegments(({ surface, lengthM, shadePct }) =>
        surface === 'asphalt' ? lengthM * (1 - shadePct / 100) : 0,
      ),
    ),
    elevationProfile: [],
  };
}
