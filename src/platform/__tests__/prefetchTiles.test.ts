import { prefetchTiles } from '../prefetchTiles';

const TILES = Array.from({ length: 10 }, (_, x) => ({ z: 16, x, y: 0 }));

test('starts the downloads in the given order', async () => {
  const startedColumns: number[] = [];
  await prefetchTiles(TILES, async tile => {
    startedColumns.push(tile.x);
  });
  expect(startedColumns).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('counts a failed download and continues', async () => {
  const cacheTile = jest
    .fn()
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValue(undefined);
  expect(await prefetchTiles(TILES, cacheTile)).toEqual({ missingCount: 1 });
});

test('starts no download after an abort', async () => {
  const controller = new AbortController();
  const result = await prefetchTiles(TILES, async () => controller.abort(), {
    signal: controller.signal,
  });
  expect(result).toEqual({ missingCount: 9 });
});
