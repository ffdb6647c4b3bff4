import {
  buildGridCorridor,
  getGridPoint,
} from '../../../../test/fixtures/corridor';
import {
  buildPlannedRoute,
  buildRoute,
} from '../../../../test/fixtures/routes';
import { createTestServices } from '../../../../test/services';
import { walkThrough } from '../../../../test/walking';
import type { Place } from '../../../api';
import type { Services } from '../../../services';
import { getActiveWalk, getWalkController } from '../../walk';

export function buildCafe(name: string, eastM: number, northM: number): Place {
  return {
    ...getGridPoint(eastM, northM),
    name,
    detail: '',
    kind: 'place',
    category: 'coffee',
    walkingDistanceM: Math.abs(eastM) + Math.abs(northM - 100),
  };
}

export const NEAR_CAFE = buildCafe('Near Café', -100, 100);
export const FAR_CAFE = buildCafe('Far Café', -400, 100);

/** Starts a 1.6 km square loop on the street grid, clockwise from its south-west corner, and walks 100 m north. */
export async function startLoop(places: Place[] = [NEAR_CAFE, FAR_CAFE]) {
  const services = createTestServices({ profile: { units: 'metric' } });
  jest
    .spyOn(services.router, 'buildCorridor')
    .mockResolvedValue(buildGridCorridor());
  const findNearbyPlaces = jest
    .spyOn(services.placeSearch, 'findNearbyPlaces')
    .mockResolvedValue(places);
  const route = buildRoute(
    [0, 90, 180, 270].map(bearingDeg => ({ lengthM: 400, bearingDeg })),
  );
  await getWalkController(services).start(
    buildPlannedRoute({
      mode: 'loop',
      persona: 'stroller',
      route,
      departureAt: new Date(services.clock.now()).toISOString(),
    }),
  );
  await walkThrough(services, [getGridPoint(0, 0), getGridPoint(0, 100)]);
  return { services, findNearbyPlaces };
}

export function listPendingStopNames(services: Services) {
  return getActiveWalk(services)
    ?.stops.filter(stop => stop.reachedAtMs === null)
    .map(stop => stop.name);
}
