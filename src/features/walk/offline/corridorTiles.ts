import { clamp } from '../../../lib/clamp';
import {
  getDistanceM,
  getPointAt,
  movePoint,
  type MeasuredLine,
} from '../../../lib/geo';
import {
  TILE_SIZE_DP,
  getTileAt,
  projectToWorld,
  unprojectFromWorld,
} from '../../../lib/mercator';
import type { TileCoordinate } from '../../../platform';

// Less than the width of the smallest tile, so no tile along the line is skipped.
const SAMPLE_INTERVAL_M = 100;

/** Lists the tiles within `radiusM` of `line`, those nearest to it first. */
export function listCorridorTiles(
  line: MeasuredLine,
  radiusM: number,
  zooms: readonly number[],
): TileCoordinate[] {
  const nearest = new Map<
    string,
    { tile: TileCoordinate; distanceM: number }
  >();
  for (
    let alongM = 0;
    alongM < line.lengthM + SAMPLE_INTERVAL_M;
    alongM += SAMPLE_INTERVAL_M
  ) {
    const point = getPointAt(line, alongM);
    for (const z of zooms) {
      const northWest = getTileAt(
        movePoint(point, 315, radiusM * Math.SQRT2),
        z,
      );
      const southEast = getTileAt(
        movePoint(point, 135, radiusM * Math.SQRT2),
        z,
      );
      const position = projectToWorld(point, z);
      for (let x = northWest.x; x <= southEast.x; x++) {
        for (let y = northWest.y; y <= southEast.y; y++) {
          const nearestInTile = {
            x: clamp(position.x, x * TILE_SIZE_DP, (x + 1) * TILE_SIZE_DP),
            y: clamp(position.y, y * TILE_SIZE_DP, (y + 1) * TILE_SIZE_DP),
          };
          const distanceM = Math.round(
            getDistanceM(point, unprojectFromWorld(nearestInTile, z)),
          );
          const key = `${z}/${x}/${y}`;
          if (distanceM < (nearest.get(key)?.distanceM ?? radiusM)) {
            nearest.set(key, { tile: { z, x, y }, distanceM });
          }
        }
      }
    }
  }
  return [...nearest.values()]
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ tile }) => tile);
}
