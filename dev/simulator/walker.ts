import {
  getBearingDeg,
  getChordBearingDeg,
  getDistanceM,
  getPointAt,
  measureLine,
  movePoint,
  projectOntoLine,
  type LatLng,
  type MeasuredLine,
} from '../../src/lib/geo';

export interface ActiveRoute {
  /** A new array means a new route, such as a reroute. */
  points: readonly LatLng[];
  /** Read once per route, to pick up a walk that is already under way. */
  progressM: number;
}

export interface Step {
  position: LatLng;
  headingDeg: number | null;
}

// A route that starts further away than this is jumped to, which saves walking to its start.
const JUMP_DISTANCE_M = 150;
const BEARING_SAMPLE_M = 5;
const DEPARTURE_ANGLE_STEP_DEG = 15;

function stepToward(position: LatLng, target: LatLng, distanceM: number): Step {
  const remainingM = getDistanceM(position, target);
  if (remainingM < 0.01) {
    return { position: target, headingDeg: null };
  }
  const headingDeg = getBearingDeg(position, target);
  return {
    position:
      remainingM <= distanceM
        ? target
        : movePoint(position, headingDeg, distanceM),
    headingDeg,
  };
}

/** Moves a position along the route that the app is guiding. It keeps its own progress. */
export function createRouteFollower() {
  let points: readonly LatLng[] | null = null;
  let line: MeasuredLine;
  let alongM = 0;

  return function followRoute(
    position: LatLng,
    route: ActiveRoute,
    distanceM: number,
  ): Step {
    if (route.points !== points) {
      points = route.points;
      line = measureLine(points);
      alongM = route.progressM;
    }
    const linePoint = getPointAt(line, alongM);
    const gapM = getDistanceM(position, linePoint);
    if (gapM > JUMP_DISTANCE_M && alongM === 0) {
      return { position: linePoint, headingDeg: null };
    }
    if (gapM > distanceM) {
      return stepToward(position, linePoint, distanceM);
    }
    const fromM = alongM;
    alongM = Math.min(alongM + distanceM, line.lengthM);
    return {
      position: getPointAt(line, alongM),
      headingDeg:
        alongM > fromM
          ? getChordBearingDeg(line, alongM - BEARING_SAMPLE_M, alongM)
          : null,
    };
  };
}

/** Returns the steps of a straight departure that ends `offsetM` from every part of `route`. */
export function planDeparture(
  position: LatLng,
  route: ActiveRoute,
  offsetM: number,
  stepLengthM: number,
): Step[] {
  const line = measureLine(route.points);
  const getOffsetM = (point: LatLng) => projectOntoLine(line, point).offsetM;
  const bearings = Array.from(
    { length: 360 / DEPARTURE_ANGLE_STEP_DEG },
    (_, index) => index * DEPARTURE_ANGLE_STEP_DEG,
  );
  const offsets = bearings.map(bearing =>
    getOffsetM(movePoint(position, bearing, offsetM)),
  );
  const headingDeg = bearings[offsets.indexOf(Math.max(...offsets))];

  const steps: Step[] = [];
  for (let point = position; getOffsetM(point) < offsetM;) {
    point = movePoint(point, headingDeg, stepLengthM);
    steps.push({ position: point, headingDeg });
  }
  return steps;
}
