import fc from 'fast-check';
import { getGridPoint } from '../../../../../test/fixtures/corridor';
import {
  listRestingFixes,
  listWalkingFixes,
} from '../../../../../test/fixtures/fixes';
import {
  startNavigation,
  type TestNavigation,
} from '../../../../../test/fixtures/navigation';
import { buildRoute } from '../../../../../test/fixtures/routes';
import { buildCourse } from '../course';
import { createNavigationState, reduceNavigation } from '../navigation';
import { getActiveDurationS } from '../progress';
import type { NavigationInput, WalkState } from '../types';

const HOUR_MS = 3_600_000;
const ROUTE = buildRoute([{ lengthM: 1000 }]);
const LOOP = buildRoute(
  [0, 90, 180, 270].map(bearingDeg => ({ lengthM: 200, bearingDeg })),
);
const RETURN: NavigationInput = {
  type: 'itinerary',
  itinerary: {
    legs: [
      {
        kind: 'return',
        route: buildRoute([{ lengthM: 300, bearingDeg: 180 }], {
          start: getGridPoint(0, 300),
        }),
      },
    ],
    stops: [],
    returnTarget: 'start',
  },
};
const PAUSE: NavigationInput = { type: 'pause' };
const RESUME: NavigationInput = { type: 'resume' };
const END: NavigationInput = { type: 'end' };

function startWith(inputs: NavigationInput[]): TestNavigation {
  const navigation = startNavigation(ROUTE);
  navigation.walkPlanned(0, 300);
  inputs.forEach(navigation.dispatch);
  return navigation;
}

describe('transitions', () => {
  it('ignores everything but Start while planned', () => {
    const state = createNavigationState(buildCourse(ROUTE));
    expect(
      reduceNavigation(state, { type: 'end', nowMs: 0 }).state.walkState,
    ).toBe('planned');
  });

  it.each<[string, NavigationInput[], WalkState]>([
    ['Start', [], 'active'],
    ['Pause', [PAUSE], 'paused'],
    ['Pause and Resume', [PAUSE, RESUME], 'active'],
    ['End', [END], 'completed'],
    ['End while paused', [PAUSE, END], 'completed'],
    ['a return', [RETURN], 'returning'],
    ['a return while paused', [PAUSE, RETURN], 'returning'],
    ['Pause while returning', [RETURN, PAUSE], 'paused'],
    ['Pause and Resume while returning', [RETURN, PAUSE, RESUME], 'returning'],
    ['End while returning', [RETURN, END], 'completed'],
    ['Resume after End', [PAUSE, END, RESUME], 'completed'],
  ])('after %s', (_name, inputs, expected) => {
    expect(startWith(inputs).state.walkState).toBe(expected);
  });

  it('leaves pauses out of the duration', () => {
    const navigation = startWith([PAUSE]);
    navigation.nowMs += 600_000;
    navigation.dispatch(RESUME);
    expect(getActiveDurationS(navigation.state, navigation.nowMs)).toBe(241);
  });
});

describe('abandonment', () => {
  it.each([
    ['active', []],
    ['paused', [PAUSE]],
    ['returning', [RETURN]],
  ])(
    'abandons a walk that is %s after 2 hours without movement',
    (_name, inputs) => {
      const navigation = startWith(inputs);
      const stoppedAtMs = navigation.nowMs;
      navigation.nowMs += 2 * HOUR_MS;
      navigation.dispatch({ type: 'tick' });
      expect(navigation.state).toMatchObject({
        walkState: 'abandoned',
        ending: { atMs: stoppedAtMs },
      });
    },
  );

  it('keeps a walk that has rested for just under 2 hours', () => {
    const navigation = startWith([]);
    navigation.nowMs += 2 * HOUR_MS - 1000;
    navigation.dispatch({ type: 'tick' });
    expect(navigation.state.walkState).toBe('active');
  });

  it('does not take fixes from a resting phone for movement', () => {
    const navigation = startWith([]);
    navigation.emitFixes(listRestingFixes(getGridPoint(0, 300), 7300));
    expect(navigation.state.walkState).toBe('abandoned');
  });
});

describe('arrival', () => {
  it('has not arrived 30 m from the end', () => {
    const navigation = startNavigation(ROUTE);
    navigation.walkPlanned(0, 970);
    expect(navigation.state.ending).toBeNull();
  });

  it('arrives within 25 m of the end and counts the whole route', () => {
    const navigation = startNavigation(ROUTE);
    navigation.walkPlanned(0, 978);
    expect(navigation.state.ending?.reason).toBe('arrived');
    expect(navigation.state.odometer.distanceM).toBeCloseTo(1000, 0);
  });

  it('does not arrive at the start of a loop', () => {
    const navigation = startNavigation(LOOP);
    navigation.emitFixes(listRestingFixes(getGridPoint(5, 0), 120));
    navigation.walkPlanned(0, 100);
    expect(navigation.state.walkState).toBe('active');
  });

  it('arrives at the end of a loop', () => {
    const navigation = startNavigation(LOOP);
    navigation.walkPlanned(0, 800);
    expect(navigation.state.walkState).toBe('completed');
  });

  it('completes a return at the start', () => {
    const navigation = startWith([RETURN]);
    navigation.emitFixes(
      listWalkingFixes([getGridPoint(0, 300), getGridPoint(0, 20)]),
    );
    expect(navigation.state.ending?.reason).toBe('arrived');
  });

  describe('after an early return to the start', () => {
    function returnEarly(): TestNavigation {
      const navigation = startNavigation(LOOP);
      navigation.walkPlanned(0, 180);
      navigation.emitFixes(
        listWalkingFixes([getGridPoint(0, 180), getGridPoint(0, 0)]),
      );
      return navigation;
    }

    it('asks whether to finish', () => {
      expect(returnEarly().state).toMatchObject({
        walkState: 'active',
        earlyReturn: 'asking',
      });
    });

    it('does not ask again after a dismissal', () => {
      const navigation = returnEarly();
      navigation.dispatch({ type: 'dismissEarlyReturn' });
      navigation.emitFixes(listRestingFixes(getGridPoint(0, 0), 60));
      expect(
        navigation.listCues().filter(cue => cue.type === 'earlyReturn'),
      ).toHaveLength(1);
    });
  });
});

it('keeps its invariants under any sequence of events', () => {
  const offset = fc.integer({ min: -300, max: 1200 });
  const step = fc.oneof(
    fc.constantFrom<NavigationInput>(
      PAUSE,
      RESUME,
      RETURN,
      { type: 'tick' },
      { type: 'rerouteFailed' },
    ),
    fc.record({
      eastM: offset,
      northM: offset,
      accuracyM: fc.integer({ min: 1, max: 100 }),
    }),
  );
  const timedSteps = fc.array(
    fc.tuple(fc.integer({ min: 0, max: 600_000 }), step),
    { minLength: 20, maxLength: 60 },
  );
  fc.assert(
    fc.property(timedSteps, steps => {
      const navigation = startNavigation(LOOP);
      for (const [delayMs, input] of steps) {
        const before = navigation.state;
        navigation.nowMs += delayMs;
        if ('type' in input) {
          navigation.dispatch(input);
        } else {
          const position = getGridPoint(input.eastM, input.northM);
          navigation.emitFixes([
            {
              ...position,
              accuracyM: input.accuracyM,
              headingDeg: null,
              speedMps: null,
            },
          ]);
        }
        const { odometer, match, legs, ending } = navigation.state;
        expect(odometer.distanceM).toBeGreaterThanOrEqual(
          before.odometer.distanceM,
        );
        expect(match.furthestM).toBeLessThanOrEqual(
          legs[0].course.line.lengthM,
        );
        expect(ending).toBe(before.ending ?? ending);
      }
    }),
    { seed: 1 },
  );
});
