import {
  copyFile,
  copyFileAssets,
  exists,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { prefetchTiles } from '../prefetchTiles';
import { BASE_TILES_CACHE_KEY, type TileCoordinate } from '../tileCache';
import { replaceFile } from './files';
import { getTilePath } from './tileCache';

// Both native projects bundle src/assets/tiles, which covers the world up to this zoom.
const MAX_BUNDLED_ZOOM = 2;

function listBundledTiles(): TileCoordinate[] {
  const tiles: TileCoordinate[] = [];
  for (let z = 0; z <= MAX_BUNDLED_ZOOM; z++) {
    for (let index = 0; index < 4 ** z; index++) {
      tiles.push({ z, x: index % 2 ** z, y: Math.floor(index / 2 ** z) });
    }
  }
  return tiles;
}

async function copyTile(tile: TileCoordinate): Promise<void> {
  const assetPath = `tiles/${tile.z}/${tile.x}/${tile.y}.png`;
  const path = getTilePath(BASE_TILES_CACHE_KEY, tile);
  if (!(await exists(path))) {
    await replaceFile(path, temporaryPath =>
      Platform.OS === 'android'
        ? copyFileAssets(assetPath, temporaryPath)
        : copyFile(`${MainBundlePath}/${assetPath}`, temporaryPath),
    );
  }
}

/** Copies the tiles that ship in the app into the cache, so a zoomed-out map draws with no network. */
export function seedTileCache() {
  return prefetchTiles(listBundledTiles(), copyTile);
}
