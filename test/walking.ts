import { getActiveWalk } from '../src/features/walk';
import { measureLine, sliceLine, type LatLng } from '../src/lib/geo';
import { listWalkingFixes, type UntimedFix } from './fixtures/fixes';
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
