import type { ElevationSample } from '../../api';
import { clamp } from '../../lib/clamp';
import { findFirstIndex } from '../../lib/findFirstIndex';
import type { Span } from '../../lib/guide';

/** The vertical axis spans at least this much, so that a flat route does not look like a hill. */
const MIN_ELEVATION_SPAN_M = 15;

export interface ChartBox {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartPoint {
  x: number;
  y: number;
}

/** Interpolates between samples. Returns null where the elevation is unknown. */
export function getElevationAt(
  samples: readonly ElevationSample[],
  alongM: number,
): number | null {
  if (samples.length < 2) {
    return null;
  }
  const index = clamp(
    findFirstIndex(samples, sample => sample.distanceAlongM >= alongM),
    1,
    samples.length - 1,
  );
  const [before, after] = [samples[index - 1], samples[index]];
  if (before.elevationM === null || after.elevationM === null) {
    return null;
  }
  const fraction = clamp(
    (alongM - before.distanceAlongM) /
      Math.max(1, after.distanceAlongM - before.distanceAlongM),
    0,
    1,
  );
  return before.elevationM + fraction * (after.elevationM - before.elevationM);
}

/** Returns null when no sample has an elevation. */
export function getElevationRange(
  samples: readonly ElevationSample[],
): { lowestM: number; highestM: number } | null {
  const elevationsM = samples.flatMap(sample => sample.elevationM ?? []);
  return elevationsM.length > 0
    ? { lowestM: Math.min(...elevationsM), highestM: Math.max(...elevationsM) }
    : null;
}

/** Maps distances and elevations to positions inside `box`. */
export function createChartScale(
  samples: readonly ElevationSample[],
  distanceM: number,
  box: ChartBox,
) {
  const { lowestM, highestM } = getElevationRange(samples) ?? {
    lowestM: 0,
    highestM: 0,
  };
  const spanM = Math.max(highestM - lowestM, MIN_ELEVATION_SPAN_M);
  const baseM = (lowestM + highestM - spanM) / 2;
  const width = box.right - box.left;
  const getX = (alongM: number) =>
    box.left + width * clamp(alongM / distanceM, 0, 1);
  const getY = (elevationM: number) =>
    box.bottom - ((box.bottom - box.top) * (elevationM - baseM)) / spanM;

  /** Returns one line for each run of known elevations within `span`, so that a gap stays a gap. */
  function buildLines({ startM, endM }: Span): ChartPoint[][] {
    const spanSamples = [
      { distanceAlongM: startM, elevationM: getElevationAt(samples, startM) },
      ...samples.filter(
        sample =>
          sample.distanceAlongM > startM && sample.distanceAlongM < endM,
      ),
      { distanceAlongM: endM, elevationM: getElevationAt(samples, endM) },
    ];
    const lines: ChartPoint[][] = [[]];
    for (const { distanceAlongM, elevationM } of spanSamples) {
      if (elevationM === null) {
        lines.push([]);
      } else {
        lines[lines.length - 1].push({
          x: getX(distanceAlongM),
          y: getY(elevationM),
        });
      }
    }
    return lines.filter(line => line.length > 1);
  }

  return {
    getX,
    getY,
    buildLines,
    getAlongM: (x: number) => distanceM * clamp((x - box.left) / width, 0, 1),
  };
}
