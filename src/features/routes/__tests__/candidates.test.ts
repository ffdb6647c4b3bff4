import {
  buildRoute,
  buildRoutePlan,
  DEPARTURE_AT,
  ROUTE_START,
} from '../../../../test/fixtures/routes';
import type { Persona, RouteRequest } from '../../../api';
import { canChooseFlaggedShortest, createRouteChoices } from '../candidates';

const REQUEST: RouteRequest = {
  mode: 'ab',
  start: ROUTE_START,
  persona: 'stroller',
  departureAt: DEPARTURE_AT,
};
const STEEP_ROUTE = buildRoute([
  { lengthM: 500, gradePct: 9, isOverGradeCap: true },
]);

function createChoices(gentleLengthM: number, persona: Persona = 'stroller') {
  const plan = buildRoutePlan({
    routes: [buildRoute([{ lengthM: gentleLengthM }])],
    shortestRoute: STEEP_ROUTE,
  });
  return createRouteChoices({ ...REQUEST, persona }, plan, null);
}

test.each([
  [1000, false],
  [1001, true],
])(
  'beside a %i m gentle route, choosing the 500 m steep one is allowed: %s',
  (lengthM, expected) => {
    expect(canChooseFlaggedShortest(createChoices(lengthM))).toBe(expected);
  },
);

test('a Walker is offered no flagged shortest route', () => {
  expect(createChoices(2000, 'walker').flaggedShortest).toBeNull();
});

test('an A-to-B route is named after its destination', () => {
  expect(
    createRouteChoices(REQUEST, buildRoutePlan(), 'River Museum').candidates[0]
      .name,
  ).toBe('To River Museum');
});

test('a loop is named after its longest street', () => {
  expect(
    createRouteChoices(
      { ...REQUEST, mode: 'loop' },
      buildRoutePlan(),
      'River Museum',
    ).candidates[0].name,
  ).toBe('Main Street loop');
});
