import {
  buildDailyWalks,
  buildFinishedWalk,
} from '../../../../test/fixtures/history';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import { deleteLocalData } from '../../../storage';
import { getHistoryStore } from '../../walk';
import { getAwards, startAchievements } from '../awardStore';
import { findNewAwards, getTotals, listBadges } from '../badges';

const getCodes = (awards: { code: string }[]) =>
  awards.map(award => award.code);

test.each([
  ['completed', 200, 1],
  ['completed', 199, 0],
  ['abandoned', 5000, 0],
] as const)(
  'a walk that is %s after %d m is %d outings',
  (state, distanceM, expectedCount) => {
    expect(
      getTotals([buildFinishedWalk({ state, distanceM })]).outingCount,
    ).toBe(expectedCount);
  },
);

test.each([
  [9, ['outings_1']],
  [10, ['outings_1', 'outings_10']],
  [50, ['outings_1', 'outings_10', 'outings_50']],
  [100, ['outings_1', 'outings_10', 'outings_50', 'outings_100']],
])('%d outings earn %j', (walkCount, expectedCodes) => {
  expect(
    getCodes(findNewAwards(buildDailyWalks(walkCount), [])).filter(code =>
      code.startsWith('outings'),
    ),
  ).toEqual(expectedCodes);
});

test.each([
  [9_999, []],
  [10_000, ['distance_10km']],
  [100_000, ['distance_10km', 'distance_100km']],
  [500_000, ['distance_10km', 'distance_100km', 'distance_500km']],
])('%d m earn %j, also on an abandoned walk', (distanceM, expectedCodes) => {
  expect(
    getCodes(
      findNewAwards([buildFinishedWalk({ distanceM, state: 'abandoned' })], []),
    ),
  ).toEqual(expectedCodes);
});

test('a badge belongs to the walk that reached its target', () => {
  const awards = findNewAwards(buildDailyWalks(12, { distanceM: 300 }), []);

  expect(awards.map(award => award.walkId)).toEqual(['11-walk', '2-walk']);
});

test('a badge that is not yet earned reports its progress', () => {
  expect(listBadges({ outingCount: 4, distanceM: 0 }, [])[1]).toMatchObject({
    code: 'outings_10',
    progress: 0.4,
    remaining: 6,
  });
});

describe('after one outing', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = createTestServices();
    await startAchievements(services);
    await getHistoryStore(services).getState().saveWalk(buildFinishedWalk());
  });

  test('deleting the walk revokes no badge, also after a restart', async () => {
    await getHistoryStore(services).getState().removeWalk('walk-1');

    const restarted = createTestServices({ storage: services.storage });
    await startAchievements(restarted);

    expect(getCodes(getAwards(restarted))).toEqual(['outings_1']);
  });

  test('corrupt awards are rebuilt from the history', async () => {
    services.storage.items.set('awards', 'corrupt');

    const restarted = createTestServices({ storage: services.storage });
    await getHistoryStore(restarted).getState().load();
    await startAchievements(restarted);

    expect(getCodes(getAwards(restarted))).toEqual(['outings_1']);
  });

  test('an invalid award hides no other', async () => {
    const award = { code: 'outings_10', earnedAtMs: 0, walkId: 'deleted-walk' };
    services.storage.items.set(
      'awards',
      JSON.stringify({ version: 1, data: [{ code: 7 }, award] }),
    );

    const restarted = createTestServices({ storage: services.storage });
    await startAchievements(restarted);

    expect(getAwards(restarted)).toEqual([award]);
  });

  test('deleting local data removes the badge', async () => {
    await deleteLocalData(services);

    expect(getAwards(services)).toEqual([]);
  });
});
