import type { LatLng } from '../../platform/common';

const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Length of one degree of latitude. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Length of one degree of longitude at latitude `lat`. */
export function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Equirectangular distance, which is within 0.1% of the great-circle distance at city scale. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  const eastM =
    (to.lng - from.lng) * getMetersPerLngDegree((from.lat + to.lat) / 2);
  const northM = (to.lat - from.lat) * METERS_PER_DEGREE;
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** Direction from `from` to `to`, clockwise from north, in [0, 360). */
export function getBearingDeg(from: LatLng, to: LatLng): number {
  const eastM = (to.lng - from.lng) * getMetersPerLngDegree(from.lat);
  const northM = (to.lat - from.lat) * METERS_PER_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Change of direction between two bearings, in [-180, 180). Positive is to the right. */
export function getTurnAngleDeg(
  fromBearingDeg: number,
  toBearingDeg: number,
): number {
  return ((toBearingDeg - fromBearingDeg + 540) % 360) - 180;
}

export function getCompassDirection(bearingDeg: number): CompassDirection {
  return COMPASS_DIRECTIONS[
    Math.round(bearingDeg / 45) % COMPASS_DIRECTIONS.length
  ];
}

/** Returns the point `distanceM` from `origin` in the direction `bearingDeg`. */
export function movePoint(
  origin: LatLng,
  bearingDeg: number,
  distanceM: number,
): LatLng {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + (distanceM * Math.cos(bearing)) / METERS_PER_DEGREE,
    lng:
      origin.lng +
      (distanceM * Math.sin(bearing)) / getMetersPerLngDegree(origin.lat),
  };
}

/** Returns `from` when `fraction` is 0 and `to` when it is 1. */
export function interpolatePoint(
  from: LatLng,
  to: LatLng,
  fraction: number,
): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
