import type { Region } from '../../api';
import { getDistanceM, type LatLng } from '../../lib/geo';

export function isInRegion(
  { lat, lng }: LatLng,
  { southWest, northEast }: Region,
): boolean {
  return (
    lat >= southWest.lat &&
    lat <= northEast.lat &&
    lng >= southWest.lng &&
    lng <= northEast.lng
  );
}

export function sortRegionsByDistance(
  regions: readonly Region[],
  position: LatLng,
): Region[] {
  return [...regions].sort(
    (first, second) =>
      getDistanceM(position, first.center) -
      getDistanceM(position, second.center),
  );
}

/** Turns an import name such as `berlin-mitte` into "Berlin Mitte". */
export function formatRegionName({ name }: Region): string {
  return name
    .split(/[-_]/)
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}
