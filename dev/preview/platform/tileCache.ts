import { formatTileUrl } from '../../../src/lib/mercator';
import type {
  Connectivity,
  TileCache,
  TileCoordinate,
  TileSource,
} from '../../../src/platform';
import { prefetchTiles } from '../../../src/platform/prefetchTiles';

const CACHE_NAME = 'dapple-tiles';
const MAX_TILE_COUNT = 2000;

const getTileUrl = (source: TileSource, tile: TileCoordinate) =>
  new URL(formatTileUrl(source.urlTemplate, tile), location.href).href;

export function readCachedTile(source: TileSource, tile: TileCoordinate) {
  return caches.match(getTileUrl(source, tile), {
    cacheName: CACHE_NAME,
    ignoreVary: true,
  });
}

export function createBrowserTileCache(connectivity: Connectivity): TileCache {
  async function cacheTile(source: TileSource, tile: TileCoordinate) {
    if (await readCachedTile(source, tile)) {
      return;
    }
    if (!connectivity.isOnline()) {
      throw new Error('Cannot download a tile while offline');
    }
    await (await caches.open(CACHE_NAME)).add(getTileUrl(source, tile));
  }

  return {
    prefetch: (source, tiles, options) =>
      prefetchTiles(tiles, tile => cacheTile(source, tile), options),
    async evict(retained) {
      const retainedUrls = new Set(
        retained.flatMap(({ source, tiles }) =>
          tiles.map(tile => getTileUrl(source, tile)),
        ),
      );
      const cache = await caches.open(CACHE_NAME);
      // `keys` returns requests in insertion order, so the oldest come first.
      const requests = await cache.keys();
      const evicted = requests
        .filter(request => !retainedUrls.has(request.url))
        .slice(0, Math.max(requests.length - MAX_TILE_COUNT, 0));
      await Promise.all(evicted.map(request => cache.delete(request)));
    },
    async clear() {
      await caches.delete(CACHE_NAME);
    },
  };
}
