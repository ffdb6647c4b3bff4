import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  readDir,
  unlink,
  type ReadDirResItemT,
} from '@dr.pogodin/react-native-fs';
import { formatTileUrl } from '../../lib/mercator';
import { prefetchTiles } from '../prefetchTiles';
import type { TileCache, TileCoordinate, TileSource } from '../tileCache';
import { removePath, replaceFile } from './files';

// Not the system's cache directory, which can be purged in the middle of a walk.
const TILE_DIRECTORY = `${DocumentDirectoryPath}/tiles`;
const MAX_CACHE_SIZE_BYTES = 150e6;
const DOWNLOAD_TIMEOUT_MS = 8000;

/** The `tileCachePath` of a react-native-maps `UrlTile`. */
export const getLayerDirectory = (cacheKey: string) =>
  `${TILE_DIRECTORY}/${cacheKey}`;

// react-native-maps reads this layout, with no file extension.
export const getTilePath = (cacheKey: string, { z, x, y }: TileCoordinate) =>
  `${getLayerDirectory(cacheKey)}/${z}/${x}/${y}`;

async function cacheTile(
  source: TileSource,
  tile: TileCoordinate,
): Promise<void> {
  const path = getTilePath(source.cacheKey, tile);
  if (await exists(path)) {
    return;
  }
  await replaceFile(path, async toFile => {
    const { statusCode } = await downloadFile({
      fromUrl: formatTileUrl(source.urlTemplate, tile),
      toFile,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`Tile download returned status ${statusCode}`);
    }
  });
}

async function listFiles(directory: string): Promise<ReadDirResItemT[]> {
  const files: ReadDirResItemT[] = [];
  for (const entry of await readDir(directory)) {
    files.push(
      ...(entry.isDirectory() ? await listFiles(entry.path) : [entry]),
    );
  }
  return files;
}

const getModifiedAtMs = (file: ReadDirResItemT) => file.mtime?.getTime() ?? 0;

export const diskTileCache: TileCache = {
  prefetch: (source, tiles, options) =>
    prefetchTiles(tiles, tile => cacheTile(source, tile), options),
  async evict(retained) {
    const retainedPaths = new Set(
      retained.flatMap(({ source, tiles }) =>
        tiles.map(tile => getTilePath(source.cacheKey, tile)),
      ),
    );
    const files = (await exists(TILE_DIRECTORY))
      ? await listFiles(TILE_DIRECTORY)
      : [];
    let sizeBytes = files.reduce((sum, file) => sum + file.size, 0);
    for (const file of files.sort(
      (a, b) => getModifiedAtMs(a) - getModifiedAtMs(b),
    )) {
      if (sizeBytes > MAX_CACHE_SIZE_BYTES && !retainedPaths.has(file.path)) {
        await unlink(file.path);
        sizeBytes -= file.size;
      }
    }
  },
  clear: () => removePath(TILE_DIRECTORY),
};
