import type {
  PrefetchOptions,
  PrefetchResult,
  TileCoordinate,
} from './tileCache';

// Leaves connections free for the visible map and the API.
const DOWNLOAD_CONCURRENCY = 4;

/** Runs `cacheTile` for each tile in order, a few at a time, and counts those that it did not store. */
export async function prefetchTiles(
  tiles: readonly TileCoordinate[],
  cacheTile: (tile: TileCoordinate) => Promise<void>,
  { signal, onProgress }: PrefetchOptions = {},
): Promise<PrefetchResult> {
  let nextIndex = 0;
  let completedCount = 0;
  let cachedCount = 0;

  async function runWorker() {
    while (nextIndex < tiles.length && !signal?.aborted) {
      const isCached = await cacheTile(tiles[nextIndex++]).then(
        () => true,
        () => false,
      );
      cachedCount += isCached ? 1 : 0;
      completedCount += 1;
      onProgress?.(completedCount, tiles.length);
    }
  }

  await Promise.all(Array.from({ length: DOWNLOAD_CONCURRENCY }, runWorker));
  return { missingCount: tiles.length - cachedCount };
}
