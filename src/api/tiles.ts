import { BASE_TILES_CACHE_KEY, type TileSource } from '../platform';

/** Shadow times are rounded to this step, so that nearby times share their cached tiles. */
const SHADOW_TIME_STEP_S = 15 * 60;

export function getBaseTiles(serverUrl: string): TileSource {
  return {
    cacheKey: BASE_TILES_CACHE_KEY,
    urlTemplate: `${serverUrl}/tiles/base/{z}/{x}/{y}`,
  };
}

export function getShadowTiles(serverUrl: string, timeMs: number): TileSource {
  const unixTime =
    Math.round(timeMs / 1000 / SHADOW_TIME_STEP_S) * SHADOW_TIME_STEP_S;
  return {
    cacheKey: `shadow-${unixTime}`,
    urlTemplate: `${serverUrl}/tiles/shadow/${unixTime}/{z}/{x}/{y}`,
  };
}
