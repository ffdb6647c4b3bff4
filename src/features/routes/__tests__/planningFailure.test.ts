import { ApiError, type Problem, type ProblemCode } from '../../../api';
import { LocationError } from '../../../platform';
import type { RouteMode } from '../plannedRoute';
import { describePlanningFailure } from '../planningFailure';

function createError(code: ProblemCode, fields: Partial<Problem> = {}) {
  return new ApiError({
    code,
    title: code,
    detail: code,
    status: 422,
    ...fields,
  });
}

test.each<[RouteMode, Error, string, string]>([
  [
    'ab',
    createError('outside_coverage', { field: 'start' }),
    'startOutsideCoverage',
    'editStart',
  ],
  [
    'ab',
    createError('outside_coverage', { field: 'end' }),
    'endOutsideCoverage',
    'editEnd',
  ],
  ['ab', createError('distance_too_long'), 'tooFar', 'editEnd'],
  ['ab', createError('endpoints_too_close'), 'tooClose', 'editEnd'],
  ['ab', createError('no_route'), 'noRoute', 'editEnd'],
  ['ab', createError('no_step_free_route'), 'noStepFreeRoute', 'editEnd'],
  ['ab', createError('rate_limited'), 'rateLimited', 'retry'],
  ['ab', createError('overloaded'), 'busy', 'retry'],
  ['ab', createError('internal_error'), 'unexpected', 'retry'],
  ['ab', new ApiError(), 'unreachable', 'retry'],
  ['ab', new LocationError('timeout'), 'locationUnavailable', 'retry'],
  ['loop', createError('no_route'), 'noLoop', 'editStart'],
  ['loop', createError('no_step_free_route'), 'noStepFreeLoop', 'editStart'],
  ['loop', createError('distance_too_long'), 'loopOutOfRange', 'editLoop'],
  [
    'loop',
    createError('invalid_request', { field: 'targetDurationS' }),
    'loopOutOfRange',
    'editLoop',
  ],
  [
    'loop',
    createError('loop_length_unavailable', { nearestDistanceM: 2100 }),
    'loopLength',
    'useNearestLength',
  ],
  ['loop', createError('loop_length_unavailable'), 'noLoop', 'editStart'],
])(
  'in %s mode, %s is explained as %s and offers %s first',
  (mode, error, reason, remedy) => {
    const failure = describePlanningFailure(error, mode);
    expect([failure.reason, failure.remedies[0]]).toEqual([reason, remedy]);
  },
);

test('a nearest length below the shortest loop is raised to one that can be requested', () => {
  const error = createError('loop_length_unavailable', {
    nearestDistanceM: 440,
  });
  expect(describePlanningFailure(error, 'loop').nearestDistanceM).toBe(500);
});
