import { METRES_PER_MILE, type Units } from '../../lib/format';
import type { LoopTarget } from './builderStore';

export const MIN_LOOP_DISTANCE_M = 500;
export const MAX_LOOP_DISTANCE_M = 30_000;

// The steps are finer at the short end, where most walks are.
const DISTANCE_STEPS_M: Record<Units, number[]> = {
  metric: [
    0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, 6, 7, 8, 9, 10, 12, 15, 18, 21, 25,
    30,
  ].map(km => km * 1000),
  imperial: [
    0.4, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 13, 15, 18,
  ].map(miles => Math.round(miles * METRES_PER_MILE)),
};
const DURATION_STEPS_S = [
  10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 75, 90, 105, 120, 150, 180,
].map(minutes => minutes * 60);

/** Returns the slider's steps, in metres or seconds, and the index of the one nearest to `target`. */
export function getLoopSteps(
  target: LoopTarget,
  units: Units,
): { steps: number[]; index: number } {
  const [steps, value] =
    target.kind === 'distance'
      ? [DISTANCE_STEPS_M[units], target.distanceM]
      : [DURATION_STEPS_S, target.durationS];
  const errors = steps.map(step => Math.abs(step - value));
  return { steps, index: errors.indexOf(Math.min(...errors)) };
}
