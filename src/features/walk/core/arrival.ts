import { getDistanceM, projectOntoLine } from '../../../lib/geo';
import { getSegmentAt } from './course';
import { enterLegs, getEndPoint, getPosition, getStartPoint } from './legs';
import { countOnRoute } from './odometer';
import { getRemaining } from './progress';
import { createTransition, runSteps } from './transition';
import type { EndReason, NavigationState, Transition } from './types';

export const ARRIVAL_RADIUS_M = 25;
// With the radius alone, a loop would finish as it starts.
const MIN_ARRIVAL_PROGRESS = 0.9;
const STOP_RADIUS_M = 15;
// A walker this near the end of a leg has reached it, despite a sideways error of the fix.
const LEG_END_M = 3;
// Near its end, a rejoin leg gives way as soon as the planned route matches better.
const REJOIN_HANDOVER_M = 40;
// Entering a shop or crossing a lawn to a bench is not a departure from the route.
const STOP_APPROACH_M = 40;
// The early-return question is asked again only after the walker has been this far away.
const AWAY_FROM_START_M = 100;

export function endWalk(
  state: NavigationState,
  reason: EndReason,
  atMs: number,
): NavigationState {
  const walkState = reason === 'abandoned' ? 'abandoned' : 'completed';
  return { ...state, walkState, ending: { reason, atMs } };
}

export function arrive(state: NavigationState, nowMs: number): Transition {
  return createTransition(
    endWalk(state, 'arrived', nowMs),
    { type: 'dropCues' },
    { type: 'speak', cue: { type: 'arrived' } },
    { type: 'vibrate', pattern: 'success' },
  );
}

function getLegRemainingM({ legs, match }: NavigationState): number {
  return legs[0].course.line.lengthM - match.furthestM;
}

function isNearLegEnd(state: NavigationState, radiusM: number): boolean {
  const isAtEnd =
    getLegRemainingM(state) <= LEG_END_M &&
    state.match.offsetM <= ARRIVAL_RADIUS_M;
  return (
    isAtEnd ||
    getDistanceM(getPosition(state), getEndPoint(state.legs[0].course)) <=
      radiusM
  );
}

function hasRejoined(state: NavigationState): boolean {
  const remainingM = getLegRemainingM(state);
  if (remainingM > REJOIN_HANDOVER_M || state.deviation.isOffRoute) {
    return false;
  }
  const { course, startM } = state.legs[1];
  const ahead = projectOntoLine(
    course.line,
    getPosition(state),
    startM,
    startM + REJOIN_HANDOVER_M,
  );
  return (
    remainingM <= LEG_END_M || ahead.offsetM < state.match.offsetM - LEG_END_M
  );
}

/** Moves on to the next leg at a stop, or where a detour meets the planned route. */
export function advanceLeg(state: NavigationState, nowMs: number): Transition {
  const [{ plan }, ...laterLegs] = state.legs;
  if (plan.kind === 'rejoin' && hasRejoined(state)) {
    const next = enterLegs(state, laterLegs);
    return createTransition({
      ...next,
      announced: { ...next.announced, hasDeparted: true },
    });
  }
  // The distance along the leg rules out a stop that is near but beyond a wall or a railway.
  const isAtStop =
    plan.kind === 'stop' &&
    getLegRemainingM(state) <= STOP_APPROACH_M &&
    isNearLegEnd(state, STOP_RADIUS_M);
  const stop = isAtStop && state.stops.find(({ id }) => id === plan.stopId);
  if (!stop) {
    return createTransition(state);
  }
  const stops = state.stops.map(other =>
    other === stop ? { ...stop, reachedAtMs: nowMs } : other,
  );
  if (laterLegs.length === 0) {
    return arrive({ ...state, stops }, nowMs);
  }
  const next = enterLegs(state, laterLegs);
  return createTransition(
    { ...next, stops, approachM: next.approachM + STOP_APPROACH_M },
    { type: 'speak', cue: { type: 'stopReached', name: stop.name } },
    { type: 'vibrate', pattern: 'success' },
  );
}

/** Arrival is declared a few steps early. Counting those steps closes a loop's track and total. */
function completeLeg(state: NavigationState, nowMs: number): Transition {
  const [{ course }] = state.legs;
  const { lengthM } = course.line;
  if (
    getRemaining(state).distanceM > 2 * ARRIVAL_RADIUS_M ||
    state.odometer.countedAlongM === null
  ) {
    return createTransition(state);
  }
  const { exposure } = getSegmentAt(course, lengthM);
  return createTransition(
    { ...state, odometer: countOnRoute(state.odometer, course, lengthM) },
    {
      type: 'appendTrack',
      point: { ...getEndPoint(course), timestampMs: nowMs, exposure },
    },
  );
}

export function detectArrival(
  state: NavigationState,
  nowMs: number,
): Transition {
  const { legs } = state;
  const { course } = legs[legs.length - 1];
  const maxRemainingM = Math.max(
    ARRIVAL_RADIUS_M,
    (1 - MIN_ARRIVAL_PROGRESS) * course.line.lengthM,
  );
  const isNearEnd =
    legs.length === 1
      ? isNearLegEnd(state, ARRIVAL_RADIUS_M)
      : getDistanceM(getPosition(state), getEndPoint(course)) <=
        ARRIVAL_RADIUS_M;
  const hasPendingStop = legs[0].plan.kind === 'stop';
  if (
    hasPendingStop ||
    !isNearEnd ||
    getRemaining(state).distanceM > maxRemainingM
  ) {
    return createTransition(state);
  }
  return runSteps(state, [
    current => completeLeg(current, nowMs),
    current => arrive(current, nowMs),
  ]);
}

/** Asks whether to finish when the walker comes back to the start other than along the planned route. */
export function detectEarlyReturn(state: NavigationState): Transition {
  const distanceM = getDistanceM(
    getPosition(state),
    getStartPoint(state.planned),
  );
  if (distanceM >= AWAY_FROM_START_M) {
    // A walker who has not yet been on the route is approaching the start, not returning to it.
    const hasLeftStart =
      state.plannedProgress.alongM > 0 || state.earlyReturn !== 'near_start';
    return createTransition(
      hasLeftStart ? { ...state, earlyReturn: 'away' } : state,
    );
  }
  if (distanceM > ARRIVAL_RADIUS_M || state.earlyReturn !== 'away') {
    return createTransition(state);
  }
  const { kind } = state.legs[0].plan;
  const isFollowingPlan =
    kind !== 'rejoin' && state.deviation.farSinceMs === null;
  if (isFollowingPlan) {
    return createTransition({ ...state, earlyReturn: 'near_start' });
  }
  return createTransition(
    { ...state, earlyReturn: 'asking' },
    { type: 'speak', cue: { type: 'earlyReturn' } },
    { type: 'vibrate', pattern: 'alert' },
  );
}
