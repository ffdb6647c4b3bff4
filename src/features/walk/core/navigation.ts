import { arrive, endWalk } from './arrival';
import { addForks, type Course } from './course';
import { announceDueCues, getCurrentCue } from './cues';
import { NO_DEVIATION } from './deviation';
import { handleFix } from './handleFix';
import {
  NOTHING_ANNOUNCED,
  buildLeg,
  enterLegs,
  resetAnnouncedCues,
} from './legs';
import { createMatch } from './matching';
import { ZERO_ODOMETER, detachOdometer } from './odometer';
import { isAwayFromLeg } from './progress';
import { createTransition, runSteps } from './transition';
import type {
  Itinerary,
  NavigationEvent,
  NavigationState,
  Transition,
} from './types';

const ABANDON_AFTER_MS = 2 * 60 * 60 * 1000;

export function createNavigationState(planned: Course): NavigationState {
  return {
    planned,
    legs: [buildLeg({ kind: 'planned', startM: 0 }, planned)],
    stops: [],
    returnTarget: null,
    ending: null,
    walkState: 'planned',
    startedAtMs: 0,
    lastMovedAtMs: 0,
    lastTrackPointAtMs: 0,
    pausedMs: 0,
    pausedAtMs: null,
    movingS: 0,
    lastFix: null,
    motion: null,
    match: createMatch(0),
    deviation: NO_DEVIATION,
    approachM: 0,
    odometer: ZERO_ODOMETER,
    announced: NOTHING_ANNOUNCED,
    plannedProgress: { alongM: 0, distanceM: 0 },
    reroute: { status: 'idle', requestedAtMs: 0 },
    earlyReturn: 'near_start',
  };
}

function getUnpausedState({ returnTarget }: Pick<Itinerary, 'returnTarget'>) {
  return returnTarget === null ? 'active' : 'returning';
}

function pauseWalk(state: NavigationState, nowMs: number): Transition {
  if (state.walkState === 'paused') {
    return createTransition(state);
  }
  return createTransition(
    { ...state, walkState: 'paused', pausedAtMs: nowMs },
    { type: 'dropCues' },
    { type: 'speak', cue: { type: 'paused' } },
  );
}

function resumeWalk(state: NavigationState, nowMs: number): Transition {
  if (state.pausedAtMs === null) {
    return createTransition(state);
  }
  const resumed: NavigationState = {
    ...state,
    walkState: getUnpausedState(state),
    pausedMs: state.pausedMs + nowMs - state.pausedAtMs,
    pausedAtMs: null,
    odometer: detachOdometer(state.odometer),
    announced: resetAnnouncedCues(state.announced),
    deviation: { ...NO_DEVIATION, isOffRoute: state.deviation.isOffRoute },
  };
  return createTransition(resumed, { type: 'speak', cue: { type: 'resumed' } });
}

/** A new way ahead also ends a pause, because the user has asked to be led somewhere. */
function followItinerary(
  state: NavigationState,
  itinerary: Itinerary,
  nowMs: number,
): Transition {
  if (itinerary.legs.length === 0) {
    return arrive(state, nowMs);
  }
  const legs = itinerary.legs.map(plan => buildLeg(plan, state.planned));
  const entered: NavigationState = {
    ...enterLegs(resumeWalk(state, nowMs).state, legs),
    stops: itinerary.stops,
    returnTarget: itinerary.returnTarget,
    walkState: getUnpausedState(itinerary),
  };
  return runSteps(entered, [
    current => createTransition(current, { type: 'dropCues' }),
    current =>
      state.deviation.isOffRoute
        ? createTransition(current, {
            type: 'speak',
            cue: { type: 'rerouted' },
          })
        : createTransition(current),
    current =>
      isAwayFromLeg(current)
        ? createTransition(current, {
            type: 'speak',
            cue: getCurrentCue(current),
          })
        : announceDueCues(current),
  ]);
}

function replaceCourse(
  state: NavigationState,
  previous: Course,
  course: Course,
): NavigationState {
  return {
    ...state,
    planned: state.planned === previous ? course : state.planned,
    legs: state.legs.map(leg =>
      leg.course === previous ? { ...leg, course } : leg,
    ),
  };
}

function failReroute(state: NavigationState): Transition {
  if (state.reroute.status !== 'pending') {
    return createTransition(state);
  }
  if (state.walkState === 'paused') {
    return createTransition({
      ...state,
      reroute: { ...state.reroute, status: 'idle' },
    });
  }
  return createTransition(
    { ...state, reroute: { ...state.reroute, status: 'failed' } },
    { type: 'speak', cue: getCurrentCue(state) },
  );
}

/** The whole of navigation as a pure function. An event that the state does not allow is ignored. */
export function reduceNavigation(
  state: NavigationState,
  event: NavigationEvent,
): Transition {
  const { nowMs } = event;
  if (state.walkState === 'planned' && event.type === 'start') {
    return createTransition({
      ...state,
      walkState: 'active',
      startedAtMs: nowMs,
      lastMovedAtMs: nowMs,
    });
  }
  if (state.walkState === 'planned' || state.ending !== null) {
    return createTransition(state);
  }
  // Checked on every event, because timers do not run while the app is suspended or killed.
  if (nowMs - state.lastMovedAtMs >= ABANDON_AFTER_MS) {
    return createTransition(endWalk(state, 'abandoned', state.lastMovedAtMs), {
      type: 'dropCues',
    });
  }
  switch (event.type) {
    case 'fix':
      return handleFix(state, event.fix, nowMs);
    case 'pause':
      return pauseWalk(state, nowMs);
    case 'resume':
      return resumeWalk(state, nowMs);
    case 'end':
      return createTransition(endWalk(state, 'ended', nowMs), {
        type: 'dropCues',
      });
    case 'itinerary':
      return followItinerary(state, event.itinerary, nowMs);
    case 'reevaluated':
      return createTransition({
        ...state,
        planned: event.planned,
        legs: state.legs.map(leg => buildLeg(leg.plan, event.planned)),
      });
    case 'forks':
      return createTransition(
        replaceCourse(state, event.course, addForks(event.course, event.forks)),
      );
    case 'rerouteFailed':
      return failReroute(state);
    case 'dismissEarlyReturn':
      return createTransition(
        state.earlyReturn === 'asking'
          ? { ...state, earlyReturn: 'near_start' }
          : state,
      );
    case 'start':
    case 'tick':
      return createTransition(state);
  }
}
