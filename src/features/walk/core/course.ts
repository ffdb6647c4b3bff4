import type { Route } from '../../../api/types';
import { getChordBearingDeg, getTurnAngleDeg } from '../../../lib/geo';
import {
  buildManeuvers,
  clipSpans,
  findSpanIndex,
  getEntryAction,
  getWay,
  insertForks,
  joinSpans,
  measureRoute,
  type Fork,
  type Maneuver,
  type MeasuredRoute,
  type MeasuredSegment,
  type Span,
} from '../../../lib/guide';

// Long enough to look past a kerb when measuring the turn back onto the planned route.
const REJOIN_CHORD_M = 20;
// A hazard this soon after a detour is announced during it, or the warning would come too late.
const REJOIN_HAZARD_RANGE_M = 25;

/** Steps, or a slope over the persona's cap. */
export interface Hazard extends Span {
  kind: 'steps' | 'slope';
  /** Steepest grade, positive uphill. Null when unknown. */
  gradePct: number | null;
}

/** The part of a `Route` that guidance needs, and that the device can compute without the server's cost model. */
export interface LegRoute extends Pick<
  Route,
  | 'polyline'
  | 'distanceM'
  | 'durationS'
  | 'shadePct'
  | 'maxGradePct'
  | 'restStops'
  | 'junctionIndexes'
  | 'segments'
> {
  /** True when a cyclist retraces the planned route with no data on one-way streets. */
  mayOpposeOneWay?: boolean;
}

/** A route with everything that guidance looks up, computed once. */
export interface Course extends MeasuredRoute {
  route: LegRoute;
  maneuvers: Maneuver[];
  /** True once `maneuvers` has the forks that the corridor shows. */
  includesForks: boolean;
  hazards: Hazard[];
  /** Expected time from the start of each segment to the end of the route. */
  remainingDurationsS: number[];
}

function getHazardKind(segment: MeasuredSegment): Hazard['kind'] | 'none' {
  if (segment.hasSteps) {
    return 'steps';
  }
  return segment.isOverGradeCap ? 'slope' : 'none';
}

function listHazards(segments: MeasuredSegment[]): Hazard[] {
  return joinSpans(segments, getHazardKind).flatMap(run => {
    const kind = getHazardKind(run);
    if (kind === 'none') {
      return [];
    }
    const gradePct = clipSpans(segments, run)
      .map(segment => segment.gradePct)
      .reduce((steepest, grade) =>
        Math.abs(grade ?? 0) > Math.abs(steepest ?? 0) ? grade : steepest,
      );
    return { kind, gradePct, startM: run.startM, endM: run.endM };
  });
}

export function buildCourse(route: LegRoute): Course {
  const measured = measureRoute(route);
  let remainingS = route.segments.reduce(
    (sum, segment) => sum + segment.durationS,
    0,
  );
  const remainingDurationsS = route.segments.map(segment => {
    remainingS -= segment.durationS;
    return remainingS + segment.durationS;
  });
  return {
    ...measured,
    route,
    maneuvers: buildManeuvers(measured),
    includesForks: false,
    hazards: listHazards(measured.segments),
    remainingDurationsS,
  };
}

/** Builds a course that ends with the turn onto `planned` at `rejoinM`, in place of an arrival. */
export function buildRejoinCourse(
  route: LegRoute,
  planned: Course,
  rejoinM: number,
): Course {
  const course = buildCourse(route);
  const { lengthM } = course.line;
  const angleDeg = getTurnAngleDeg(
    getChordBearingDeg(course.line, lengthM - REJOIN_CHORD_M, lengthM),
    getChordBearingDeg(planned.line, rejoinM, rejoinM + REJOIN_CHORD_M),
  );
  const rejoin: Maneuver = {
    ...getEntryAction(angleDeg),
    startM: lengthM,
    endM: lengthM,
    way: getWay(planned, { startM: rejoinM, endM: planned.line.lengthM }),
  };
  const hazardsAfterRejoin = planned.hazards
    .filter(
      ({ startM, endM }) =>
        endM > rejoinM && startM < rejoinM + REJOIN_HAZARD_RANGE_M,
    )
    .map(hazard => ({
      ...hazard,
      startM: lengthM + Math.max(0, hazard.startM - rejoinM),
      endM: lengthM + hazard.endM - rejoinM,
    }));
  return {
    ...course,
    maneuvers: [...course.maneuvers.slice(0, -1), rejoin],
    hazards: [...course.hazards, ...hazardsAfterRejoin],
  };
}

export function addForks(course: Course, forks: Fork[]): Course {
  const maneuvers = insertForks(course, course.maneuvers, forks);
  return { ...course, maneuvers, includesForks: true };
}

export function getSegmentAt(course: Course, alongM: number): MeasuredSegment {
  return course.segments[findSpanIndex(course.segments, alongM)];
}

export function getRemainingDurationS(course: Course, alongM: number): number {
  const index = findSpanIndex(course.segments, alongM);
  const { startM, endM, durationS } = course.segments[index];
  const walkedShare = endM > startM ? (alongM - startM) / (endM - startM) : 0;
  return Math.max(
    0,
    course.remainingDurationsS[index] - walkedShare * durationS,
  );
}

/** The persona's mean speed on this course, as the server estimated it. */
export function getExpectedSpeedMps({ route }: Course): number {
  return route.distanceM / Math.max(route.durationS, 1);
}
