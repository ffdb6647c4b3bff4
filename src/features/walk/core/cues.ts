import { clamp } from '../../../lib/clamp';
import { findFirstIndex } from '../../../lib/findFirstIndex';
import { getChordBearingDeg, getCompassDirection } from '../../../lib/geo';
import { getWay, type Maneuver } from '../../../lib/guide';
import { getExpectedSpeedMps } from './course';
import { getGoal } from './legs';
import {
  getStretchAhead,
  getUpcomingManeuver,
  getWayBack,
  isAwayFromLeg,
  mustTurnAround,
} from './progress';
import { createTransition, runSteps } from './transition';
import type { Cue, NavigationState, Transition } from './types';

// Cues are timed in seconds, so a cyclist hears them further out than a senior.
const INSTRUCTION_LEAD = { durationS: 10, minDistanceM: 15 };
const PREPARATION_LEAD = { durationS: 45, minDistanceM: 50 };
const HAZARD_LEAD = { durationS: 35, minDistanceM: 40 };
// The heading that a leg starts with is measured over this distance.
const DEPARTURE_CHORD_M = 25;

function getLeadM(
  { planned }: NavigationState,
  lead: typeof INSTRUCTION_LEAD,
): number {
  return Math.max(
    lead.minDistanceM,
    lead.durationS * getExpectedSpeedMps(planned),
  );
}

function createManeuverCue(state: NavigationState, isDue: boolean): Cue {
  const { maneuver, distanceM, stretch, following } =
    getUpcomingManeuver(state);
  const isFollowedClosely =
    maneuver.endM - maneuver.startM < 2 * getLeadM(state, INSTRUCTION_LEAD);
  return {
    type: 'maneuver',
    maneuver,
    goal: getGoal(state),
    distanceM: isDue && maneuver.type !== 'arrive' ? null : distanceM,
    stretch,
    following: isFollowedClosely ? following : null,
  };
}

/** The next instruction, or the way back when the walker is away from the route. */
export function getCurrentCue(state: NavigationState): Cue {
  if (isAwayFromLeg(state)) {
    const { direction, distanceM } = getWayBack(state);
    return { type: 'offRoute', direction, distanceM };
  }
  const isDue =
    getUpcomingManeuver(state).distanceM <= getLeadM(state, INSTRUCTION_LEAD);
  return createManeuverCue(state, isDue);
}

function listOneWayCues({ legs: [leg] }: NavigationState): Cue[] {
  return leg.course.route.mayOpposeOneWay ? [{ type: 'oneWay' }] : [];
}

function announceDeparture(state: NavigationState): Transition {
  if (state.announced.hasDeparted) {
    return createTransition(state);
  }
  const [leg] = state.legs;
  const span = {
    startM: state.match.furthestM,
    endM: getUpcomingManeuver(state).maneuver.startM,
  };
  const bearingDeg = getChordBearingDeg(
    leg.course.line,
    span.startM,
    span.startM + clamp(span.endM - span.startM, 1, DEPARTURE_CHORD_M),
  );
  const maneuver: Maneuver = {
    type: 'depart',
    heading: getCompassDirection(bearingDeg),
    way: getWay(leg.course, span),
    ...span,
  };
  const cue: Cue = {
    type: 'maneuver',
    maneuver,
    goal: getGoal(state),
    distanceM: null,
    stretch: getStretchAhead(leg, span.startM),
    following: null,
  };
  const turnAroundCues: Cue[] = mustTurnAround(state)
    ? [{ type: 'turnAround' }]
    : [];
  const cues = [...listOneWayCues(state), ...turnAroundCues, cue];
  return createTransition(
    { ...state, announced: { ...state.announced, hasDeparted: true } },
    ...cues.map(dueCue => ({ type: 'speak' as const, cue: dueCue })),
  );
}

function announceManeuver(state: NavigationState): Transition {
  const { announced } = state;
  const { maneuver, distanceM } = getUpcomingManeuver(state);
  const { startM } = maneuver;
  const preparationM = getLeadM(state, PREPARATION_LEAD);

  // An arrival has a cue of its own when it happens.
  if (
    distanceM <= getLeadM(state, INSTRUCTION_LEAD) &&
    maneuver.type !== 'arrive'
  ) {
    if (announced.instructedM >= startM) {
      return createTransition(state);
    }
    const transition = createTransition(
      {
        ...state,
        announced: { ...announced, preparedM: startM, instructedM: startM },
      },
      { type: 'speak', cue: createManeuverCue(state, true) },
    );
    if (maneuver.type !== 'continue') {
      transition.effects.push({ type: 'vibrate', pattern: 'turn' });
    }
    return transition;
  }

  // After a recent cue, advance notice of the next one is only chatter.
  const isLongStretch =
    startM - Math.max(announced.instructedM, state.legs[0].startM) >=
    2 * preparationM;
  const needsNotice =
    isLongStretch &&
    maneuver.type !== 'continue' &&
    announced.preparedM < startM;
  if (!needsNotice || distanceM > preparationM) {
    return createTransition(state);
  }
  return createTransition(
    { ...state, announced: { ...announced, preparedM: startM } },
    { type: 'speak', cue: createManeuverCue(state, false) },
  );
}

/** The first hazard after `afterM` that the walker has not left behind, if it is near enough for a warning. */
function findDueHazard(
  state: NavigationState,
  afterM: number,
): Extract<Cue, { type: 'hazard' }> | null {
  const { furthestM } = state.match;
  const { hazards } = state.legs[0].course;
  const hazard =
    hazards[
      findFirstIndex(
        hazards,
        ({ startM, endM }) => startM > afterM && endM > furthestM,
      )
    ];
  const distanceM = Math.max(0, (hazard?.startM ?? Infinity) - furthestM);
  return distanceM <= getLeadM(state, HAZARD_LEAD)
    ? { type: 'hazard', hazard, distanceM }
    : null;
}

/** The cues that describe the present situation, for a user who asks to hear them again. */
export function listRepeatedCues(state: NavigationState): Cue[] {
  const hazardCue = isAwayFromLeg(state) ? null : findDueHazard(state, -1);
  return [
    getCurrentCue(state),
    ...(hazardCue ? [hazardCue] : []),
    ...listOneWayCues(state),
  ];
}

function announceHazard(state: NavigationState): Transition {
  const { announced } = state;
  const cue = findDueHazard(state, announced.hazardM);
  if (cue === null) {
    return createTransition(state);
  }
  return createTransition(
    { ...state, announced: { ...announced, hazardM: cue.hazard.startM } },
    { type: 'speak', cue },
    { type: 'vibrate', pattern: 'alert' },
  );
}

/** Emits each cue that has become due, once. Says nothing while the walker is, or may be, off route. */
export function announceDueCues(state: NavigationState): Transition {
  if (isAwayFromLeg(state) || state.deviation.farSinceMs !== null) {
    return createTransition(state);
  }
  return runSteps(state, [announceDeparture, announceManeuver, announceHazard]);
}
