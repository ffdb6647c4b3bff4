import type { Persona, Segment } from '../../../api/types';
import { HIGH_STRAIN, sumStrain } from './strain';
import {
  advanceThermalStrain,
  NO_THERMAL_STRAIN,
  type ForecastHour,
} from './thermalStrain';

/** Long segments are cut into steps, so the warning's time is right to the minute. */
const STEP_MS = 30_000;

export interface StrainForecast {
  cause: 'heat' | 'cold';
  /** Time from departure until strain is high. */
  afterS: number;
}

/** Returns when the weather alone takes strain to HIGH_STRAIN on a route, or null if it never does. */
export function forecastHighStrain(
  segments: readonly Pick<Segment, 'durationS' | 'exposure'>[],
  departureMs: number,
  hours: readonly ForecastHour[],
  persona: Persona,
): StrainForecast | null {
  let thermal = NO_THERMAL_STRAIN;
  let timeMs = departureMs;
  for (const { durationS, exposure } of segments) {
    const segmentEndMs = timeMs + durationS * 1000;
    while (timeMs < segmentEndMs) {
      const endMs = Math.min(timeMs + STEP_MS, segmentEndMs);
      thermal = advanceThermalStrain(
        thermal,
        { startMs: timeMs, endMs, exposure },
        hours,
        persona,
      );
      timeMs = endMs;
      if (sumStrain(thermal) >= HIGH_STRAIN) {
        return {
          cause: thermal.heat >= thermal.cold ? 'heat' : 'cold',
          afterS: (timeMs - departureMs) / 1000,
        };
      }
    }
  }
  return null;
}
