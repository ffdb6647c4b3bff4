import type { Segment } from '../../../api/types';
import { encodePolyline, type MeasuredLine } from '../../../lib/geo';
import type { LegRoute } from '../core/course';

type RouteParts = Pick<LegRoute, 'segments' | 'junctionIndexes' | 'restStops'>;

/** Completes a route that was made on the device with its line and its totals. */
export function assembleRoute(line: MeasuredLine, parts: RouteParts): LegRoute {
  const { segments } = parts;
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
  };
}
