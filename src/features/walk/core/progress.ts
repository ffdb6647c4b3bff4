import type { RouteAmenity } from '../../../api/types';
import { findFirstIndex } from '../../../lib/findFirstIndex';
import {
  getBearingDeg,
  getChordBearingDeg,
  getCompassDirection,
  getDistanceM,
  getPointAt,
  getTurnAngleDeg,
  type CompassDirection,
  type LatLng,
} from '../../../lib/geo';
import {
  summarizeStretch,
  type Maneuver,
  type Stretch,
} from '../../../lib/guide';
import { getRemainingDurationS, type Hazard } from './course';
import { FAR_M, ON_ROUTE_M } from './deviation';
import { getGoal, getPosition } from './legs';
import type { Leg, NavigationState } from './types';

// A maneuver stays current until the walker is this far past it.
const MANEUVER_PASSED_M = 5;
// The maneuver that enters a leg replaces the leg's own maneuvers within this distance.
const LEG_ENTRY_M = 15;
const MIN_TURN_AROUND_DEG = 135;

export interface UpcomingManeuver {
  maneuver: Maneuver;
  distanceM: number;
  /** The stretch after the maneuver. Null for an arrival. */
  stretch: Stretch | null;
  following: Maneuver | null;
}

/** Each leg, with where its unwalked part begins and the distance from the walker to there. */
function listLegsAhead({ legs, match }: NavigationState) {
  let nextDistanceM = 0;
  return legs.map((leg, index) => {
    const fromM = index === 0 ? match.furthestM : leg.startM;
    const distanceM = nextDistanceM;
    nextDistanceM += leg.course.line.lengthM - fromM;
    return { leg, fromM, distanceM };
  });
}

function findManeuverIndex(
  { course: { maneuvers }, startM }: Leg,
  alongM: number,
): number {
  const passedM = Math.max(
    alongM - MANEUVER_PASSED_M,
    startM > 0 ? startM + LEG_ENTRY_M : 0,
  );
  return Math.min(
    findFirstIndex(maneuvers, maneuver => maneuver.startM > passedM),
    maneuvers.length - 1,
  );
}

/** Summarizes `leg` from `alongM` up to its next maneuver. */
export function getStretchAhead(leg: Leg, alongM: number): Stretch | null {
  const { startM } = leg.course.maneuvers[findManeuverIndex(leg, alongM)];
  return summarizeStretch(leg.course, { startM: alongM, endM: startM });
}

export function getUpcomingManeuver({
  legs,
  match,
}: NavigationState): UpcomingManeuver {
  const [leg, nextLeg] = legs;
  const index = findManeuverIndex(leg, match.furthestM);
  const maneuver = leg.course.maneuvers[index];
  const following = leg.course.maneuvers[index + 1] ?? null;
  const isRejoining = following === null && leg.plan.kind === 'rejoin';
  return {
    maneuver,
    distanceM: Math.max(0, maneuver.startM - match.furthestM),
    stretch: isRejoining
      ? getStretchAhead(nextLeg, nextLeg.startM)
      : summarizeStretch(leg.course, maneuver),
    following,
  };
}

/** The next `count` maneuvers across all legs, with the distance from the walker to each. */
export function listManeuversAhead(state: NavigationState, count: number) {
  return listLegsAhead(state)
    .flatMap(({ leg, fromM, distanceM }) => {
      const index = findManeuverIndex(leg, fromM);
      return leg.course.maneuvers.slice(index, index + count).map(maneuver => ({
        maneuver,
        goal: getGoal(state, leg),
        distanceM: distanceM + Math.max(0, maneuver.startM - fromM),
      }));
    })
    .slice(0, count);
}

export function getRemaining(state: NavigationState) {
  let distanceM = 0;
  let durationS = 0;
  for (const { leg, fromM } of listLegsAhead(state)) {
    distanceM += leg.course.line.lengthM - fromM;
    durationS += getRemainingDurationS(leg.course, fromM);
  }
  return { distanceM, durationS };
}

/** Returns the first item that `findInLeg` finds on the way ahead, with the distance to it. */
function findAhead<Item>(
  state: NavigationState,
  findInLeg: (
    leg: Leg,
    fromM: number,
  ) => { item: Item; alongM: number } | undefined,
): (Item & { distanceM: number }) | null {
  for (const { leg, fromM, distanceM } of listLegsAhead(state)) {
    const found = findInLeg(leg, fromM);
    if (found) {
      return {
        ...found.item,
        distanceM: distanceM + Math.max(0, found.alongM - fromM),
      };
    }
  }
  return null;
}

export function getNextRestStop(state: NavigationState) {
  return findAhead<RouteAmenity>(state, ({ course: { route } }, fromM) => {
    const { restStops } = route;
    const item =
      restStops[
        findFirstIndex(restStops, stop => stop.distanceAlongM >= fromM)
      ];
    return item && { item, alongM: item.distanceAlongM };
  });
}

/** The hazard that the walker is on, at distance 0, or else the next one. */
export function getNextHazard(state: NavigationState) {
  return findAhead<Hazard>(state, ({ course: { hazards } }, fromM) => {
    const item =
      hazards[findFirstIndex(hazards, hazard => hazard.endM > fromM)];
    return item && { item, alongM: item.startM };
  });
}

/** True at the start of a leg that leads opposite to the way the walker was going. */
export function mustTurnAround({
  legs: [leg],
  match,
  motion,
}: NavigationState): boolean {
  const headingDeg = motion?.headingDeg ?? null;
  if (headingDeg === null || match.furthestM > leg.startM + MANEUVER_PASSED_M) {
    return false;
  }
  const bearingDeg = getChordBearingDeg(
    leg.course.line,
    leg.startM,
    leg.startM + LEG_ENTRY_M,
  );
  return (
    Math.abs(getTurnAngleDeg(headingDeg, bearingDeg)) >= MIN_TURN_AROUND_DEG
  );
}

export interface WayBack {
  point: LatLng;
  direction: CompassDirection;
  bearingDeg: number;
  distanceM: number;
}

/** True off the route, and while the walker has still to reach a leg that begins some way off. */
export function isAwayFromLeg({
  deviation,
  approachM,
  match,
}: NavigationState): boolean {
  return deviation.isOffRoute || (approachM > FAR_M && match.offsetM > FAR_M);
}

/** The straight line from the walker to the route. */
export function getWayBack(state: NavigationState): WayBack {
  const position = getPosition(state);
  const point = getPointAt(state.legs[0].course.line, state.match.alongM);
  const bearingDeg = getBearingDeg(position, point);
  return {
    point,
    direction: getCompassDirection(bearingDeg),
    bearingDeg,
    distanceM: getDistanceM(position, point),
  };
}

/** The position on the route while the walker is close to it, else the smoothed position. */
export function getSnappedPosition({
  motion,
  match,
  legs,
}: NavigationState): LatLng | null {
  if (motion === null) {
    return null;
  }
  return match.offsetM < ON_ROUTE_M
    ? getPointAt(legs[0].course.line, match.alongM)
    : motion.position;
}

/** Time since the start, without pauses. */
export function getActiveDurationS(
  state: NavigationState,
  nowMs: number,
): number {
  const endMs = Math.min(
    state.pausedAtMs ?? Infinity,
    state.ending?.atMs ?? nowMs,
  );
  return Math.max(0, endMs - state.startedAtMs - state.pausedMs) / 1000;
}
