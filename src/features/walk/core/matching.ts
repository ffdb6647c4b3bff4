import { clamp } from '../../../lib/clamp';
import {
  getDistanceM,
  getPointAt,
  getTurnAngleDeg,
  listProjections,
  type LatLng,
  type LineProjection,
} from '../../../lib/geo';
import { getExpectedSpeedMps, type Course } from './course';
import { ON_ROUTE_M } from './deviation';
import type { Motion } from './motion';

// The window that a fix is matched in, behind and ahead of the furthest progress.
const WINDOW_BEHIND_M = 30;
const WINDOW_AHEAD_M = 40;
// Bounds the work per fix after a long gap. A greater jump is handled as a reroute.
const MAX_WINDOW_AHEAD_M = 1_500;
// A walker may be this much faster than the persona.
const SPEED_MARGIN = 1.5;
// Noise can carry a match this far across a hairpin, with the walker still on the route behind it.
const MAX_SUSPECT_M = 100;
// A candidate's score is its offset in metres, plus these terms.
const OPPOSITE_HEADING_PENALTY_M = 20;
const JUMP_PENALTY_PER_M = 0.25;

/** Where the walker is on one course. */
export interface Match {
  alongM: number;
  /** The greatest `alongM` so far, which noise cannot take back. */
  furthestM: number;
  offsetM: number;
  /** Distance that the walker may have covered since the last close match. */
  unmatchedM: number;
  /** Recent progress that the elapsed time does not explain. The window reaches this much further back. */
  suspectM: number;
}

interface MatchSample {
  position: LatLng;
  motion: Pick<Motion, 'isMoving' | 'headingDeg'>;
  /** Time since the previous fix. */
  elapsedS: number;
  /** False at the start of a leg, after a pause and off the route. */
  isContinuous: boolean;
}

export function createMatch(alongM: number): Match {
  return { alongM, furthestM: alongM, offsetM: 0, unmatchedM: 0, suspectM: 0 };
}

/**
 * Matches `position` within a window around the current progress, preferring the direction of
 * travel, so that a course which overlaps itself never skips ahead.
 */
export function updateMatch(
  match: Match,
  course: Course,
  { position, motion, elapsedS, isContinuous }: MatchSample,
): Match {
  const { line } = course;
  const stepM = motion.isMoving ? getExpectedSpeedMps(course) * elapsedS : 0;
  const travelledM = match.unmatchedM + stepM;
  const displacementM = getDistanceM(position, getPointAt(line, match.alongM));
  const expectedAdvanceM = Math.max(
    travelledM,
    Math.min(displacementM, travelledM * 2),
  );
  // During continuous tracking, a displacement that the elapsed time cannot explain is noise.
  const aheadM =
    WINDOW_AHEAD_M +
    SPEED_MARGIN * Math.max(expectedAdvanceM, isContinuous ? 0 : displacementM);

  const getScore = ({ alongM, offsetM, bearingDeg }: LineProjection) => {
    const jumpM = Math.max(
      match.alongM - alongM,
      alongM - match.alongM - expectedAdvanceM,
      0,
    );
    const headingErrorDeg =
      motion.isMoving && motion.headingDeg !== null
        ? Math.abs(getTurnAngleDeg(motion.headingDeg, bearingDeg))
        : 0;
    return (
      offsetM +
      jumpM * JUMP_PENALTY_PER_M +
      (headingErrorDeg / 180) * OPPOSITE_HEADING_PENALTY_M
    );
  };
  const candidates = listProjections(
    line,
    position,
    match.furthestM - WINDOW_BEHIND_M - match.suspectM,
    match.furthestM + Math.min(aheadM, MAX_WINDOW_AHEAD_M),
  );
  const scores = candidates.map(getScore);
  const best = candidates[scores.indexOf(Math.min(...scores))];
  const offsetM = Math.min(...candidates.map(candidate => candidate.offsetM));

  // A resting phone drifts along the route as well as across it, so progress waits for movement.
  const alongM = motion.isMoving ? best.alongM : match.alongM;
  const furthestM = Math.max(match.furthestM, alongM);
  const excessM = furthestM - match.furthestM - SPEED_MARGIN * stepM;
  return {
    alongM,
    furthestM,
    suspectM: isContinuous
      ? clamp(match.suspectM + excessM, 0, MAX_SUSPECT_M)
      : 0,
    offsetM,
    unmatchedM: offsetM < ON_ROUTE_M ? 0 : travelledM,
  };
}
