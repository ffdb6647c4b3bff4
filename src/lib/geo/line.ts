import type { LatLng } from '../../platform/common';
import { clamp } from '../clamp';
import { findFirstIndex } from '../findFirstIndex';
import {
  METERS_PER_DEGREE,
  getBearingDeg,
  getDistanceM,
  getMetersPerLngDegree,
  interpolatePoint,
} from './point';

/** A line of at least two points, with the distance from its start to each of them. */
export interface MeasuredLine {
  points: readonly LatLng[];
  distancesM: readonly number[];
  lengthM: number;
}

export interface LineProjection {
  point: LatLng;
  /** Distance along the line from its start to `point`. */
  alongM: number;
  /** Distance from the projected position to `point`. */
  offsetM: number;
  /** Direction of the line at `point`. */
  bearingDeg: number;
}

/** A single point is repeated, which gives a line of length 0. */
export function measureLine(points: readonly LatLng[]): MeasuredLine {
  if (points.length === 0) {
    throw new RangeError('points must contain at least one point');
  }
  const linePoints = points.length === 1 ? [points[0], points[0]] : points;
  const distancesM = [0];
  for (let index = 1; index < linePoints.length; index++) {
    distancesM.push(
      distancesM[index - 1] +
        getDistanceM(linePoints[index - 1], linePoints[index]),
    );
  }
  return {
    points: linePoints,
    distancesM,
    lengthM: distancesM[distancesM.length - 1],
  };
}

/** Returns the index of the first point of the line segment that contains `alongM`. */
export function findPointIndex(line: MeasuredLine, alongM: number): number {
  const followingIndex = findFirstIndex(
    line.distancesM,
    distanceM => distanceM > alongM,
  );
  return clamp(followingIndex - 1, 0, line.points.length - 2);
}

/** `alongM` is clamped to the line. */
export function getPointAt(line: MeasuredLine, alongM: number): LatLng {
  const index = findPointIndex(line, alongM);
  const startM = line.distancesM[index];
  const lengthM = line.distancesM[index + 1] - startM;
  const fraction = lengthM > 0 ? clamp((alongM - startM) / lengthM, 0, 1) : 0;
  return interpolatePoint(line.points[index], line.points[index + 1], fraction);
}

/** Direction of the chord between two distances along the line. */
export function getChordBearingDeg(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): number {
  return getBearingDeg(getPointAt(line, fromM), getPointAt(line, toM));
}

export function sliceLine(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): LatLng[] {
  const firstIndex = findFirstIndex(
    line.distancesM,
    distanceM => distanceM > fromM,
  );
  const endIndex = findFirstIndex(
    line.distancesM,
    distanceM => distanceM >= toM,
  );
  return [
    getPointAt(line, fromM),
    ...line.points.slice(firstIndex, endIndex),
    getPointAt(line, toM),
  ];
}

/** Projects `position` onto each line segment between `fromM` and `toM`. Never returns an empty list. */
export function listProjections(
  line: MeasuredLine,
  position: LatLng,
  fromM: number,
  toM: number,
): LineProjection[] {
  const metersPerLngDegree = getMetersPerLngDegree(position.lat);
  const lastIndex = findPointIndex(line, toM);
  const projections: LineProjection[] = [];
  for (let index = findPointIndex(line, fromM); index <= lastIndex; index++) {
    const start = line.points[index];
    const end = line.points[index + 1];
    const startM = line.distancesM[index];
    const endM = line.distancesM[index + 1];
    const dotProduct =
      (position.lng - start.lng) *
        (end.lng - start.lng) *
        metersPerLngDegree ** 2 +
      (position.lat - start.lat) *
        (end.lat - start.lat) *
        METERS_PER_DEGREE ** 2;
    const lengthM = Math.max(endM - startM, Number.EPSILON);
    const alongM = clamp(
      clamp(startM + dotProduct / lengthM, fromM, toM),
      startM,
      endM,
    );
    const point = interpolatePoint(start, end, (alongM - startM) / lengthM);
    projections.push({
      point,
      alongM,
      offsetM: getDistanceM(position, point),
      bearingDeg: getBearingDeg(start, end),
    });
  }
  return projections;
}

/** Returns the point between `fromM` and `toM` that is nearest to `position`. */
export function projectOntoLine(
  line: MeasuredLine,
  position: LatLng,
  fromM = 0,
  toM = line.lengthM,
): LineProjection {
  return listProjections(line, position, fromM, toM).reduce(
    (nearest, projection) =>
      projection.offsetM < nearest.offsetM ? projection : nearest,
  );
}
