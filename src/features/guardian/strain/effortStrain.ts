import type { Persona } from '../../../api/types';
import { clamp } from '../../../lib/clamp';
import { MAX_STRAIN } from './thermalStrain';

/** A reading older than this is absent. */
export const READING_LIFETIME_MS = 15_000;

const SUSTAINED_DURATION_MS = 180_000;
const MEAN_DURATION_MS = 15_000;
/** A wrist sensor drops out briefly. A longer gap restarts the three minutes. */
const MAX_READING_GAP_MS = 45_000;

const WALKING_EFFORT = { thresholdPct: 65, strainPerPct: 3.5 };
const TRAINING_EFFORT = { thresholdPct: 78, strainPerPct: 4.5 };

export interface HeartRateSample {
  timeMs: number;
  bpm: number;
}

interface HeartRateProfile {
  birthYear: number | null;
  maxHeartRateBpm: number | null;
}

/** Returns the user's own maximum, else 208 − 0.7 × age, else null. */
export function getMaxHeartRateBpm(
  { birthYear, maxHeartRateBpm }: HeartRateProfile,
  nowMs: number,
): number | null {
  if (maxHeartRateBpm !== null) return maxHeartRateBpm;
  if (birthYear === null) return null;
  return 208 - 0.7 * (new Date(nowMs).getFullYear() - birthYear);
}

/** Appends `sample`, keeping only the unbroken run of samples that the last three minutes need. */
export function appendHeartRateSample(
  samples: readonly HeartRateSample[],
  sample: HeartRateSample,
): HeartRateSample[] {
  const previous = samples[samples.length - 1];
  if (!previous) return [sample];
  const gapMs = sample.timeMs - previous.timeMs;
  if (gapMs < 0 || gapMs > MAX_READING_GAP_MS) return [sample];
  const oldestTimeMs =
    sample.timeMs - SUSTAINED_DURATION_MS - MAX_READING_GAP_MS;
  return [...samples.filter(({ timeMs }) => timeMs >= oldestTimeMs), sample];
}

/** Returns the newest reading, or null when it has expired. */
export function getCurrentBpm(
  samples: readonly HeartRateSample[],
  nowMs: number,
): number | null {
  const newest = samples[samples.length - 1];
  return newest && nowMs - newest.timeMs <= READING_LIFETIME_MS
    ? newest.bpm
    : null;
}

/**
 * Returns the lowest 15 s mean of the last three minutes, or null until `samples` spans them.
 * Means are weighted by time, so they do not depend on the sensor's rate.
 */
export function getSustainedBpm(
  samples: readonly HeartRateSample[],
  nowMs: number,
): number | null {
  const startMs = nowMs - SUSTAINED_DURATION_MS;
  const oldest = samples[0];
  if (
    !oldest ||
    oldest.timeMs > startMs ||
    getCurrentBpm(samples, nowMs) === null
  )
    return null;

  let lowestBpm = Infinity;
  for (let fromMs = startMs; fromMs < nowMs; fromMs += MEAN_DURATION_MS) {
    const meanBpm = computeMeanBpm(samples, fromMs, fromMs + MEAN_DURATION_MS);
    if (meanBpm !== null) lowestBpm = Math.min(lowestBpm, meanBpm);
  }
  return lowestBpm;
}

/** Each sample holds until the next one or until it expires. */
function computeMeanBpm(
  samples: readonly HeartRateSample[],
  fromMs: number,
  toMs: number,
): number | null {
  let weightedSum = 0;
  let coveredMs = 0;
  samples.forEach(({ timeMs, bpm }, index) => {
    if (timeMs >= toMs || timeMs + READING_LIFETIME_MS <= fromMs) return;
    const endMs = Math.min(
      samples[index + 1]?.timeMs ?? toMs,
      timeMs + READING_LIFETIME_MS,
      toMs,
    );
    const durationMs = Math.max(0, endMs - Math.max(timeMs, fromMs));
    weightedSum += bpm * durationMs;
    coveredMs += durationMs;
  });
  return coveredMs > 0 ? weightedSum / coveredMs : null;
}

/** Converts a sustained percentage of the maximum heart rate to strain. */
export function computeEffortStrain(
  sustainedPct: number,
  persona: Persona,
): number {
  const { thresholdPct, strainPerPct } =
    persona === 'runner' || persona === 'cyclist'
      ? TRAINING_EFFORT
      : WALKING_EFFORT;
  return clamp(strainPerPct * (sustainedPct - thresholdPct), 0, MAX_STRAIN);
}
