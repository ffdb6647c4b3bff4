import { getDistanceM, getPointAt, type LatLng } from '../../../lib/geo';
import type { Goal } from '../../../lib/guide';
import { buildCourse, buildRejoinCourse, type Course } from './course';
import { NO_DEVIATION } from './deviation';
import { createMatch } from './matching';
import type {
  Announced,
  Itinerary,
  Leg,
  LegPlan,
  NavigationState,
} from './types';

// A route that ends this near its start is a loop.
const MAX_LOOP_GAP_M = 50;

export const NOTHING_ANNOUNCED: Announced = {
  hasDeparted: false,
  preparedM: -1,
  instructedM: -1,
  hazardM: -1,
};

/** Makes the current turn and hazard due again, after a break in guidance that may have cut them off. */
export function resetAnnouncedCues({ hasDeparted }: Announced): Announced {
  return { ...NOTHING_ANNOUNCED, hasDeparted };
}

export function buildLeg(plan: LegPlan, planned: Course): Leg {
  switch (plan.kind) {
    case 'planned':
      return { plan, course: planned, startM: plan.startM };
    case 'rejoin':
      return {
        plan,
        course: buildRejoinCourse(plan.route, planned, plan.rejoinM),
        startM: 0,
      };
    case 'stop':
    case 'return':
      return { plan, course: buildCourse(plan.route), startM: 0 };
  }
}

export function getItinerary({
  legs,
  stops,
  returnTarget,
}: NavigationState): Itinerary {
  return { legs: legs.map(leg => leg.plan), stops, returnTarget };
}

export function getStartPoint({ line }: Pick<Course, 'line'>): LatLng {
  return line.points[0];
}

export function getEndPoint({ line }: Pick<Course, 'line'>): LatLng {
  return line.points[line.points.length - 1];
}

export function isLoop(course: Pick<Course, 'line'>): boolean {
  return (
    getDistanceM(getStartPoint(course), getEndPoint(course)) <= MAX_LOOP_GAP_M
  );
}

/** The walker's position, or the start of the current leg before the first fix. */
export function getPosition({ lastFix, legs, match }: NavigationState): LatLng {
  const { lat, lng } = lastFix ?? getPointAt(legs[0].course.line, match.alongM);
  return { lat, lng };
}

/** What a leg leads to. Defaults to the current leg. */
export function getGoal(
  state: NavigationState,
  { plan }: Leg = state.legs[0],
): Goal {
  const { stops, returnTarget, planned } = state;
  const stop =
    plan.kind === 'stop' && stops.find(({ id }) => id === plan.stopId);
  if (stop) {
    return { kind: 'stop', name: stop.name };
  }
  return { kind: returnTarget ?? (isLoop(planned) ? 'start' : 'destination') };
}

/** Makes the first of `legs` the current leg. */
export function enterLegs(
  state: NavigationState,
  legs: Leg[],
): NavigationState {
  const [{ course, startM }] = legs;
  const offsetM = getDistanceM(
    getPosition(state),
    getPointAt(course.line, startM),
  );
  return {
    ...state,
    legs,
    match: { ...createMatch(startM), offsetM },
    deviation: NO_DEVIATION,
    approachM: offsetM,
    odometer: { ...state.odometer, countedAlongM: null },
    announced: NOTHING_ANNOUNCED,
    reroute: { ...state.reroute, status: 'idle' },
  };
}
