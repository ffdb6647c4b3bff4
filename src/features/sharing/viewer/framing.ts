import { getDistanceM, type LatLng } from '../../../lib/geo';

/** A position this near a point of the route is within the map's margin. */
const MAX_ROUTE_DISTANCE_M = 100;

/** The points that the map fits: the route, and the walker when away from it. The map then rests between pings. */
export function getFramedPoints(
  routePoints: readonly LatLng[],
  position: LatLng | null,
): readonly LatLng[] {
  return position &&
    routePoints.every(
      point => getDistanceM(point, position) > MAX_ROUTE_DISTANCE_M,
    )
    ? [...routePoints, { lat: position.lat, lng: position.lng }]
    : routePoints;
}
