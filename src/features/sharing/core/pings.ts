import type { LocationPing } from '../../../api';
import type { ActiveWalk } from '../../walk';

const MOVING_INTERVAL_MS = 15_000;
/** A resting walker still pings, so that a viewer can tell a rest from a dead phone. */
const STATIONARY_INTERVAL_MS = 60_000;
/** A change of status is sent early, but no more often than this. */
const STATUS_CHANGE_INTERVAL_MS = 5_000;
/** A walker who was moving at a fix this old is no longer there. */
const MAX_MOVING_FIX_AGE_MS = 60_000;

/** The only fields of a walk that sharing reads for a ping. */
export type WalkSample = Pick<
  ActiveWalk,
  | 'id'
  | 'state'
  | 'position'
  | 'isMoving'
  | 'gpsStatus'
  | 'lastFix'
  | 'updatedAtMs'
>;

function getPingStatus({
  state,
  isMoving,
}: WalkSample): LocationPing['status'] {
  if (state === 'paused' || state === 'returning') {
    return state;
  }
  return isMoving ? 'moving' : 'stationary';
}

/** Returns null when no ping is due or the position is unknown. */
export function getDuePing(
  walk: WalkSample,
  lastPing: LocationPing | null,
): LocationPing | null {
  const { position, lastFix, updatedAtMs } = walk;
  if (!position || !lastFix || walk.gpsStatus === 'denied') {
    return null;
  }
  const status = getPingStatus(walk);
  const isMoving = walk.isMoving && status !== 'paused';
  if (isMoving && updatedAtMs - lastFix.timestampMs > MAX_MOVING_FIX_AGE_MS) {
    return null;
  }
  if (lastPing) {
    const regularIntervalMs = isMoving
      ? MOVING_INTERVAL_MS
      : STATIONARY_INTERVAL_MS;
    const intervalMs =
      status === lastPing.status
        ? regularIntervalMs
        : STATUS_CHANGE_INTERVAL_MS;
    // The absolute value keeps pings flowing after the clock is set back.
    if (Math.abs(updatedAtMs - Date.parse(lastPing.ts)) < intervalMs) {
      return null;
    }
  }
  return {
    lat: position.lat,
    lng: position.lng,
    ts: new Date(updatedAtMs).toISOString(),
    status,
  };
}
