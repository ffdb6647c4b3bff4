import { getDistanceM, type LatLng } from '../../../lib/geo';
import type { Metric } from './arcCost';
import type { CostField } from './costField';
import type { CorridorGraph } from './graph';

// An exact search to a further point visits most of the corridor and blocks the screen.
const MAX_EXACT_SEARCH_M = 2_000;
// Greater weights are faster still, but give up much of the shade.
const FAR_DISTANCE_WEIGHTS = { comfort: 2, length: 1.5 };
// A field holds one slot's costs for the whole way. This keeps the search narrow when the next slot's are higher.
const FAR_FIELD_WEIGHT = 1.1;

/** Estimates the cost that remains from `node`. An overestimate makes the search faster, and its result may cost more. */
export type CostEstimator = (node: number, slot: number) => number;

/** Estimates from the straight line to `goal`. `directM` is the straight length of the way that is sought. */
export function createDistanceEstimator(
  { nodes }: CorridorGraph,
  goal: LatLng,
  directM: number,
  metric: Metric,
): CostEstimator {
  const weight =
    directM > MAX_EXACT_SEARCH_M ? FAR_DISTANCE_WEIGHTS[metric] : 1;
  return node => weight * getDistanceM(nodes[node], goal);
}

/** Estimates from the network, so the search follows the best way and its time grows only with that way's length. */
export function createFieldEstimator(
  { lengthCosts, comfortCostsBySlot }: CostField,
  directM: number,
  metric: Metric,
): CostEstimator {
  if (directM <= MAX_EXACT_SEARCH_M) {
    return node => lengthCosts[node];
  }
  return metric === 'length'
    ? node => FAR_FIELD_WEIGHT * lengthCosts[node]
    : (node, slot) => FAR_FIELD_WEIGHT * comfortCostsBySlot[slot][node];
}
