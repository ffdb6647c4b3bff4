import { getGridPoint } from '../../../../../test/fixtures/corridor';
import {
  listRestingFixes,
  listWalkingFixes,
} from '../../../../../test/fixtures/fixes';
import {
  startNavigation,
  type TestNavigation,
} from '../../../../../test/fixtures/navigation';
import {
  buildRoute,
  buildWeatherHour,
  type Leg,
} from '../../../../../test/fixtures/routes';
import { formatCue, type Conditions } from '../cueText';

const MAIN: Leg = { lengthM: 300, streetName: 'Main Street' };
const MILL: Leg = {
  lengthM: 300,
  streetName: 'Mill Lane',
  bearingDeg: 90,
  exposure: 'exposed',
};
const SUMMER: Conditions = {
  units: 'metric',
  persona: 'walker',
  weighting: 'summer',
  weather: buildWeatherHour({ uv: 8, windKph: 25 }),
  isSunDown: false,
};

function listTexts(
  navigation: TestNavigation,
  changes: Partial<Conditions> = {},
): string[] {
  return navigation
    .listCues()
    .map(cue => formatCue(cue, { ...SUMMER, ...changes }));
}

function walkRoute(legs: Leg[], changes?: Partial<Conditions>): string[] {
  const navigation = startNavigation(buildRoute(legs));
  navigation.walkPlanned(0, Infinity);
  return listTexts(navigation, changes);
}

it('speaks each cue of a walk once, with a comfort reminder at the turn', () => {
  expect(walkRoute([MAIN, MILL])).toEqual([
    'Head north on Main Street. Next 300 metres in shade.',
    'In 60 metres, turn right onto Mill Lane.',
    'Turn right onto Mill Lane. Next 300 metres in sun, UV 8.',
    'In 60 metres, arrive at your destination.',
    'You’ve arrived. Walk complete.',
  ]);
});

it.each<[string, Partial<Conditions>, string]>([
  [
    'in imperial units',
    { units: 'imperial' },
    'Turn right onto Mill Lane. Next 980 feet in sun, UV 8.',
  ],
  [
    'in winter',
    { weighting: 'winter' },
    'Turn right onto Mill Lane. Next 300 metres in sun, open to the wind.',
  ],
  [
    'without a forecast',
    { weather: null },
    'Turn right onto Mill Lane. Next 300 metres in sun.',
  ],
  [
    'after dark',
    { isSunDown: true, weather: null },
    'Turn right onto Mill Lane.',
  ],
])('words the reminder %s', (_name, changes, expected) => {
  expect(walkRoute([MAIN, MILL], changes)[2]).toBe(expected);
});

it('gives a cyclist notice from further away', () => {
  const legs = [MAIN, MILL].map(leg => ({
    ...leg,
    lengthM: 800,
    durationS: 180,
  }));
  expect(walkRoute(legs)[1]).toBe('In 200 metres, turn right onto Mill Lane.');
});

it('names the side of the street', () => {
  expect(walkRoute([MAIN, { ...MILL, streetSide: 'left' }])[2]).toMatch(
    /^Turn right onto Mill Lane, on the left side\./,
  );
});

it('announces a turn that follows at once together with the first', () => {
  expect(walkRoute([MAIN, { ...MILL, lengthM: 18 }, MAIN])[2]).toBe(
    'Turn right onto Mill Lane, then turn left onto Main Street.',
  );
});

it('vibrates at a turn', () => {
  const navigation = startNavigation(buildRoute([MAIN, MILL]));
  navigation.walkPlanned(0, 400);
  expect(
    navigation.effects.filter(effect => effect.type === 'vibrate'),
  ).toEqual([{ type: 'vibrate', pattern: 'turn' }]);
});

it.each<[Partial<Leg>, Partial<Conditions>, string]>([
  [
    { isOverGradeCap: true, gradePct: 9 },
    {},
    'Take care. Steep 9% climb in 50 metres.',
  ],
  [
    { isOverGradeCap: true, gradePct: -7 },
    {},
    'Take care. Steep 7% descent in 50 metres.',
  ],
  [{ hasSteps: true }, { persona: 'senior' }, 'Take care. Steps in 50 metres.'],
  [
    { hasSteps: true },
    { persona: 'stroller' },
    'Take care. Steps with a ramp in 50 metres.',
  ],
])('warns once before %j', (flags, changes, expected) => {
  const flagged = { ...MAIN, lengthM: 40, ...flags };
  const texts = walkRoute([MAIN, flagged, flagged, MAIN], changes);
  expect(texts.filter(text => text.startsWith('Take care'))).toEqual([
    expected,
  ]);
});

describe('off the route', () => {
  function passTurnAtDistance(): TestNavigation {
    const navigation = startNavigation(buildRoute([MAIN, MILL]));
    navigation.emitFixes(
      listWalkingFixes([
        getGridPoint(0, 0),
        getGridPoint(0, 100),
        getGridPoint(-80, 100),
        getGridPoint(-80, 300),
      ]),
    );
    return navigation;
  }

  it('speaks no turns', () => {
    expect(listTexts(passTurnAtDistance())).toEqual([
      'Head north on Main Street. Next 300 metres in shade.',
    ]);
  });

  it('gives the direction and distance back once when rerouting fails', () => {
    const navigation = passTurnAtDistance();
    navigation.dispatch({ type: 'rerouteFailed' });
    navigation.emitFixes(listRestingFixes(getGridPoint(-80, 300), 30));
    navigation.dispatch({ type: 'rerouteFailed' });
    expect(listTexts(navigation).slice(1)).toEqual([
      'You’re off the route. It’s 80 metres to the east.',
    ]);
  });

  it('tries a failed reroute again every 20 s', () => {
    const navigation = passTurnAtDistance();
    navigation.dispatch({ type: 'rerouteFailed' });
    navigation.effects = [];
    navigation.emitFixes(listRestingFixes(getGridPoint(-80, 300), 50));
    expect(
      navigation.effects.filter(effect => effect.type === 'reroute'),
    ).toHaveLength(3);
  });

  it('says when the walker is back', () => {
    const navigation = passTurnAtDistance();
    navigation.emitFixes(
      listWalkingFixes([getGridPoint(-80, 300), getGridPoint(-15, 300)]),
    );
    expect(listTexts(navigation)).toContain('You’re back on the route.');
  });
});
