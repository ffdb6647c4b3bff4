import { millisecondsInHour } from 'date-fns/constants';

/** Subtracts the local minutes, because setting them is ambiguous in the hour that repeats in autumn. */
export function getHourStartMs(timeMs: number): number {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * 60_000;
  return timeMs - ((timeMs - offsetMs) % millisecondsInHour);
}
