import {
  getChordBearingDeg,
  getSimplifiedIndexes,
  getTurnAngleDeg,
} from '../geo';
import { clipSpans, type MeasuredRoute, type Span } from './measuredRoute';

// Kerbs, tree pits and mapping noise move a line by less than this.
const SIMPLIFY_TOLERANCE_M = 7;
const MIN_CORNER_ANGLE_DEG = 18;
// Corners this close are one movement, so a sidestep is not "right, then left".
const MAX_OFFSET_M = 15;
// Corners on both sides of a crossing are one movement up to the width of a main road.
const MAX_CROSSING_M = 45;
// Beyond this, two corners around a crossing would read as "turn around".
const MAX_CROSSING_ANGLE_DEG = 135;

/** One change of direction, from its first corner to its last. */
export interface Bend extends Span {
  /** Net change of direction. Positive is to the right. */
  angleDeg: number;
  /** The side that the first corner turns to. */
  firstSide: 'left' | 'right';
}

function listCorners({ line }: MeasuredRoute): Bend[] {
  const distancesM = getSimplifiedIndexes(
    line.points,
    SIMPLIFY_TOLERANCE_M,
  ).map(index => line.distancesM[index]);
  return distancesM.slice(1, -1).map((alongM, index) => {
    const angleDeg = getTurnAngleDeg(
      getChordBearingDeg(line, distancesM[index], alongM),
      getChordBearingDeg(line, alongM, distancesM[index + 2]),
    );
    return {
      startM: alongM,
      endM: alongM,
      angleDeg,
      firstSide: angleDeg < 0 ? 'left' : 'right',
    };
  });
}

/** Returns the crossing segment within `range`, if there is one. */
export function findCrossing(route: MeasuredRoute, range: Span) {
  return clipSpans(route.segments, range).find(
    segment => segment.wayKind === 'crossing',
  );
}

/** How far the walker moves sideways between two opposite corners, or else the distance between them. */
function getOffsetM(bend: Bend, corner: Bend): number {
  const isSidestep = bend.angleDeg * corner.angleDeg < 0;
  const angleDeg = isSidestep
    ? Math.min(90, Math.max(Math.abs(bend.angleDeg), Math.abs(corner.angleDeg)))
    : 90;
  return (corner.startM - bend.endM) * Math.sin((angleDeg * Math.PI) / 180);
}

function isSameMovement(
  route: MeasuredRoute,
  bend: Bend,
  corner: Bend,
): boolean {
  if (corner.startM - bend.startM > MAX_CROSSING_M) {
    return false;
  }
  return (
    getOffsetM(bend, corner) < MAX_OFFSET_M ||
    (Math.abs(bend.angleDeg + corner.angleDeg) < MAX_CROSSING_ANGLE_DEG &&
      findCrossing(route, { startM: bend.endM, endM: corner.startM }) !==
        undefined)
  );
}

export function listBends(route: MeasuredRoute): Bend[] {
  const bends: Bend[] = [];
  for (const corner of listCorners(route)) {
    if (Math.abs(corner.angleDeg) < MIN_CORNER_ANGLE_DEG) {
      continue;
    }
    const bend = bends[bends.length - 1];
    if (bend && isSameMovement(route, bend, corner)) {
      bend.endM = corner.endM;
      bend.angleDeg += corner.angleDeg;
    } else {
      bends.push(corner);
    }
  }
  return bends;
}
