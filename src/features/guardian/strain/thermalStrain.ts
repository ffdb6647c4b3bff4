import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Exposure, Persona, WeatherHour } from '../../../api/types';
import { clamp } from '../../../lib/clamp';

export const MAX_STRAIN = 100;
export const HEAT_THRESHOLD_C = 28;
export const COLD_THRESHOLD_C = 0;

const HEAT_PER_DEGREE_MINUTE = 0.2;
const COLD_PER_DEGREE_MINUTE = 0.08;
const DECAY_PER_MINUTE = 0.5;
const SUN_FACTORS: Record<Exposure, number> = {
  shaded: 1,
  partial: 1.25,
  exposed: 1.5,
};
/** Older people, infants and dogs regulate their temperature less well. */
const PERSONA_FACTORS: Record<Persona, number> = {
  walker: 1,
  runner: 1,
  cyclist: 1,
  senior: 1.5,
  stroller: 1.5,
  pet: 1.5,
};

export interface ThermalStrain {
  heat: number;
  cold: number;
  /** Total time spent above HEAT_THRESHOLD_C. */
  hotDurationS: number;
  /** Total time spent below COLD_THRESHOLD_C. */
  coldDurationS: number;
}

export const NO_THERMAL_STRAIN: ThermalStrain = {
  heat: 0,
  cold: 0,
  hotDurationS: 0,
  coldDurationS: 0,
};

export interface ExposureInterval {
  startMs: number;
  endMs: number;
  /** Null off the route. Unknown exposure counts as full sun. */
  exposure: Exposure | null;
}

export type ForecastHour = Pick<WeatherHour, 'time' | 'feelsC' | 'isDay'>;

/**
 * Integrates heat and cold over `interval`, one forecast hour at a time, so the result does not
 * depend on how a walk is cut into intervals. Time without a forecast neither adds nor decays.
 */
export function advanceThermalStrain(
  strain: ThermalStrain,
  interval: ExposureInterval,
  hours: readonly ForecastHour[],
  persona: Persona,
): ThermalStrain {
  let next = strain;
  for (const { time, feelsC, isDay } of hours) {
    const hourStartMs = Date.parse(time);
    if (hourStartMs >= interval.endMs) break;
    const overlapMs =
      Math.min(interval.endMs, hourStartMs + millisecondsInHour) -
      Math.max(interval.startMs, hourStartMs);
    if (overlapMs <= 0 || feelsC === null) continue;

    const sunFactor = isDay ? SUN_FACTORS[interval.exposure ?? 'exposed'] : 1;
    const personaFactor = PERSONA_FACTORS[persona];
    const heatPerMinute =
      HEAT_PER_DEGREE_MINUTE *
      (feelsC - HEAT_THRESHOLD_C) *
      sunFactor *
      personaFactor;
    const coldPerMinute =
      COLD_PER_DEGREE_MINUTE * (COLD_THRESHOLD_C - feelsC) * personaFactor;
    next = {
      heat: advancePart(next.heat, heatPerMinute, overlapMs),
      cold: advancePart(next.cold, coldPerMinute, overlapMs),
      hotDurationS:
        next.hotDurationS + (heatPerMinute > 0 ? overlapMs / 1000 : 0),
      coldDurationS:
        next.coldDurationS + (coldPerMinute > 0 ? overlapMs / 1000 : 0),
    };
  }
  return next;
}

function advancePart(
  value: number,
  gainPerMinute: number,
  durationMs: number,
): number {
  const changePerMinute = gainPerMinute > 0 ? gainPerMinute : -DECAY_PER_MINUTE;
  return clamp(
    value + (changePerMinute * durationMs) / millisecondsInMinute,
    0,
    MAX_STRAIN,
  );
}
