import {
  decodePolyline,
  getDistanceM,
  getPointAt,
  measureLine,
} from '../../../lib/geo';

const SAMPLE_INTERVAL_COUNT = 20;
const MAX_OFFSET_M = 50;

/** Compares geometry instead of text, because evaluating a route for another time can change its vertices. */
export function isSameRoute(polyline: string, otherPolyline: string): boolean {
  const line = measureLine(decodePolyline(polyline));
  const otherLine = measureLine(decodePolyline(otherPolyline));
  for (let index = 0; index <= SAMPLE_INTERVAL_COUNT; index++) {
    const fraction = index / SAMPLE_INTERVAL_COUNT;
    const offsetM = getDistanceM(
      getPointAt(line, fraction * line.lengthM),
      getPointAt(otherLine, fraction * otherLine.lengthM),
    );
    if (offsetM > MAX_OFFSET_M) {
      return false;
    }
  }
  return true;
}
