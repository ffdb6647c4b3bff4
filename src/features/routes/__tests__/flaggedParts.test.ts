import {
  buildPlannedRoute,
  buildRoute,
  type Leg,
} from '../../../../test/fixtures/routes';
import {
  describeFlaggedPart,
  listFlaggedParts,
  summarizeFlaggedParts,
} from '../flaggedParts';
import type { PlannedRoute } from '../plannedRoute';

const FLAT: Leg = { lengthM: 200 };
const STEPS: Leg = { lengthM: 20, hasSteps: true, wayKind: 'steps' };
const createSlope = (lengthM: number, gradePct: number): Leg => ({
  lengthM,
  gradePct,
  isOverGradeCap: true,
  streetName: 'Castle Hill',
});

function buildPlanned(
  legs: Leg[],
  overrides: Partial<PlannedRoute> = {},
  benchesAtM: number[] = [],
) {
  return buildPlannedRoute({
    persona: 'senior',
    gradeCapPct: 5,
    route: buildRoute(legs, { benchesAtM }),
    ...overrides,
  });
}

const describeFirst = (planned: PlannedRoute) =>
  describeFlaggedPart(listFlaggedParts(planned)[0], planned, 'metric');
const summarize = (planned: PlannedRoute, isUnavoidable: boolean) =>
  summarizeFlaggedParts(
    listFlaggedParts(planned),
    planned,
    isUnavoidable,
    'metric',
  );

test('neighbouring steep segments form one part with the steepest grade', () => {
  expect(
    listFlaggedParts(
      buildPlanned([FLAT, createSlope(40, 6), createSlope(20, 9)]),
    ),
  ).toEqual([
    {
      kind: 'uphill',
      startM: 200,
      endM: 260,
      gradePct: 9,
      streetName: 'Castle Hill',
    },
  ]);
});

test('a climb, a descent and steps are separate parts', () => {
  const parts = listFlaggedParts(
    buildPlanned([createSlope(40, 6), createSlope(40, -7), STEPS]),
  );
  expect(parts.map(part => part.kind)).toEqual(['uphill', 'downhill', 'steps']);
});

test('steps are not flagged for a Walker', () => {
  expect(
    listFlaggedParts(buildPlanned([FLAT, STEPS], { persona: 'walker' })),
  ).toEqual([]);
});

test('a part is explained with its length, grade, position and nearest seat', () => {
  expect(
    describeFirst(buildPlanned([FLAT, createSlope(60, 8), FLAT], {}, [280])),
  ).toEqual({
    title: '60 m uphill, up to 8%',
    message:
      'On Castle Hill, 200 m from the start. There’s a seat just after it.',
  });
});

test('a grade just over the cap never reads as the cap', () => {
  expect(describeFirst(buildPlanned([createSlope(60, -5.2)])).title).toBe(
    '60 m downhill, up to 6%',
  );
});

test('steps on a Stroller route are described with their ramp', () => {
  expect(
    describeFirst(buildPlanned([STEPS], { persona: 'stroller' })).title,
  ).toBe('20 m of steps with a ramp');
});

test('the summary adds up the slopes and mentions the steps', () => {
  expect(
    summarize(
      buildPlanned([createSlope(40, 6), STEPS, createSlope(30, 7)]),
      true,
    ).title,
  ).toBe('70 m is steeper than 5%, and there are steps');
});

test.each([
  [true, 'There is no gentler way. Look for the red marks on the map.'],
  [false, 'Look for the red marks on the map.'],
])('with isUnavoidable %s the summary reads %j', (isUnavoidable, expected) => {
  expect(
    summarize(buildPlanned([createSlope(40, 6)]), isUnavoidable).message,
  ).toBe(expected);
});
