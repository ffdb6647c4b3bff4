import type { TileCache, TileSet } from '../../../src/platform';

export interface FakeTileCache extends TileCache {
  prefetchCalls: TileSet[];
  /** The `retained` argument of each `evict` call. */
  evictCalls: TileSet[][];
  clearCount: number;
  /** While true, every download fails. */
  isFailing: boolean;
}

export function createFakeTileCache(): FakeTileCache {
  const cache: FakeTileCache = {
    prefetchCalls: [],
    evictCalls: [],
    clearCount: 0,
    isFailing: false,
    async prefetch(source, tiles, options) {
      cache.prefetchCalls.push({ source, tiles });
      options?.onProgress?.(tiles.length, tiles.length);
      return { missingCount: cache.isFailing ? tiles.length : 0 };
    },
    async evict(retained) {
      cache.evictCalls.push(retained);
    },
    async clear() {
      cache.clearCount += 1;
    },
  };
  return cache;
}
