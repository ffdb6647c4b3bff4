import { getGridPoint } from '../../../../../test/fixtures/corridor';
import { measureLine } from '../../../../lib/geo';
import { getTileAt } from '../../../../lib/mercator';
import { listCorridorTiles } from '../corridorTiles';

const TILES = listCorridorTiles(
  measureLine([getGridPoint(0, 0), getGridPoint(0, 2000)]),
  1000,
  [16],
);

function findTileIndex(eastM: number, northM: number): number {
  const { x, y } = getTileAt(getGridPoint(eastM, northM), 16);
  return TILES.findIndex(tile => tile.x === x && tile.y === y);
}

it.each([
  [990, 1000],
  [-990, 0],
  [0, 2990],
])(
  'includes the tile %d m east and %d m north of the start',
  (eastM, northM) => {
    expect(findTileIndex(eastM, northM)).not.toBe(-1);
  },
);

it('leaves out a tile 1.5 km from the route', () => {
  expect(findTileIndex(1500, 1000)).toBe(-1);
});

it('lists the route’s far end before the tiles beside its start', () => {
  expect(findTileIndex(0, 2000)).toBeLessThan(findTileIndex(600, 0));
});
