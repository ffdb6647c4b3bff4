import { getShadowTiles } from '../tiles';

test('shadow tiles round their time to 15 minutes, in the address and in the cache key', () => {
  expect(
    getShadowTiles('https://dapple.test', Date.parse('2026-07-15T13:08:00Z')),
  ).toEqual({
    cacheKey: 'shadow-1784121300',
    urlTemplate: 'https://dapple.test/tiles/shadow/1784121300/{z}/{x}/{y}',
  });
});
