import { isSameDay } from 'date-fns/isSameDay';
import type { RankedHour } from '../../api';
import { t } from '../../i18n';
import {
  formatHour,
  formatTemperature,
  formatTimeAgo,
  type Units,
} from '../../lib/format';
import { isWet } from './bestHour';
import type { HourPlanTarget, LoadedHourPlan } from './hourPlanSource';

export function joinPhrases(phrases: (string | null | false)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** The share of the route in the light that the hour's weighting seeks. Null after dark. */
export function getLightShare({ isDaylight, weighting, shadePct }: RankedHour) {
  if (!isDaylight) return null;
  const percent = Math.round(shadePct);
  return weighting === 'winter'
    ? ({ light: 'sun', percent: 100 - percent } as const)
    : ({ light: 'shade', percent } as const);
}

export function describeLight(hour: RankedHour): string {
  const share = getLightShare(hour);
  return share
    ? `${share.percent}% ${t(`planner:light.${share.light}`)}`
    : t('planner:light.dark');
}

export function describeRain(hour: RankedHour): string | null {
  if (!isWet(hour)) return null;
  return t(hour.weather?.isThunderstorm ? 'planner:thunder' : 'planner:rain');
}

/** "Feels like 24° · UV 1". Empty without a forecast. */
export function describeWeather(
  { weather }: RankedHour,
  units: Units,
  length: 'long' | 'short' = 'long',
): string {
  if (!weather) return '';
  const { feelsC, uv } = weather;
  return joinPhrases([
    feelsC !== null &&
      t(`planner:feels.${length}`, {
        temperature: formatTemperature(feelsC, units),
      }),
    uv !== null && t('planner:uv', { uv: Math.round(uv) }),
  ]);
}

/** "Feels like 24° · UV 1 · 88% shade". */
export function describeConditions(hour: RankedHour, units: Units): string {
  return joinPhrases([
    describeWeather(hour, units),
    describeLight(hour),
    describeRain(hour),
  ]);
}

/** "7 PM", or "7 AM tomorrow". */
export function formatUpcomingHour(timeMs: number, nowMs: number): string {
  const time = formatHour(timeMs);
  return isSameDay(timeMs, nowMs) ? time : t('planner:tomorrowAt', { time });
}

export function describeTarget(target: HourPlanTarget): string {
  if (target.kind === 'route')
    return t('planner:target.route', { name: target.planned.name });
  return target.name === null
    ? t('planner:target.nearby')
    : t('planner:target.area', { name: target.name });
}

/** Says why the plan is less certain than usual, or returns null when it is not. */
export function describeCaveat(
  { forecastFetchedAt, isStored, notices }: LoadedHourPlan,
  nowMs: number,
): string | null {
  if (forecastFetchedAt === null) return t('planner:caveats.noForecast');
  const age = formatTimeAgo(Date.parse(forecastFetchedAt), nowMs);
  if (isStored) return t('planner:caveats.offline', { age });
  return notices.includes('weather_stale')
    ? t('planner:caveats.stale', { age })
    : null;
}
