import L from 'leaflet';
import { formatTileUrl } from '../../../src/lib/mercator';
import type { TileCoordinate, TileSource } from '../../../src/platform';
import { readCachedTile } from './tileCache';

const TILE_SIZE_PX = 512;
// As in react-native-maps, a missing tile is cut from a cached one up to three zoom levels above.
const MAX_OVERZOOM_LEVELS = 3;

/** Draws a tile from the cache, else from the server, else from a cached tile of a lower zoom. */
export class CachedTileLayer extends L.GridLayer {
  constructor(
    private readonly source: TileSource,
    private readonly isOffline: boolean,
    zIndex: number,
  ) {
    super({ zIndex, maxZoom: 19 });
  }

  /** Leaflet discards every tile at `viewprereset`, before each change of zoom. A phone's map keeps them until new ones load. */
  getEvents() {
    const events = { ...super.getEvents?.() };
    delete events.viewprereset;
    return events;
  }

  protected createTile(tile: L.Coords, done: L.DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = TILE_SIZE_PX;
    canvas.height = TILE_SIZE_PX;
    // Hides the seams between tiles at fractional zooms, as Leaflet does for image tiles.
    canvas.style.mixBlendMode = 'plus-lighter';
    this.drawTile(canvas, tile).then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }

  private async drawTile(
    canvas: HTMLCanvasElement,
    tile: TileCoordinate,
  ): Promise<void> {
    for (let level = 0; level <= MAX_OVERZOOM_LEVELS; level++) {
      const scale = 2 ** level;
      const parent = {
        z: tile.z - level,
        x: Math.floor(tile.x / scale),
        y: Math.floor(tile.y / scale),
      };
      const response =
        (await readCachedTile(this.source, parent)) ??
        (level === 0 ? await this.fetchTile(tile) : undefined);
      if (response?.ok) {
        const image = await createImageBitmap(await response.blob());
        const left = -(tile.x % scale) * TILE_SIZE_PX;
        const top = -(tile.y % scale) * TILE_SIZE_PX;
        const size = scale * TILE_SIZE_PX;
        canvas.getContext('2d')?.drawImage(image, left, top, size, size);
        return;
      }
    }
    throw new Error(
      `Tile ${tile.z}/${tile.x}/${tile.y} is neither cached nor reachable`,
    );
  }

  private async fetchTile(tile: TileCoordinate): Promise<Response | undefined> {
    return this.isOffline
      ? undefined
      : fetch(formatTileUrl(this.source.urlTemplate, tile)).catch(
          () => undefined,
        );
  }
}
