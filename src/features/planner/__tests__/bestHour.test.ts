import { HISTORY_NOW_MS } from '../../../../test/fixtures/history';
import { buildRankedHour } from '../../../../test/fixtures/hourPlan';
import { buildWeatherHour } from '../../../../test/fixtures/routes';
import { findBestHour, findBetterHour } from '../bestHour';

// It is 15:10 in the tests' time zone.
const NOW_MS = HISTORY_NOW_MS + 600_000;
const rain = buildWeatherHour({ precipitationProbabilityPct: 60 });
const thunder = buildWeatherHour({ isThunderstorm: true });

describe('findBestHour', () => {
  const runnerUp = buildRankedHour(2, { rank: 2 });

  test.each([
    ['has begun', buildRankedHour(0)],
    ['is dark', buildRankedHour(8, { isDaylight: false })],
    ['has likely rain', buildRankedHour(1, { weather: rain })],
    ['has a thunderstorm', buildRankedHour(1, { weather: thunder })],
    ['is tomorrow', buildRankedHour(16)],
  ])('skips a first-ranked hour that %s', (_, first) => {
    expect(findBestHour([first, runnerUp], NOW_MS)).toBe(runnerUp);
  });

  test('prefers a dry hour tomorrow to a wet one today', () => {
    const tomorrow = buildRankedHour(16, { rank: 2 });
    expect(
      findBestHour([buildRankedHour(1, { weather: rain }), tomorrow], NOW_MS),
    ).toBe(tomorrow);
  });

  test('returns a wet hour when every hour is wet', () => {
    const wet = buildRankedHour(1, { weather: rain });
    expect(findBestHour([wet], NOW_MS)).toBe(wet);
  });

  test('returns null in polar night', () => {
    expect(
      findBestHour([buildRankedHour(1, { isDaylight: false })], NOW_MS),
    ).toBeNull();
  });
});

describe('findBetterHour', () => {
  const later = buildRankedHour(3, { score: 0.8 });

  test('suggests a clearly better hour', () => {
    expect(
      findBetterHour(
        [buildRankedHour(0, { rank: 2, score: 0.6 }), later],
        NOW_MS,
        NOW_MS,
      ),
    ).toBe(later);
  });

  test("suggests tomorrow once today's best hour is chosen", () => {
    const chosen = buildRankedHour(5, { rank: 2, score: 0.6 });
    const tomorrow = buildRankedHour(15, { score: 0.9 });
    expect(
      findBetterHour([chosen, tomorrow], Date.parse(chosen.time), NOW_MS),
    ).toBe(tomorrow);
  });

  test('does not suggest waiting for a small gain', () => {
    expect(
      findBetterHour(
        [buildRankedHour(0, { rank: 2, score: 0.78 }), later],
        NOW_MS,
        NOW_MS,
      ),
    ).toBeNull();
  });
});
