import {
  fitPoints,
  projectToWorld,
  TILE_SIZE_DP,
  type Point,
  type Size,
} from '../../lib/mercator';
import type { LatLng, TileCoordinate } from '../../platform';

export interface PositionedTile extends TileCoordinate {
  left: number;
  top: number;
}

export interface StaticMapLayout {
  tiles: PositionedTile[];
  tileSize: number;
  project(position: LatLng): Point;
}

// A narrower map draws the next zoom level at half size, so that labels do not cover the route.
const SMALL_MAP_WIDTH_DP = 200;

/** Frames the non-empty `points` in `size`, `inset` dp from each edge, and lists the tiles that cover it. */
export function computeLayout(
  points: readonly LatLng[],
  size: Size,
  inset: number,
): StaticMapLayout {
  const padding = { top: inset, right: inset, bottom: inset, left: inset };
  const fitted = fitPoints(points, size, padding);
  const zoomOffset = size.width < SMALL_MAP_WIDTH_DP ? 1 : 0;
  const z = Math.max(Math.round(fitted.zoom) + zoomOffset, 0);
  // A whole number of dp per tile avoids hairline gaps between tiles.
  const tileSize = Math.floor(TILE_SIZE_DP * 2 ** (fitted.zoom - z));
  const zoom = z + Math.log2(tileSize / TILE_SIZE_DP);
  const center = projectToWorld(fitted.center, zoom);
  const originX = Math.round(center.x - size.width / 2);
  const originY = Math.round(center.y - size.height / 2);

  const tiles: PositionedTile[] = [];
  for (
    let y = Math.floor(originY / tileSize);
    y * tileSize < originY + size.height;
    y++
  ) {
    for (
      let x = Math.floor(originX / tileSize);
      x * tileSize < originX + size.width;
      x++
    ) {
      tiles.push({
        z,
        x,
        y,
        left: x * tileSize - originX,
        top: y * tileSize - originY,
      });
    }
  }
  return {
    tiles,
    tileSize,
    project(position) {
      const { x, y } = projectToWorld(position, zoom);
      return { x: x - originX, y: y - originY };
    },
  };
}
