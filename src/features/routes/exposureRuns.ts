import type { Segment } from '../../api';

export type ExposureLength = Pick<Segment, 'exposure' | 'lengthM'>;

/** Joins neighbours of equal exposure, and gives a part shorter than `minLengthM` to the run before it. */
export function joinExposureRuns(
  parts: readonly ExposureLength[],
  minLengthM = 0,
): ExposureLength[] {
  const runs: ExposureLength[] = [];
  for (const { exposure, lengthM } of parts) {
    const previous = runs[runs.length - 1];
    if (previous && (previous.exposure === exposure || lengthM < minLengthM)) {
      previous.lengthM += lengthM;
    } else {
      runs.push({ exposure, lengthM });
    }
  }
  return runs;
}

export function sumLengthM(parts: readonly { lengthM: number }[]): number {
  return parts.reduce((totalM, part) => totalM + part.lengthM, 0);
}
