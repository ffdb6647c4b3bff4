import { decode, encode } from '@mapbox/polyline';
import type { LatLng } from '../../platform/common';

const POLYLINE_PRECISION = 6;

export function decodePolyline(polyline: string): LatLng[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({
    lat,
    lng,
  }));
}

export function encodePolyline(points: readonly LatLng[]): string {
  return encode(
    points.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION,
  );
}
