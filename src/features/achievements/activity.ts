import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { WalkEntry } from '../walk';

export const DAILY_GOALS = { movingS: 30 * 60, distanceM: 3000 };

export interface DayActivity {
  /** Local midnight. */
  dayStartMs: number;
  movingS: number;
  distanceM: number;
}

type TimedWalk = Pick<
  WalkEntry,
  'startedAtMs' | 'endedAtMs' | 'movingS' | 'distanceM'
>;

/** The share of the walk's time that lies in the interval. A walk over midnight is split between its days. */
function getOverlapShare(
  { startedAtMs, endedAtMs }: TimedWalk,
  startMs: number,
  endMs: number,
): number {
  const walkEndMs = Math.max(endedAtMs, startedAtMs + 1);
  const overlapMs = Math.min(walkEndMs, endMs) - Math.max(startedAtMs, startMs);
  return Math.max(0, overlapMs) / (walkEndMs - startedAtMs);
}

/** Sums the local calendar day that contains `timeMs`, which can last 23 or 25 hours. */
export function getDayActivity(
  walks: readonly TimedWalk[],
  timeMs: number,
): DayActivity {
  const dayStartMs = startOfDay(timeMs).getTime();
  const dayEndMs = startOfDay(addDays(dayStartMs, 1)).getTime();
  const activity = { dayStartMs, movingS: 0, distanceM: 0 };
  for (const walk of walks) {
    const share = getOverlapShare(walk, dayStartMs, dayEndMs);
    activity.movingS += share * walk.movingS;
    activity.distanceM += share * walk.distanceM;
  }
  return activity;
}

/** The seven days that end with the day of `nowMs`, oldest first. */
export function getWeekActivity(
  walks: readonly TimedWalk[],
  nowMs: number,
): DayActivity[] {
  return [-6, -5, -4, -3, -2, -1, 0].map(dayOffset =>
    getDayActivity(walks, addDays(nowMs, dayOffset).getTime()),
  );
}

export function areRingsClosed({ movingS, distanceM }: DayActivity): boolean {
  return movingS >= DAILY_GOALS.movingS && distanceM >= DAILY_GOALS.distanceM;
}
