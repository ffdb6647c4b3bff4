export interface TileSource {
  /** Names the layer's cache directory, so it must differ for each shadow time. Letters, digits and `-` only. */
  cacheKey: string;
  /** Absolute URL of a 512 px PNG tile, with `{z}`, `{x}` and `{y}` placeholders. */
  urlTemplate: string;
}

export const BASE_TILES_CACHE_KEY = 'base';

export interface TileCoordinate {
  z: number;
  x: number;
  y: number;
}

/** Zoom levels to prefetch for a walk. Offline, the map scales these up for closer zooms. */
export const OFFLINE_TILE_ZOOMS = [13, 14, 15, 16] as const;

export interface PrefetchOptions {
  signal?: AbortSignal;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

export interface PrefetchResult {
  /** Tiles that are not in the cache, because their download failed or was aborted. */
  missingCount: number;
}

export interface TileSet {
  source: TileSource;
  tiles: TileCoordinate[];
}

/** The on-disk cache that `MapView` reads. */
export interface TileCache {
  /** Downloads the uncached `tiles` in the given order. Failed downloads are counted, not thrown. */
  prefetch(
    source: TileSource,
    tiles: TileCoordinate[],
    options?: PrefetchOptions,
  ): Promise<PrefetchResult>;
  /** Removes the oldest tiles until the cache fits its size limit, never one in `retained`. */
  evict(retained: TileSet[]): Promise<void>;
  /** Removes every tile. */
  clear(): Promise<void>;
}
