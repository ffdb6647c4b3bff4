import { getDistanceM, getPointAt, type LatLng } from '../../../lib/geo';
import { clipSpans } from '../../../lib/guide';
import type { Course } from './course';

// Off the route, shorter steps would add up the noise as distance.
const MIN_OFF_ROUTE_STEP_M = 15;

export interface Odometer {
  distanceM: number;
  /** The part of `distanceM` that was on a route, where shade is known. */
  onRouteM: number;
  /** The part of `onRouteM` in shade. */
  shadedM: number;
  /** The position up to which distance is counted. Null when the way from it does not count. */
  countedPosition: LatLng | null;
  /** The progress up to which distance is counted. Null when not on the current course. */
  countedAlongM: number | null;
}

export const ZERO_ODOMETER: Odometer = {
  distanceM: 0,
  onRouteM: 0,
  shadedM: 0,
  countedPosition: null,
  countedAlongM: null,
};

/** Makes the next position a new starting point, as after a pause. */
export function detachOdometer(odometer: Odometer): Odometer {
  return { ...odometer, countedPosition: null, countedAlongM: null };
}

/** Counts progress along `course`, because the sum of raw fixes reads about 20% long. */
export function countOnRoute(
  odometer: Odometer,
  course: Course,
  alongM: number,
): Odometer {
  const { countedPosition, countedAlongM } = odometer;
  const position = getPointAt(course.line, alongM);
  const counted = { countedPosition: position, countedAlongM: alongM };
  if (countedAlongM === null) {
    const approachM = countedPosition
      ? getDistanceM(countedPosition, position)
      : 0;
    return {
      ...odometer,
      ...counted,
      distanceM: odometer.distanceM + approachM,
    };
  }
  if (alongM <= countedAlongM) {
    return odometer;
  }
  const shadedM = clipSpans(course.segments, {
    startM: countedAlongM,
    endM: alongM,
  }).reduce(
    (sum, { startM, endM, shadePct }) =>
      sum + ((endM - startM) * shadePct) / 100,
    odometer.shadedM,
  );
  return {
    ...counted,
    distanceM: odometer.distanceM + alongM - countedAlongM,
    onRouteM: odometer.onRouteM + alongM - countedAlongM,
    shadedM,
  };
}

export function countOffRoute(odometer: Odometer, position: LatLng): Odometer {
  const stepM = odometer.countedPosition
    ? getDistanceM(odometer.countedPosition, position)
    : 0;
  if (odometer.countedPosition && stepM < MIN_OFF_ROUTE_STEP_M) {
    return odometer;
  }
  return {
    ...odometer,
    distanceM: odometer.distanceM + stepM,
    countedPosition: position,
    countedAlongM: null,
  };
}

/** Null when no part of the walk was on a route. */
export function getShadePct({ shadedM, onRouteM }: Odometer): number | null {
  return onRouteM > 0 ? (100 * shadedM) / onRouteM : null;
}
