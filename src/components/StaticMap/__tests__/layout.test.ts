import { computeLayout } from '../layout';

const POINTS = [
  { lat: 50.9, lng: -1.01 },
  { lat: 50.902, lng: -1.0 },
];
const { tiles, tileSize, project } = computeLayout(
  POINTS,
  { width: 300, height: 200 },
  20,
);

test('the tiles cover the whole frame', () => {
  const lastTile = tiles[tiles.length - 1];
  expect(Math.max(tiles[0].left, tiles[0].top)).toBeLessThanOrEqual(0);
  expect(lastTile.left + tileSize).toBeGreaterThanOrEqual(300);
  expect(lastTile.top + tileSize).toBeGreaterThanOrEqual(200);
});

test('the points span the frame between the insets', () => {
  expect(POINTS.map(point => project(point).x)).toEqual([
    expect.closeTo(20, -0.5),
    expect.closeTo(280, -0.5),
  ]);
});
