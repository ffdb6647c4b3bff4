import type { Persona } from '../../../../api/types';
import {
  computeEffortStrain,
  getCurrentBpm,
  getMaxHeartRateBpm,
  getSustainedBpm,
} from '../effortStrain';
import { recordHeartRate, START_MS } from './strainFixtures';

describe('getMaxHeartRateBpm', () => {
  test('estimates the maximum from age', () => {
    expect(
      getMaxHeartRateBpm({ birthYear: 1947, maxHeartRateBpm: null }, START_MS),
    ).toBe(152);
  });

  test("prefers the user's own maximum", () => {
    expect(
      getMaxHeartRateBpm({ birthYear: 1947, maxHeartRateBpm: 130 }, START_MS),
    ).toBe(130);
  });

  test('is null without a birth year or a maximum', () => {
    expect(
      getMaxHeartRateBpm({ birthYear: null, maxHeartRateBpm: null }, START_MS),
    ).toBeNull();
  });
});

describe('getCurrentBpm', () => {
  test.each([
    [15_000, 90],
    [15_001, null],
  ])('a reading %d ms old gives %s', (ageMs, expected) => {
    expect(
      getCurrentBpm([{ timeMs: START_MS, bpm: 90 }], START_MS + ageMs),
    ).toBe(expected);
  });
});

describe('getSustainedBpm', () => {
  function measureSustainedBpm(
    durationS: number,
    getBpm: (elapsedS: number) => number | null,
  ) {
    return getSustainedBpm(
      recordHeartRate(durationS, getBpm),
      START_MS + durationS * 1000,
    );
  }

  test('is null before three minutes', () => {
    expect(measureSustainedBpm(179, () => 170)).toBeNull();
  });

  test('counts a rate held for three minutes', () => {
    expect(measureSustainedBpm(180, () => 170)).toBe(170);
  });

  test('ignores a 2-minute spike', () => {
    expect(
      measureSustainedBpm(600, elapsedS => (elapsedS >= 480 ? 190 : 90)),
    ).toBe(90);
  });

  test('averages one low reading over 15 s', () => {
    expect(
      measureSustainedBpm(300, elapsedS => (elapsedS === 200 ? 20 : 170)),
    ).toBe(160);
  });

  test('continues through a 30 s dropout', () => {
    expect(
      measureSustainedBpm(300, elapsedS =>
        elapsedS > 200 && elapsedS < 230 ? null : 170,
      ),
    ).toBe(170);
  });

  test('starts again after a 60 s dropout', () => {
    expect(
      measureSustainedBpm(300, elapsedS =>
        elapsedS > 200 && elapsedS < 260 ? null : 170,
      ),
    ).toBeNull();
  });
});

test.each<[Persona, number, number]>([
  ['walker', 50, 0],
  ['walker', 85, 70],
  ['runner', 78, 0],
  ['runner', 94, 72],
  ['cyclist', 88, 45],
])(
  '%s at %d%% of the maximum has effort %d',
  (persona, sustainedPct, expected) => {
    expect(computeEffortStrain(sustainedPct, persona)).toBe(expected);
  },
);
