import { ApiError } from '../../api';
import type { en } from '../../i18n/en';
import { clamp } from '../../lib/clamp';
import { LocationError } from '../../platform';
import { MAX_LOOP_DISTANCE_M, MIN_LOOP_DISTANCE_M } from './loopSteps';
import type { RouteMode } from './plannedRoute';

export type FailureReason = keyof typeof en.routes.failures;
export type Remedy = keyof typeof en.routes.remedies;

export interface PlanningFailure {
  reason: FailureReason;
  /** The next steps to offer, most useful first. */
  remedies: [Remedy] | [Remedy, Remedy];
  nearestDistanceM?: number;
}

function describeLoopLengthFailure(
  nearestDistanceM: number | undefined,
): PlanningFailure {
  return nearestDistanceM
    ? {
        reason: 'loopLength',
        remedies: ['useNearestLength', 'editStart'],
        nearestDistanceM: clamp(
          nearestDistanceM,
          MIN_LOOP_DISTANCE_M,
          MAX_LOOP_DISTANCE_M,
        ),
      }
    : { reason: 'noLoop', remedies: ['editStart'] };
}

/** Turns an error of `generateRoutes` into what happened and what the user can do next. */
export function describePlanningFailure(
  error: unknown,
  mode: RouteMode,
): PlanningFailure {
  if (error instanceof LocationError) {
    return { reason: 'locationUnavailable', remedies: ['retry', 'editStart'] };
  }
  if (!(error instanceof ApiError)) {
    return { reason: 'unexpected', remedies: ['retry'] };
  }
  const isLoop = mode === 'loop';
  const field = error.problem?.field;
  switch (error.code) {
    case 'outside_coverage':
      return field === 'end'
        ? { reason: 'endOutsideCoverage', remedies: ['editEnd'] }
        : { reason: 'startOutsideCoverage', remedies: ['editStart'] };
    case 'distance_too_long':
      return isLoop
        ? { reason: 'loopOutOfRange', remedies: ['editLoop'] }
        : { reason: 'tooFar', remedies: ['editEnd'] };
    case 'endpoints_too_close':
      return { reason: 'tooClose', remedies: ['editEnd'] };
    case 'no_route':
      return isLoop
        ? { reason: 'noLoop', remedies: ['editStart'] }
        : { reason: 'noRoute', remedies: ['editEnd', 'editStart'] };
    case 'no_step_free_route':
      return isLoop
        ? { reason: 'noStepFreeLoop', remedies: ['editStart'] }
        : { reason: 'noStepFreeRoute', remedies: ['editEnd', 'editStart'] };
    case 'loop_length_unavailable':
      return describeLoopLengthFailure(error.problem?.nearestDistanceM);
    case 'rate_limited':
      return { reason: 'rateLimited', remedies: ['retry'] };
    case 'overloaded':
    case 'unavailable':
      return { reason: 'busy', remedies: ['retry'] };
    case 'unreachable':
      return { reason: 'unreachable', remedies: ['retry'] };
    default:
      return field?.startsWith('target')
        ? { reason: 'loopOutOfRange', remedies: ['editLoop'] }
        : { reason: 'unexpected', remedies: ['retry'] };
  }
}
