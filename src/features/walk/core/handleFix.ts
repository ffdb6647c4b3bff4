import type { LocationFix } from '../../../platform';
import { advanceLeg, detectArrival, detectEarlyReturn } from './arrival';
import { getSegmentAt } from './course';
import { announceDueCues } from './cues';
import { ON_ROUTE_M, updateDeviation } from './deviation';
import { classifyFix } from './fixFilter';
import { resetAnnouncedCues } from './legs';
import { updateMatch } from './matching';
import { createMotion, updateMotion, type Motion } from './motion';
import { countOffRoute, countOnRoute, detachOdometer } from './odometer';
import { getSnappedPosition, isAwayFromLeg } from './progress';
import { createTransition, runSteps } from './transition';
import type { NavigationState, Transition } from './types';

const TRACK_INTERVAL_MS = 5_000;
const REROUTE_RETRY_MS = 20_000;
// The approach tolerance ends once the walker has followed a leg for this distance.
const MIN_FOLLOWED_M = 20;
// A gap in the fixes counts as moving time only as far as this speed explains the distance.
const MIN_GAP_SPEED_MPS = 0.7;
const MAX_FIX_INTERVAL_S = 30;

interface FixContext {
  fix: LocationFix;
  motion: Motion;
  elapsedS: number;
}

function followRoute(
  state: NavigationState,
  { fix, motion, elapsedS }: FixContext,
): Transition {
  const [leg] = state.legs;
  // With nothing counted yet, the first fix places the walker even though no movement is known.
  const isFirstMatch = state.odometer.countedPosition === null;
  const matched = updateMatch(state.match, leg.course, {
    position: fix,
    motion: isFirstMatch ? { ...motion, isMoving: true } : motion,
    elapsedS,
    isContinuous: state.odometer.countedAlongM !== null,
  });
  const isClose = matched.offsetM < ON_ROUTE_M;
  const approachM =
    isClose && matched.furthestM > leg.startM + MIN_FOLLOWED_M
      ? 0
      : state.approachM;
  const deviation = updateDeviation(state.deviation, {
    offsetM: matched.offsetM - approachM,
    accuracyM: fix.accuracyM,
    timestampMs: fix.timestampMs,
  });
  // Far from the route, the nearest point on it says nothing about progress.
  const isFar =
    deviation.farSinceMs !== null ||
    isAwayFromLeg({ ...state, match: matched, deviation, approachM });
  const match = isFar
    ? { ...matched, furthestM: state.match.furthestM }
    : matched;
  const next = { ...state, match, deviation, approachM };

  if (deviation.isOffRoute && !state.deviation.isOffRoute) {
    return createTransition(
      next,
      { type: 'dropCues' },
      { type: 'vibrate', pattern: 'alert' },
    );
  }
  if (!deviation.isOffRoute && state.deviation.isOffRoute) {
    return createTransition(
      {
        ...next,
        announced: resetAnnouncedCues(state.announced),
        reroute: { ...state.reroute, status: 'idle' },
      },
      { type: 'speak', cue: { type: 'backOnRoute' } },
    );
  }
  return createTransition(next);
}

function countDistance(
  state: NavigationState,
  { motion, elapsedS }: FixContext,
): Transition {
  const { legs, match } = state;
  if (!motion.isMoving && state.odometer.countedPosition !== null) {
    return createTransition(state);
  }
  // A walker who starts or resumes far from the route has not walked there from it.
  const isFirstMatchFar =
    state.odometer.countedAlongM === null &&
    state.deviation.farSinceMs !== null;
  const odometer =
    isAwayFromLeg(state) || isFirstMatchFar
      ? countOffRoute(state.odometer, motion.position)
      : countOnRoute(state.odometer, legs[0].course, match.furthestM);
  const addedM = odometer.distanceM - state.odometer.distanceM;
  const movedS =
    elapsedS > MAX_FIX_INTERVAL_S
      ? Math.min(elapsedS, addedM / MIN_GAP_SPEED_MPS)
      : elapsedS;
  const isOnPlanned =
    legs[0].plan.kind === 'planned' && match.offsetM < ON_ROUTE_M;
  return createTransition({
    ...state,
    odometer,
    movingS: state.movingS + (motion.isMoving ? movedS : 0),
    plannedProgress: isOnPlanned
      ? { alongM: match.furthestM, distanceM: odometer.distanceM }
      : state.plannedProgress,
  });
}

function recordTrack(
  state: NavigationState,
  { fix, motion }: FixContext,
): Transition {
  const { timestampMs } = fix;
  const isDue =
    motion.isMoving &&
    timestampMs - state.lastTrackPointAtMs >= TRACK_INTERVAL_MS;
  if (!isDue && state.lastTrackPointAtMs > 0) {
    return createTransition(state);
  }
  const exposure = isAwayFromLeg(state)
    ? null
    : getSegmentAt(state.legs[0].course, state.match.alongM).exposure;
  const position = getSnappedPosition(state) ?? motion.position;
  return createTransition(
    { ...state, lastTrackPointAtMs: timestampMs },
    { type: 'appendTrack', point: { ...position, timestampMs, exposure } },
  );
}

function requestReroute(state: NavigationState, nowMs: number): Transition {
  const { status, requestedAtMs } = state.reroute;
  const isDue =
    status === 'idle' ||
    (status === 'failed' && nowMs - requestedAtMs >= REROUTE_RETRY_MS);
  if (!state.deviation.isOffRoute || !isDue || state.earlyReturn === 'asking') {
    return createTransition(state);
  }
  // A retry keeps the status `failed`, so the screen keeps showing the direction back.
  const reroute = {
    status: status === 'idle' ? 'pending' : status,
    requestedAtMs: nowMs,
  } as const;
  return createTransition({ ...state, reroute }, { type: 'reroute' });
}

export function handleFix(
  state: NavigationState,
  fix: LocationFix,
  nowMs: number,
): Transition {
  const fixStatus = classifyFix(fix, state.lastFix, nowMs);
  if (fixStatus !== 'accepted' && fixStatus !== 'relocated') {
    return createTransition(state);
  }
  const elapsedS =
    (fix.timestampMs - (state.lastFix ?? fix).timestampMs) / 1000;
  const motion =
    state.motion && fixStatus === 'accepted'
      ? updateMotion(state.motion, fix, elapsedS)
      : createMotion(fix);
  const located = {
    ...state,
    lastFix: fix,
    motion,
    lastMovedAtMs: motion.isMoving ? fix.timestampMs : state.lastMovedAtMs,
    odometer:
      fixStatus === 'relocated'
        ? detachOdometer(state.odometer)
        : state.odometer,
  };
  if (state.walkState === 'paused') {
    return createTransition(located);
  }
  const context = { fix, motion, elapsedS };
  return runSteps(located, [
    current => followRoute(current, context),
    current => countDistance(current, context),
    current => recordTrack(current, context),
    current => advanceLeg(current, nowMs),
    current => detectArrival(current, nowMs),
    detectEarlyReturn,
    current => requestReroute(current, nowMs),
    announceDueCues,
  ]);
}
