import { Platform } from 'react-native';
import {
  resetFileSystem,
  storedFiles,
} from '../../../../test/native/fileSystem';
import { seedTileCache } from '../bundledTiles';
import { diskTileCache } from '../tileCache';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../../test/native/fileSystem'),
);

const SOURCE = {
  cacheKey: 'base',
  urlTemplate: 'https://dapple.test/{z}/{x}/{y}',
};
const createTile = (x: number) => ({ z: 16, x, y: 7 });
const getPath = (x: number) => `/documents/tiles/base/16/${x}/7`;

/** Caches tiles 1 to 3, of 60 MB each and oldest first, which is 30 MB over the limit. */
async function overfillCache() {
  await diskTileCache.prefetch(SOURCE, [1, 2, 3].map(createTile));
  for (const x of [3, 2, 1]) {
    storedFiles.set(getPath(x), { text: '', size: 60e6, mtime: new Date(x) });
  }
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test('stores a tile where react-native-maps reads it', async () => {
  await diskTileCache.prefetch(SOURCE, [createTile(5)]);
  expect(storedFiles.get('/documents/tiles/base/16/5/7')?.text).toBe(
    'https://dapple.test/16/5/7',
  );
});

test('does not store an error response as a tile', async () => {
  expect(await diskTileCache.prefetch(SOURCE, [createTile(404)])).toEqual({
    missingCount: 1,
  });
  expect(storedFiles.has(getPath(404))).toBe(false);
});

test('does not download a cached tile again', async () => {
  await diskTileCache.prefetch(SOURCE, [createTile(5)]);
  await diskTileCache.prefetch({ ...SOURCE, urlTemplate: 'other' }, [
    createTile(5),
  ]);
  expect(storedFiles.get(getPath(5))?.text).toBe('https://dapple.test/16/5/7');
});

test('evicts the oldest tiles until the cache fits', async () => {
  await overfillCache();
  await diskTileCache.evict([]);
  expect([...storedFiles.keys()].sort()).toEqual([getPath(2), getPath(3)]);
});

test('never evicts a retained tile', async () => {
  await overfillCache();
  await diskTileCache.evict([{ source: SOURCE, tiles: [createTile(1)] }]);
  expect([...storedFiles.keys()].sort()).toEqual([getPath(1), getPath(3)]);
});

test.each([
  ['ios', '/bundle/tiles/2/3/1.png'],
  ['android', 'tiles/2/3/1.png'],
] as const)('seeds the 21 bundled tiles on %s', async (os, expectedSource) => {
  jest.replaceProperty(Platform, 'OS', os);
  await seedTileCache();
  expect(storedFiles.size).toBe(21);
  expect(storedFiles.get('/documents/tiles/base/2/3/1')?.text).toBe(
    expectedSource,
  );
});
