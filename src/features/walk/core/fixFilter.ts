import { getDistanceM } from '../../../lib/geo';
import type { LocationFix } from '../../../platform';

// The system can deliver a cached fix from minutes ago when tracking starts.
const MAX_FIX_AGE_MS = 15_000;
// A fix this vague comes from a mast or Wi-Fi and cannot tell two streets apart.
const MAX_ACCURACY_M = 60;
// 72 km/h: above a cyclist's descent.
const MAX_SPEED_MPS = 20;
// When every fix for this long is impossibly far, the last accepted fix was the wrong one.
const RELOCATION_DELAY_MS = 20_000;

/** `relocated` is usable as a position, but the way to it was not walked. */
export type FixStatus =
  'accepted' | 'relocated' | 'stale' | 'inaccurate' | 'too_fast';

export function classifyFix(
  fix: LocationFix,
  lastFix: LocationFix | null,
  nowMs: number,
): FixStatus {
  const elapsedMs = fix.timestampMs - (lastFix?.timestampMs ?? -Infinity);
  if (elapsedMs <= 0 || nowMs - fix.timestampMs > MAX_FIX_AGE_MS) {
    return 'stale';
  }
  if (
    !(fix.accuracyM <= MAX_ACCURACY_M) ||
    !Number.isFinite(fix.lat + fix.lng)
  ) {
    return 'inaccurate';
  }
  if (lastFix === null) {
    return 'accepted';
  }
  const certainDistanceM =
    getDistanceM(lastFix, fix) - lastFix.accuracyM - fix.accuracyM;
  if (certainDistanceM <= (MAX_SPEED_MPS * elapsedMs) / 1000) {
    return 'accepted';
  }
  return elapsedMs >= RELOCATION_DELAY_MS ? 'relocated' : 'too_fast';
}
