import type { Corridor } from '../../../api/types';
import { TIERS } from './graph';

// When a limit must be exceeded, this keeps the excess as short as possible.
const TIER_COST_PER_M = 30;

export type Metric = 'comfort' | 'length';

/** Returns the cost of one metre of `edge` in `direction`, which is infinite above `maxTier`. */
export function getCostPerM(
  direction: Corridor['edges']['forward'],
  edge: number,
  metric: Metric,
  slot: number,
  maxTier: number,
): number {
  const tier = direction.tier[edge];
  if (tier === TIERS.forbidden || tier > maxTier) {
    return Infinity;
  }
  const costPerM =
    metric === 'length' ? 1 : direction.costTenthsPerM[slot][edge] / 10;
  return costPerM + tier * TIER_COST_PER_M;
}
