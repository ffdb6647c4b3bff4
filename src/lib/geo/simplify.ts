import simplify from 'simplify-js';
import type { LatLng } from '../../platform/common';
import { METERS_PER_DEGREE, getMetersPerLngDegree } from './point';

/** Returns the indexes of the points that Douglas-Peucker simplification keeps. */
export function getSimplifiedIndexes(
  points: readonly LatLng[],
  toleranceM: number,
): number[] {
  const metersPerLngDegree = getMetersPerLngDegree(points[0]?.lat ?? 0);
  const projected = points.map(({ lat, lng }, index) => ({
    x: lng * metersPerLngDegree,
    y: lat * METERS_PER_DEGREE,
    index,
  }));
  // simplify-js returns the objects that it was given, which its types do not express.
  const kept = simplify(projected, toleranceM, true) as typeof projected;
  return kept.map(point => point.index);
}

export function simplifyLine(
  points: readonly LatLng[],
  toleranceM: number,
): LatLng[] {
  return getSimplifiedIndexes(points, toleranceM).map(index => points[index]);
}
