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

/** Cyclists' excluded hours, which have no rank, come last. */
export function sortByRank(hours: readonly RankedHour[]): RankedHour[] {
  const getRank = ({ rank }: RankedHour) => rank ?? Number.MAX_SAFE_INTEGER;
  return [...hours].sort((first, second) => getRank(first) - getRank(second));
}

/** The daylight hours from `fromMs` on, best first. Wet hours are listed only when none is dry. */
function listRecommendableHours(
  hours: readonly RankedHour[],
  fromMs: number,
): RankedHour[] {
  const daylightHours = sortByRank(hours).filter(
    ({ time, isDaylight }) => isDaylight && Date.parse(time) >= fromMs,
  );
  const dryHours = daylightHours.filter(hour => !isWet(hour));
  return dryHours.length > 0 ? dryHours : daylightHours;
}

/** Returns the first of `hours` on the day of `timeMs`, else the first of all. */
function findFirstPreferringDay(
  hours: readonly RankedHour[],
  timeMs: number,
): RankedHour | null {
  return hours.find(({ time }) => isSameDay(time, timeMs)) ?? hours[0] ?? null;
}

/** Returns the best daylight hour from `fromMs` on: a dry one if there is one, and then one on the same day. */
export function findBestHour(
  hours: readonly RankedHour[],
  fromMs: number,
): RankedHour | null {
  return findFirstPreferringDay(listRecommendableHours(hours, fromMs), fromMs);
}

/** Returns the best dry hour that is clearly better than leaving at `departureMs`, today's if there is one. */
export function findBetterHour(
  hours: readonly RankedHour[],
  departureMs: number,
  nowMs: number,
): RankedHour | null {
  const chosen = findWeatherHour(hours, departureMs);
  if (!chosen) return null;
  const betterHours = listRecommendableHours(hours, nowMs).filter(
    hour =>
      !isWet(hour) &&
      (isWet(chosen) || hour.score - chosen.score >= MIN_SCORE_GAIN),
  );
  return findFirstPreferringDay(betterHours, nowMs);
}
