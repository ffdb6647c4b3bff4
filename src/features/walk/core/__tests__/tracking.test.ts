import fc from 'fast-check';
import { getGridPoint } from '../../../../../test/fixtures/corridor';
import {
  listRestingFixes,
  listWalkingFixes,
  type UntimedFix,
} from '../../../../../test/fixtures/fixes';
import { startNavigation } from '../../../../../test/fixtures/navigation';
import { buildRoute } from '../../../../../test/fixtures/routes';
import { movePoint } from '../../../../lib/geo';
import { NO_DEVIATION, updateDeviation } from '../deviation';
import { classifyFix } from '../fixFilter';
import { getShadePct } from '../odometer';

const SPEED_MPS = 1.25;
const ROUTE = buildRoute([{ lengthM: 1000 }]);

/** Adds an error that wanders within `amplitudeM` on each axis, and removes the speed and heading. */
function addDrift(
  fixes: UntimedFix[],
  amplitudeM: number,
  phase = 0,
): UntimedFix[] {
  return fixes.map((fix, second) => {
    const east = movePoint(fix, 90, amplitudeM * Math.sin(second / 7 + phase));
    const position = movePoint(
      east,
      0,
      amplitudeM * Math.sin(second / 17 + 2 * phase),
    );
    return { ...position, accuracyM: 10, headingDeg: null, speedMps: null };
  });
}

describe('classifyFix', () => {
  const lastFix = {
    ...getGridPoint(0, 0),
    timestampMs: 100_000,
    accuracyM: 5,
    headingDeg: null,
    speedMps: null,
  };

  it.each([
    [
      'a step',
      { ...getGridPoint(0, 2), timestampMs: 101_000 },
      101_000,
      'accepted',
    ],
    ['a repeated timestamp', {}, 101_000, 'stale'],
    ['a fix from 20 s ago', { timestampMs: 101_000 }, 121_000, 'stale'],
    [
      'an accuracy of 100 m',
      { timestampMs: 101_000, accuracyM: 100 },
      101_000,
      'inaccurate',
    ],
    [
      'a missing latitude',
      { timestampMs: 101_000, lat: NaN },
      101_000,
      'inaccurate',
    ],
    [
      '200 m in a second',
      { ...getGridPoint(0, 200), timestampMs: 101_000 },
      101_000,
      'too_fast',
    ],
    [
      '2 km, still after 20 s',
      { ...getGridPoint(0, 2000), timestampMs: 120_000 },
      120_000,
      'relocated',
    ],
  ])('judges %s', (_name, changes, nowMs, expected) => {
    expect(classifyFix({ ...lastFix, ...changes }, lastFix, nowMs)).toBe(
      expected,
    );
  });
});

describe('updateDeviation', () => {
  function holdOffset(
    offsetM: number,
    durationS: number,
    accuracyM = 5,
    initial = NO_DEVIATION,
  ) {
    return Array.from(
      { length: durationS + 1 },
      (_, second) => second * 1000,
    ).reduce(
      (deviation, timestampMs) =>
        updateDeviation(deviation, { offsetM, accuracyM, timestampMs }),
      initial,
    );
  }

  it.each([
    [34, 300, false],
    [36, 29, false],
    [36, 30, true],
    [51, 7, false],
    [51, 8, true],
  ])('at %d m for %d s, off route is %s', (offsetM, durationS, expected) => {
    expect(holdOffset(offsetM, durationS).isOffRoute).toBe(expected);
  });

  it('tolerates an offset within 1.5 times the accuracy', () => {
    expect(holdOffset(59, 60, 40).isOffRoute).toBe(false);
  });

  it.each([
    [21, true],
    [19, false],
  ])('after coming back to %d m, off route is %s', (offsetM, expected) => {
    expect(holdOffset(offsetM, 1, 5, holdOffset(60, 10)).isOffRoute).toBe(
      expected,
    );
  });
});

describe('progress', () => {
  const outAndBack = [0, 180].map(bearingDeg => ({ lengthM: 400, bearingDeg }));
  const figureOfEight = [0, 90, 180, 270, 270, 180, 90, 0, 0].map(
    bearingDeg => ({ lengthM: 150, bearingDeg }),
  );

  it.each([
    ['an out-and-back route', outAndBack],
    ['a figure of eight', figureOfEight],
  ])('never skips ahead on %s', (_name, legs) => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 10 }),
        fc.double({ min: 0, max: 6, noNaN: true }),
        (amplitudeM, phase) => {
          const navigation = startNavigation(buildRoute(legs));
          const fixes = addDrift(
            listWalkingFixes(navigation.state.planned.line.points),
            amplitudeM,
            phase,
          );
          const leadsM = fixes.map((fix, second) => {
            navigation.emitFixes([fix]);
            return navigation.state.match.furthestM - second * SPEED_MPS;
          });
          expect(Math.max(...leadsM)).toBeLessThan(35);
          expect(navigation.state.ending?.reason).toBe('arrived');
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });

  it('does not ask to finish when a figure of eight passes its start', () => {
    const navigation = startNavigation(buildRoute(figureOfEight));
    navigation.walkPlanned(0, 700);
    expect(navigation.listCues()).not.toContainEqual({ type: 'earlyReturn' });
  });

  it('does not skip a hairpin when one fix lands on its far side', () => {
    const navigation = startNavigation(
      buildRoute([
        { lengthM: 200 },
        { lengthM: 45, bearingDeg: 90 },
        { lengthM: 200, bearingDeg: 180 },
      ]),
    );
    navigation.walkPlanned(0, 175);
    const [outlier] = listRestingFixes(getGridPoint(45, 175), 1);
    navigation.emitFixes([{ ...outlier, accuracyM: 25, speedMps: null }]);
    expect(navigation.state.match.furthestM).toBeLessThan(225);
  });

  it('stays on the route after a burst of fixes on the far side of a hairpin', () => {
    const navigation = startNavigation(
      buildRoute([
        { lengthM: 200 },
        { lengthM: 52, bearingDeg: 90 },
        { lengthM: 200, bearingDeg: 180 },
      ]),
    );
    navigation.walkPlanned(0, 170);
    navigation.walkPlanned(210, 290, 10);
    navigation.walkPlanned(175, 300);
    expect(navigation.effects).not.toContainEqual({ type: 'reroute' });
  });

  it('catches up after 5 minutes without a fix', () => {
    const navigation = startNavigation(ROUTE);
    navigation.walkPlanned(0, 100);
    navigation.nowMs += 300_000;
    navigation.walkPlanned(500, 520);
    expect(navigation.state.odometer.distanceM).toBeCloseTo(520, 0);
  });
});

describe('distance', () => {
  it('is progress along the route, not the sum of noisy fixes', () => {
    const navigation = startNavigation(ROUTE);
    navigation.emitFixes(
      addDrift(listWalkingFixes(navigation.state.planned.line.points), 10),
    );
    expect(navigation.state.odometer.distanceM).toBeCloseTo(1000, -1);
  });

  it.each([
    ['without a speed', null],
    ['with a speed of 0', 0],
  ])('grows by under 10 m in ten stationary minutes %s', (_name, speedMps) => {
    const navigation = startNavigation(ROUTE);
    navigation.walkPlanned(0, 300);
    const fixes = addDrift(listRestingFixes(getGridPoint(0, 300), 600), 7);
    navigation.emitFixes(fixes.map(fix => ({ ...fix, speedMps })));
    expect(navigation.state.odometer.distanceM).toBeLessThan(310);
  });

  it('includes the way walked off the route', () => {
    const navigation = startNavigation(ROUTE);
    navigation.emitFixes(
      listWalkingFixes([
        getGridPoint(0, 0),
        getGridPoint(0, 200),
        getGridPoint(400, 200),
      ]),
    );
    expect(navigation.state.odometer.distanceM).toBeCloseTo(590, -2);
  });

  it('leaves out the way walked during a pause', () => {
    const navigation = startNavigation(ROUTE);
    navigation.walkPlanned(0, 100);
    navigation.dispatch({ type: 'pause' });
    navigation.walkPlanned(100, 400);
    navigation.dispatch({ type: 'resume' });
    navigation.walkPlanned(400, 500);
    expect(navigation.state.odometer.distanceM).toBeCloseTo(200, 0);
  });

  it('starts from where the walker is, however far that is from the route', () => {
    const navigation = startNavigation(ROUTE);
    navigation.emitFixes(
      listWalkingFixes([getGridPoint(2000, 0), getGridPoint(1900, 0)]),
    );
    expect(navigation.state.odometer.distanceM).toBeCloseTo(95, -1.5);
  });

  it('leaves out a jump that nobody could have walked', () => {
    const navigation = startNavigation(ROUTE);
    navigation.emitFixes(listRestingFixes(getGridPoint(5000, 0), 30));
    navigation.walkPlanned(0, 200);
    expect(navigation.state.odometer.distanceM).toBeLessThan(200);
  });
});

it('leaves a rest out of the moving time', () => {
  const navigation = startNavigation(ROUTE);
  navigation.walkPlanned(0, 250);
  navigation.emitFixes(listRestingFixes(getGridPoint(0, 250), 600));
  expect(navigation.state.movingS).toBeCloseTo(200, -1);
});

it('weights the shade by the distance walked', () => {
  const navigation = startNavigation(
    buildRoute([
      { lengthM: 300, shadePct: 100 },
      { lengthM: 700, shadePct: 0 },
    ]),
  );
  navigation.walkPlanned(0, 400);
  expect(getShadePct(navigation.state.odometer)).toBeCloseTo(75, 0);
});
