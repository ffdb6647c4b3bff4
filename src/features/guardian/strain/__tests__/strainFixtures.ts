import { appendHeartRateSample, type HeartRateSample } from '../effortStrain';
import type { ForecastHour } from '../thermalStrain';

export const START_MS = Date.parse('2027-07-15T12:00:00Z');
export const MINUTE_MS = 60_000;

/** One daylight forecast hour per temperature, from START_MS. */
export function createHours(...feelsCs: (number | null)[]): ForecastHour[] {
  return feelsCs.map((feelsC, index) => ({
    time: new Date(START_MS + index * 60 * MINUTE_MS).toISOString(),
    feelsC,
    isDay: true,
  }));
}

/** Samples `getBpm` from START_MS to `durationS` inclusive. A null value is a missing reading. */
export function recordHeartRate(
  durationS: number,
  getBpm: (elapsedS: number) => number | null,
  intervalS = 1,
): HeartRateSample[] {
  let samples: HeartRateSample[] = [];
  for (let elapsedS = 0; elapsedS <= durationS; elapsedS += intervalS) {
    const bpm = getBpm(elapsedS);
    if (bpm !== null)
      samples = appendHeartRateSample(samples, {
        timeMs: START_MS + elapsedS * 1000,
        bpm,
      });
  }
  return samples;
}
