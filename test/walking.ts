import type { Corridor, Route } from '../src/api';
import type { PlannedRoute } from '../src/features/routes';
import {
  getActiveWalk,
  getWalkController,
  type WalkController,
} from '../src/features/walk';
import { measureLine, sliceLine, type LatLng } from '../src/lib/geo';
import { buildGridCorridor, getGridPoint } from './fixtures/corridor';
import { listWalkingFixes, type UntimedFix } from './fixtures/fixes';
import { buildPlannedRoute, buildRoute } from './fixtures/routes';
import type { TestServices } from './services';

export async function emitFixes(
  services: TestServices,
  fixes: UntimedFix[],
): Promise<void> {
  for (const fix of fixes) {
    await services.clock.advance(1000);
    services.location.emitFix(fix);
  }
  await services.clock.advance(0);
}

export function walkThrough(
  services: TestServices,
  points: readonly LatLng[],
): Promise<void> {
  return emitFixes(services, listWalkingFixes(points));
}

/** Walks the rest of the leg that the app is guiding. */
export async function walkCurrentLeg(services: TestServices): Promise<void> {
  const walk = getActiveWalk(services);
  if (walk === null) {
    throw new Error('walkCurrentLeg requires an active walk');
  }
  const line = measureLine(walk.legPoints);
  await walkThrough(services, sliceLine(line, walk.legProgressM, line.lengthM));
}

/** 1 km on the grid: 600 m north, then 400 m east. */
export const GRID_ROUTE = buildRoute([
  { lengthM: 600, streetName: 'Avenue 0' },
  { lengthM: 400, streetName: 'Street 600', bearingDeg: 90 },
]);

export interface GridWalkOptions {
  route?: Route;
  /** Null makes the corridor download fail. */
  corridor?: Corridor | null;
  planned?: Partial<PlannedRoute>;
}

/** Starts a walk that departs now, with a grid corridor, and waits for the downloads. */
export async function startGridWalk(
  services: TestServices,
  {
    route = GRID_ROUTE,
    corridor = buildGridCorridor(),
    planned,
  }: GridWalkOptions = {},
): Promise<WalkController> {
  if (corridor) {
    jest.spyOn(services.router, 'buildCorridor').mockResolvedValue(corridor);
  }
  const controller = getWalkController(services);
  const departureAt = new Date(services.clock.now()).toISOString();
  await controller.start(buildPlannedRoute({ route, departureAt, ...planned }));
  await services.clock.advance(0);
  return controller;
}

/** Walks through grid positions given as `[eastM, northM]`. */
export function walkGrid(
  services: TestServices,
  ...positions: [number, number][]
): Promise<void> {
  return walkThrough(
    services,
    positions.map(([eastM, northM]) => getGridPoint(eastM, northM)),
  );
}
