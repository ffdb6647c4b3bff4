import {
  buildManeuvers,
  describeManeuver,
  describeSide,
  describeStretch,
  insertForks,
  measureRoute,
  summarizeStretch,
} from '..';
import {
  buildRoute,
  type Leg,
  type RouteOptions,
} from '../../../../test/fixtures/routes';

const MAIN = { lengthM: 200, streetName: 'Main Street' };
const MILL = { lengthM: 200, streetName: 'Mill Lane' };

/** The instructions between setting off and arriving. */
function listInstructions(legs: Leg[], options?: RouteOptions): string[] {
  return buildManeuvers(measureRoute(buildRoute(legs, options)))
    .slice(1, -1)
    .map(maneuver => describeManeuver(maneuver));
}

describe('buildManeuvers', () => {
  it('begins with the heading and ends with the arrival', () => {
    const maneuvers = buildManeuvers(
      measureRoute(buildRoute([{ ...MAIN, bearingDeg: 225 }])),
    );
    expect(maneuvers.map(maneuver => describeManeuver(maneuver))).toEqual([
      'Head south-west on Main Street',
      'Arrive at your destination',
    ]);
  });

  it.each([
    [40, 'Bear right onto Mill Lane'],
    [90, 'Turn right onto Mill Lane'],
    [140, 'Turn sharp right onto Mill Lane'],
    [270, 'Turn left onto Mill Lane'],
  ])('words a turn to %d° as "%s"', (bearingDeg, expected) => {
    expect(listInstructions([MAIN, { ...MILL, bearingDeg }])).toEqual([
      expected,
    ]);
  });

  it('says nothing at a corner with no other way', () => {
    expect(
      listInstructions([MAIN, { ...MAIN, bearingDeg: 90 }], {
        junctionIndexes: [],
      }),
    ).toEqual([]);
  });

  it.each<[string, Partial<Leg>, Partial<Leg>]>([
    [
      'a pavement rounds a street corner',
      { wayKind: 'sidewalk' },
      { wayKind: 'sidewalk' },
    ],
    [
      'the way turns within a square',
      { wayKind: 'plaza' },
      { wayKind: 'plaza' },
    ],
    ['the street changes its name', {}, MILL],
  ])('announces a turn with no junction where %s', (_name, before, after) => {
    const legs = [
      { ...MAIN, ...before },
      { ...MAIN, ...after, bearingDeg: 90 },
    ];
    expect(listInstructions(legs, { junctionIndexes: [] })).toEqual([
      expect.stringMatching(/^Turn right/),
    ]);
  });

  it('says nothing at a gentle bend of the same street', () => {
    expect(listInstructions([MAIN, { ...MAIN, bearingDeg: 40 }])).toEqual([]);
  });

  it('says to stay on a street that turns at a junction', () => {
    expect(listInstructions([MAIN, { ...MAIN, bearingDeg: 90 }])).toEqual([
      'Turn right to stay on Main Street',
    ]);
  });

  it('merges an offset under 15 m, so a crossing is not "right, then left"', () => {
    expect(
      listInstructions([
        MAIN,
        { lengthM: 14, bearingDeg: 90, wayKind: 'crossing' },
        MAIN,
      ]),
    ).toEqual([]);
  });

  it('makes one maneuver of a wide crossing', () => {
    const crossing: Leg = {
      lengthM: 30,
      bearingDeg: 90,
      wayKind: 'crossing',
      streetName: 'Ring Road',
    };
    expect(listInstructions([MAIN, crossing, MILL])).toEqual([
      'Cross Ring Road and continue on Mill Lane',
    ]);
  });

  it('says which way to cross the street that the route follows', () => {
    const crossing: Leg = {
      ...MAIN,
      lengthM: 20,
      bearingDeg: 270,
      wayKind: 'crossing',
    };
    expect(listInstructions([MAIN, crossing, MAIN])).toEqual([
      'Cross to the left and continue on Main Street',
    ]);
  });

  it('keeps both turns of a 30 m offset along a street', () => {
    expect(
      listInstructions([MAIN, { ...MILL, lengthM: 30, bearingDeg: 90 }, MAIN]),
    ).toEqual(['Turn right onto Mill Lane', 'Turn left onto Main Street']);
  });

  it('says to turn back at the tip of an out-and-back route, which has no junction', () => {
    expect(
      listInstructions([MAIN, { ...MAIN, bearingDeg: 180 }], {
        junctionIndexes: [],
      }),
    ).toEqual(['Turn back to stay on Main Street']);
  });

  it('asks for a change of side that lasts 100 m', () => {
    expect(
      listInstructions([
        { ...MAIN, streetSide: 'left' },
        { ...MAIN, lengthM: 110, streetSide: 'right' },
      ]),
    ).toEqual(['Cross to the right side of Main Street']);
  });

  it('does not ask for a shorter change of side', () => {
    expect(
      listInstructions([
        { ...MAIN, streetSide: 'left' },
        { ...MAIN, lengthM: 80, streetSide: 'right' },
        { ...MAIN, streetSide: 'left' },
      ]),
    ).toEqual([]);
  });

  it('mentions a new name only for a long street', () => {
    expect(
      listInstructions([MAIN, MILL, { lengthM: 400, streetName: 'Long Road' }]),
    ).toEqual(['Continue onto Long Road']);
  });

  it.each([
    ['park_path', 'Turn right onto the park path'],
    ['steps', 'Turn right and take the steps'],
    ['plaza', 'Turn right across the square'],
  ] as const)('names an unnamed %s by its kind', (wayKind, expected) => {
    expect(
      listInstructions([MAIN, { lengthM: 50, bearingDeg: 90, wayKind }]),
    ).toEqual([expected]);
  });

  it('names the side of the street to walk on', () => {
    const [depart] = buildManeuvers(
      measureRoute(buildRoute([{ ...MAIN, streetSide: 'left' }])),
    );
    expect(describeSide(depart)).toBe('Left side');
  });
});

describe('insertForks', () => {
  const route = measureRoute(buildRoute([MAIN, { ...MILL, bearingDeg: 90 }]));
  const insertFork = (alongM: number) =>
    insertForks(route, buildManeuvers(route), [{ alongM, side: 'left' }]);

  it('says which side to keep to', () => {
    expect(describeManeuver(insertFork(100)[1])).toBe(
      'Keep left at the fork, on Main Street',
    );
  });

  it('ends the previous stretch at the fork', () => {
    expect(insertFork(100)[0].endM).toBe(100);
  });

  it('leaves out a fork that is part of a turn', () => {
    expect(insertFork(190).map(({ type }) => type)).toEqual([
      'depart',
      'turn',
      'arrive',
    ]);
  });
});

describe('summarizeStretch', () => {
  const route = measureRoute(
    buildRoute([{ lengthM: 100, exposure: 'exposed' }, { lengthM: 200 }]),
  );

  it.each([
    [100, '… in sun'],
    [150, '… mostly in sun'],
    [290, '… mostly in shade'],
  ])('describes the first %d m as "%s"', (endM, expected) => {
    const stretch = summarizeStretch(route, { startM: 0, endM });
    expect(stretch && describeStretch(stretch, '…')).toBe(expected);
  });

  it('has nothing to say about a range of no length', () => {
    expect(summarizeStretch(route, { startM: 50, endM: 50 })).toBeNull();
  });
});
