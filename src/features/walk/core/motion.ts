import {
  getBearingDeg,
  getDistanceM,
  interpolatePoint,
  type LatLng,
} from '../../../lib/geo';
import type { LocationFix } from '../../../platform';

// Averages out single bad fixes, and lags a walker by about 4 m.
const SMOOTHING_TIME_S = 3;
// The receiver measures speed by Doppler shift, so it stays near 0 while the position drifts.
const MIN_MOVING_SPEED_MPS = 0.4;
// While moving, each displacement of this size confirms the movement and gives a heading.
const STEP_M = 8;
const MAX_STEP_INTERVAL_MS = 25_000;
// With a reported speed near 0, a rest is recognised this soon.
const MIN_REST_MS = 4_000;
// Displacement that ends a rest: with a reported speed, without one, and against one near 0.
const RESUME_WITH_SPEED_M = 4;
const RESUME_WITHOUT_SPEED_M = 25;
const RESUME_AGAINST_SPEED_M = 50;

export interface Motion {
  /** The smoothed position. */
  position: LatLng;
  isMoving: boolean;
  /** Direction of travel. Null until the walker has moved. */
  headingDeg: number | null;
  /** Where the last step ended, or where the walker is resting. */
  anchor: LatLng;
  anchorAtMs: number;
  /** Since when every fix has reported a speed near 0. */
  slowSinceMs: number | null;
  /** True once the walker has moved far at a reported speed near 0, as when Android has no speed. */
  isSpeedIgnored: boolean;
}

export function createMotion({ lat, lng, timestampMs }: LocationFix): Motion {
  const position = { lat, lng };
  return {
    position,
    isMoving: false,
    headingDeg: null,
    anchor: position,
    anchorAtMs: timestampMs,
    slowSinceMs: null,
    isSpeedIgnored: false,
  };
}

function getResumeDistanceM(
  speedMps: number | null,
  accuracyM: number,
): number {
  if (speedMps === null) {
    return Math.max(RESUME_WITHOUT_SPEED_M, 1.5 * accuracyM);
  }
  return speedMps >= MIN_MOVING_SPEED_MPS
    ? RESUME_WITH_SPEED_M
    : RESUME_AGAINST_SPEED_M;
}

/** Tells walking from the drift of a resting phone. `elapsedS` is the time since the last fix. */
export function updateMotion(
  motion: Motion,
  fix: LocationFix,
  elapsedS: number,
): Motion {
  const position = interpolatePoint(
    motion.position,
    fix,
    1 - Math.exp(-elapsedS / SMOOTHING_TIME_S),
  );
  const isFast = (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
  const isSpeedIgnored = motion.isSpeedIgnored && !isFast;
  const speedMps = isSpeedIgnored ? null : fix.speedMps;
  const isSlow = speedMps !== null && !isFast;
  const slowSinceMs = isSlow ? (motion.slowSinceMs ?? fix.timestampMs) : null;
  const reportedHeadingDeg = isFast ? fix.headingDeg : null;
  const next = {
    ...motion,
    position,
    slowSinceMs,
    isSpeedIgnored,
    headingDeg: reportedHeadingDeg ?? motion.headingDeg,
  };
  const anchored = { anchor: position, anchorAtMs: fix.timestampMs };

  const stepM = motion.isMoving
    ? STEP_M
    : getResumeDistanceM(speedMps, fix.accuracyM);
  if (getDistanceM(motion.anchor, position) >= stepM) {
    const headingDeg =
      reportedHeadingDeg ?? getBearingDeg(motion.anchor, position);
    return {
      ...next,
      ...anchored,
      isMoving: true,
      headingDeg,
      isSpeedIgnored: isSpeedIgnored || (isSlow && !motion.isMoving),
    };
  }
  const hasStopped =
    fix.timestampMs - motion.anchorAtMs > MAX_STEP_INTERVAL_MS ||
    fix.timestampMs - (slowSinceMs ?? Infinity) >= MIN_REST_MS;
  return motion.isMoving && hasStopped
    ? { ...next, ...anchored, isMoving: false }
    : next;
}
