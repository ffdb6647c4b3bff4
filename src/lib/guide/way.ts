import type { Segment } from '../../api/types';
import {
  clipSpans,
  findDominantSpan,
  findSpanIndex,
  type MeasuredRoute,
  type Span,
} from './measuredRoute';

// The way that a maneuver names is the one that covers most of this distance.
export const WAY_SAMPLE_M = 60;

export type Way = Pick<Segment, 'streetName' | 'wayKind' | 'streetSide'>;

/** Returns the way that covers most of the start of `range`. Crossings count only as a last resort. */
export function getWay(route: MeasuredRoute, { startM, endM }: Span): Way {
  const segments = clipSpans(route.segments, {
    startM,
    endM: Math.min(endM, startM + WAY_SAMPLE_M),
  }).filter(segment => segment.wayKind !== 'crossing');
  const named = findDominantSpan(
    segments,
    segment => segment.streetName || segment.wayKind,
  );
  const { streetName, wayKind, streetSide } =
    named?.span ?? route.segments[findSpanIndex(route.segments, startM)];
  const sided = findDominantSpan(
    segments.filter(segment => segment.streetName === streetName),
    segment => segment.streetSide,
  );
  return {
    streetName,
    wayKind,
    streetSide: sided?.span.streetSide ?? streetSide,
  };
}
