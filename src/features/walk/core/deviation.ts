/** Under this offset the walker is on the route again. */
export const ON_ROUTE_M = 20;
// Noise among tall buildings reaches the lower offset for some seconds, but rarely the higher one.
export const FAR_M = 35;
const FAR_DURATION_MS = 30_000;
const VERY_FAR_M = 50;
const VERY_FAR_DURATION_MS = 8_000;
const ACCURACY_FACTOR = 1.5;

export interface Deviation {
  isOffRoute: boolean;
  farSinceMs: number | null;
  veryFarSinceMs: number | null;
}

export const NO_DEVIATION: Deviation = {
  isOffRoute: false,
  farSinceMs: null,
  veryFarSinceMs: null,
};

interface OffsetSample {
  offsetM: number;
  accuracyM: number;
  timestampMs: number;
}

export function updateDeviation(
  deviation: Deviation,
  sample: OffsetSample,
): Deviation {
  const { offsetM, accuracyM, timestampMs } = sample;
  if (offsetM < ON_ROUTE_M) {
    return NO_DEVIATION;
  }
  const getSinceMs = (thresholdM: number, sinceMs: number | null) =>
    offsetM > Math.max(thresholdM, ACCURACY_FACTOR * accuracyM)
      ? (sinceMs ?? timestampMs)
      : null;
  const farSinceMs = getSinceMs(FAR_M, deviation.farSinceMs);
  const veryFarSinceMs = getSinceMs(VERY_FAR_M, deviation.veryFarSinceMs);
  return {
    isOffRoute:
      deviation.isOffRoute ||
      timestampMs - (farSinceMs ?? Infinity) >= FAR_DURATION_MS ||
      timestampMs - (veryFarSinceMs ?? Infinity) >= VERY_FAR_DURATION_MS,
    farSinceMs,
    veryFarSinceMs,
  };
}
