import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import type { RankedHour } from '../../api';
import { findWeatherHour } from '../../lib/findWeatherHour';

const LIKELY_RAIN_PCT = 50;
/** A smaller gain in score is not worth waiting for. */
const MIN_SCORE_GAIN = 0.05;

export function isWet({ weather }: RankedHour): boolean {
  return (
    weather !== undefined &&
    (weather.isThunderstorm ||
      (weather.precipitationProbabilityPct ?? 0) >= LIKELY_RAIN_PCT)
  );
}

/** Subtracts the local minutes, because setting them is ambiguous in the hour that repeats in autumn. */
export function getHourStartMs(timeMs: number): number {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * 60_000;
  return timeMs - ((timeMs - offsetMs) % millisecondsInHour);
}

/** Cyclists' excluded hours, which have no rank, come last. */
export function sortByRank(hours: readonly RankedHour[]): RankedHour[] {
  const getRank = ({ rank }: RankedHour) => rank ?? Number.MAX_SAFE_INTEGER;
  return [...hours].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the best daylight hour from `fromMs` on: a dry one if there is one, and then one on the same day. */
export function findBestHour(
  hours: readonly RankedHour[],
  fromMs: number,
): RankedHour | null {
  const daylightHours = sortByRank(hours).filter(
    ({ time, isDaylight }) => isDaylight && Date.parse(time) >= fromMs,
  );
  const dryHours = daylightHours.filter(hour => !isWet(hour));
  const candidates = dryHours.length > 0 ? dryHours : daylightHours;
  return (
    candidates.find(({ time }) => isSameDay(Date.parse(time), fromMs)) ??
    candidates[0] ??
    null
  );
}

/** Returns the best hour when it is clearly better than leaving at `departureMs`. */
export function findBetterHour(
  hours: readonly RankedHour[],
  departureMs: number,
  nowMs: number,
): RankedHour | null {
  const chosen = findWeatherHour(hours, departureMs);
  const best = findBestHour(hours, nowMs);
  if (!chosen || !best || isWet(best)) return null;
  return isWet(chosen) || best.score - chosen.score >= MIN_SCORE_GAIN
    ? best
    : null;
}
