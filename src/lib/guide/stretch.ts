import type { Exposure } from '../../api/types';
import {
  clipSpans,
  findDominantSpan,
  type MeasuredRoute,
  type Span,
} from './measuredRoute';

// Below this share of one exposure, the text says "mostly".
const MIN_UNIFORM_SHARE = 0.85;

/** What a part of a route is like to walk. */
export interface Stretch {
  lengthM: number;
  /** The exposure that covers the greatest length. */
  exposure: Exposure;
  isUniform: boolean;
  isWindSheltered: boolean;
  hasSteps: boolean;
  isOverGradeCap: boolean;
}

/** Returns null when `range` has no length. */
export function summarizeStretch(
  route: MeasuredRoute,
  range: Span,
): Stretch | null {
  const segments = clipSpans(route.segments, range);
  const lengthM = range.endM - range.startM;
  const byExposure = findDominantSpan(segments, segment => segment.exposure);
  const byShelter = findDominantSpan(
    segments,
    segment => `${segment.isWindSheltered}`,
  );
  if (lengthM <= 0 || byExposure === null || byShelter === null) {
    return null;
  }
  return {
    lengthM,
    exposure: byExposure.span.exposure,
    isUniform: byExposure.lengthM >= MIN_UNIFORM_SHARE * lengthM,
    isWindSheltered: byShelter.span.isWindSheltered,
    hasSteps: segments.some(segment => segment.hasSteps),
    isOverGradeCap: segments.some(segment => segment.isOverGradeCap),
  };
}
