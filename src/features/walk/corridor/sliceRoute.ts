import type { Segment } from '../../../api/types';
import {
  findPointIndex,
  measureLine,
  sliceLine,
  type LatLng,
} from '../../../lib/geo';
import { clipSpans } from '../../../lib/guide';
import {
  getExpectedSpeedMps,
  type Course,
  type LegRoute,
} from '../core/course';
import { assembleRoute } from './assembleRoute';

const OPPOSITE_SIDES = {
  left: 'right',
  right: 'left',
  center: 'center',
} as const;

/** Returns the part of `course` between two different distances, backward when `toM` is the smaller. */
export function sliceRoute(
  course: Course,
  fromM: number,
  toM: number,
): LegRoute {
  const isBackward = toM < fromM;
  const range = { startM: Math.min(fromM, toM), endM: Math.max(fromM, toM) };
  const toSliceM = (alongM: number) => Math.abs(alongM - fromM);
  const orient = <Item>(items: Item[]) =>
    isBackward ? items.reverse() : items;
  const isInside = (alongM: number) =>
    alongM > range.startM && alongM < range.endM;

  const points: LatLng[] = [];
  const segments = orient(clipSpans(course.segments, range)).map(
    ({ startM, endM, ...segment }): Segment => {
      const startIndex = Math.max(0, points.length - 1);
      points.splice(
        startIndex,
        1,
        ...orient(sliceLine(course.line, startM, endM)),
      );
      return {
        ...segment,
        startIndex,
        endIndex: points.length - 1,
        lengthM: endM - startM,
        durationS: (endM - startM) / getExpectedSpeedMps(course),
        streetSide: isBackward
          ? OPPOSITE_SIDES[segment.streetSide]
          : segment.streetSide,
        gradePct:
          isBackward && segment.gradePct ? -segment.gradePct : segment.gradePct,
      };
    },
  );

  const line = measureLine(points);
  return assembleRoute(line, {
    segments,
    // The centimetre keeps rounding from selecting the point before the junction.
    junctionIndexes: orient(course.junctionsM.filter(isInside)).map(alongM =>
      findPointIndex(line, toSliceM(alongM) + 0.01),
    ),
    restStops: orient(
      course.route.restStops.filter(stop => isInside(stop.distanceAlongM)),
    ).map(stop => ({ ...stop, distanceAlongM: toSliceM(stop.distanceAlongM) })),
  });
}
