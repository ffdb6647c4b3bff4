import fc from 'fast-check';
import { appendHeartRateSample, type HeartRateSample } from '../effortStrain';
import {
  advanceGuardianSession,
  createGuardianSession,
  type GuardianStep,
} from '../guardianSession';
import { createHours, START_MS } from './strainFixtures';

const PARAMETERS = { seed: 20270110, numRuns: 40 };

/** A walk is a list of phases, each a whole number of minutes with constant inputs. */
const walkArbitrary = fc.record({
  persona: fc.constantFrom(
    'walker',
    'runner',
    'cyclist',
    'senior',
    'pet',
    'stroller',
  ),
  feelsCs: fc.array(fc.option(fc.integer({ min: -45, max: 55 })), {
    minLength: 2,
    maxLength: 2,
  }),
  maxHeartRateBpm: fc.option(fc.integer({ min: 100, max: 220 })),
  phases: fc.array(
    fc.record({
      minutes: fc.integer({ min: 1, max: 15 }),
      exposure: fc.constantFrom('shaded', 'partial', 'exposed', null),
      bpm: fc.integer({ min: 30, max: 240 }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
});
type GeneratedWalk =
  typeof walkArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function replayWalk(
  { persona, feelsCs, maxHeartRateBpm, phases }: GeneratedWalk,
  intervalS: number,
) {
  const hours = createHours(...feelsCs);
  const steps: GuardianStep[] = [];
  let session = createGuardianSession('walk-1', START_MS);
  let heartRateSamples: HeartRateSample[] = [];
  let nowMs = START_MS;
  for (const { minutes, exposure, bpm } of phases) {
    for (let elapsedS = 0; elapsedS < minutes * 60; elapsedS += intervalS) {
      heartRateSamples = appendHeartRateSample(heartRateSamples, {
        timeMs: nowMs,
        bpm,
      });
      const sample = {
        nowMs,
        persona,
        hours,
        heartRateSamples,
        maxHeartRateBpm,
        exposure,
        isReturning: false,
      };
      const step = advanceGuardianSession(session, sample);
      steps.push(step);
      session = step.session;
      nowMs += intervalS * 1000;
    }
  }
  return steps;
}

function listPartsByMinute(walk: GeneratedWalk, intervalS: number) {
  return replayWalk(walk, intervalS)
    .filter(({ session }) => session.updatedAtMs % 60_000 === 0)
    .flatMap(({ strain }) => [
      strain.heat,
      strain.cold,
      strain.effort.status === 'measured' ? strain.effort.strain : 0,
    ]);
}

test('strain stays between 0 and 100', () => {
  fc.assert(
    fc.property(walkArbitrary, walk => {
      const totals = replayWalk(walk, 15).map(({ strain }) => strain.total);
      expect(Math.min(...totals)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...totals)).toBeLessThanOrEqual(100);
    }),
    PARAMETERS,
  );
});

test('strain does not depend on the sampling rate', () => {
  fc.assert(
    fc.property(
      walkArbitrary,
      fc.constantFrom(2, 3, 5, 10, 12),
      (walk, intervalS) => {
        const expected = listPartsByMinute(walk, 15).map(part =>
          expect.closeTo(part, 6),
        );
        expect(listPartsByMinute(walk, intervalS)).toEqual(expected);
      },
    ),
    PARAMETERS,
  );
});

test('each prompt is at least 10 points above the one before, from 70', () => {
  fc.assert(
    fc.property(walkArbitrary, walk => {
      let threshold = 70;
      for (const { strain, shouldAnnouncePrompt } of replayWalk(walk, 15)) {
        expect(shouldAnnouncePrompt).toBe(strain.total >= threshold);
        if (shouldAnnouncePrompt) threshold = strain.total + 10;
      }
    }),
    PARAMETERS,
  );
});
