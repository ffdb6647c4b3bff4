import type {
  LatLng,
  MapCamera,
  MapPadding,
  TileCoordinate,
} from '../platform';

/** Width of a map tile on screen. The images are 512 px, for high-density displays. */
export const TILE_SIZE_DP = 256;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Viewport {
  center: LatLng;
  zoom: number;
}

/** Returns Web Mercator coordinates in dp, from the north-west corner of the world at `zoom`. */
export function projectToWorld({ lat, lng }: LatLng, zoom: number): Point {
  const worldSize = TILE_SIZE_DP * 2 ** zoom;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y:
      (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) *
      worldSize,
  };
}

export function unprojectFromWorld({ x, y }: Point, zoom: number): LatLng {
  const worldSize = TILE_SIZE_DP * 2 ** zoom;
  return {
    lat:
      (Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) * 180) /
      Math.PI,
    lng: (x / worldSize - 0.5) * 360,
  };
}

export function getTileAt(position: LatLng, z: number): TileCoordinate {
  const { x, y } = projectToWorld(position, z);
  return {
    z,
    x: Math.floor(x / TILE_SIZE_DP),
    y: Math.floor(y / TILE_SIZE_DP),
  };
}

export function formatTileUrl(
  urlTemplate: string,
  { z, x, y }: TileCoordinate,
): string {
  return urlTemplate
    .replace('{z}', `${z}`)
    .replace('{x}', `${x}`)
    .replace('{y}', `${y}`);
}

// A single point or a very short route still shows the streets around it.
const MAX_FIT_ZOOM = 17;
// Padding larger than the map, as with a fully open sheet, must not collapse the zoom.
const MIN_FIT_SIZE_DP = 24;

/** Returns the centre of the non-empty `points` and the closest zoom that shows them inside `padding`. */
export function fitPoints(
  points: readonly LatLng[],
  size: Size,
  padding: MapPadding,
): Viewport {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const point of points) {
    const { x, y } = projectToWorld(point, 0);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const width = Math.max(
    size.width - padding.left - padding.right,
    MIN_FIT_SIZE_DP,
  );
  const height = Math.max(
    size.height - padding.top - padding.bottom,
    MIN_FIT_SIZE_DP,
  );
  const scale = Math.min(width / (max.x - min.x), height / (max.y - min.y));
  return {
    center: unprojectFromWorld(
      { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 },
      0,
    ),
    zoom: Math.min(Math.log2(scale), MAX_FIT_ZOOM),
  };
}

/** Returns the centre of the whole map that puts `viewport.center` in the middle of the padded area. */
function getPaddedCenter(
  viewport: Viewport,
  padding: MapPadding,
  headingDeg: number,
): LatLng {
  const { x, y } = projectToWorld(viewport.center, viewport.zoom);
  const offsetX = (padding.right - padding.left) / 2;
  const offsetY = (padding.bottom - padding.top) / 2;
  const cos = Math.cos((headingDeg * Math.PI) / 180);
  const sin = Math.sin((headingDeg * Math.PI) / 180);
  return unprojectFromWorld(
    {
      x: x + offsetX * cos - offsetY * sin,
      y: y + offsetX * sin + offsetY * cos,
    },
    viewport.zoom,
  );
}

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export interface CameraPosition extends Viewport {
  headingDeg: number;
}

/** Returns where a map of `size` must point to satisfy `camera`, or null when it must not move. */
export function resolveCamera(
  camera: MapCamera,
  size: Size,
  padding: MapPadding,
): CameraPosition | null {
  if (
    camera.mode === 'free' ||
    (camera.mode === 'fit' && camera.points.length === 0)
  ) {
    return null;
  }
  const viewport =
    camera.mode === 'fit' ? fitPoints(camera.points, size, padding) : camera;
  const headingDeg = camera.mode === 'center' ? (camera.headingDeg ?? 0) : 0;
  return {
    center: getPaddedCenter(viewport, padding, headingDeg),
    zoom: viewport.zoom,
    headingDeg,
  };
}

/** Returns the middle of the padded area, in dp from the map's top left corner. */
export function getPaddedMidpoint(size: Size, padding: MapPadding): Point {
  return {
    x: (size.width + padding.left - padding.right) / 2,
    y: (size.height + padding.top - padding.bottom) / 2,
  };
}
