import { sortBySeverity, type FlaggedPart } from '../flaggedParts';
import { thinByGap } from '../thinByGap';

function thinParts(parts: Pick<FlaggedPart, 'kind' | 'gradePct'>[]) {
  const adjacentParts = parts.map((part, index) => ({
    ...part,
    startM: index * 10,
    endM: index * 10 + 10,
    streetName: '',
  }));
  return thinByGap(sortBySeverity(adjacentParts), part => part.startM, 100);
}

test('thinning drops the items that would overlap', () => {
  expect(thinByGap([0, 10, 30, 45, 60], position => position, 30)).toEqual([
    0, 30, 60,
  ]);
});

test('a slope never takes the marker of the steps beside it', () => {
  expect(
    thinParts([
      { kind: 'uphill', gradePct: 12 },
      { kind: 'steps', gradePct: 0 },
    ]),
  ).toMatchObject([{ kind: 'steps' }]);
});

test('of two adjacent slopes, the steeper keeps its label', () => {
  expect(
    thinParts([
      { kind: 'uphill', gradePct: 6 },
      { kind: 'downhill', gradePct: 14 },
    ]),
  ).toMatchObject([{ gradePct: 14 }]);
});
