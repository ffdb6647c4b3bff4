import { millisecondsInHour } from 'date-fns/constants';
import { getHourStartMs } from '../../lib/getHourStartMs';

const DEPARTURE_HOUR_COUNT = 24;

/** Returns the chosen departure, or null ("leave now") once its hour has passed. */
export function getActiveDepartureMs(
  departureAtMs: number | null,
  nowMs: number,
): number | null {
  return departureAtMs !== null && departureAtMs + millisecondsInHour > nowMs
    ? departureAtMs
    : null;
}

/** Returns the time to plan for, which is never in the past. */
export function resolveDepartureMs(
  departureAtMs: number | null,
  nowMs: number,
): number {
  return Math.max(departureAtMs ?? nowMs, nowMs);
}

/** Returns the starts of the next 24 hours on the local clock. */
export function listDepartureHours(nowMs: number): number[] {
  return Array.from(
    { length: DEPARTURE_HOUR_COUNT },
    (_, index) => getHourStartMs(nowMs) + (index + 1) * millisecondsInHour,
  );
}
