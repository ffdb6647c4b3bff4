import FlatQueue from 'flatqueue';
import { getDistanceM, type LatLng } from '../../../lib/geo';
import { getSlot, type CorridorGraph } from './graph';
import type { EdgePosition } from './snap';

const TIERS = { forbidden: -1, compliant: 0, overGradeCap: 1, steps: 2 };
// When a limit must be exceeded, this keeps the excess as short as possible.
const TIER_COST_PER_M = 30;
// Leaving the mapped ways costs this much more than walking on them.
const OFFSET_COST_PER_M = 4;
// A traversal this short only touches a node, so the edge's limits do not apply to it.
const NEGLIGIBLE_LENGTH_M = 0.5;

/** A move along part of an edge. It runs backward when `toM` is less than `fromM`. */
export interface Traversal {
  edge: number;
  fromM: number;
  toM: number;
}

export interface SearchTarget<Value> extends EdgePosition {
  value: Value;
  /** The cost that remains after this target is reached. */
  remainingCost: number;
}

export interface SearchRequest<Value> {
  origins: EdgePosition[];
  targets: SearchTarget<Value>[];
  /** A point that no target's `remainingCost` underestimates the distance to. It steers the search. */
  goal: LatLng | null;
  /** Multiplies the distance to `goal`. Above 1, the search is faster and its result may cost more. */
  heuristicWeight: number;
  metric: 'comfort' | 'length';
  departureMs: number;
  /** The longest way that is worth taking to stay within the grade cap. Steps are avoided at any length. */
  maxDetourLengthM: number;
}

export interface SearchResult<Value> {
  traversals: Traversal[];
  lengthM: number;
  value: Value;
}

/** The best known way to a point, as a list linked back to an origin. */
interface Label {
  cost: number;
  lengthM: number;
  timeMs: number;
  traversal: Traversal | null;
  previous: Label | null;
}

function listTraversals(lastLabel: Label): Traversal[] {
  const traversals: Traversal[] = [];
  for (
    let label: Label | null = lastLabel;
    label?.traversal;
    label = label.previous
  ) {
    if (
      Math.abs(label.traversal.toM - label.traversal.fromM) >=
      NEGLIGIBLE_LENGTH_M
    ) {
      traversals.push(label.traversal);
    }
  }
  return traversals.reverse();
}

/** A* over the arcs up to `maxTier`, each costed for the time at which the walker reaches it. */
function searchTier<Value>(
  graph: CorridorGraph,
  request: SearchRequest<Value>,
  maxTier: number,
  maxLengthM: number,
): SearchResult<Value> | null {
  const { forward, backward } = graph.corridor.edges;
  const targetsByEdge = new Map<number, SearchTarget<Value>[]>();
  for (const target of request.targets) {
    targetsByEdge.set(target.edge, [
      ...(targetsByEdge.get(target.edge) ?? []),
      target,
    ]);
  }
  const labels = new Map<number, Label>();
  const settledNodes = new Set<number>();
  const queue = new FlatQueue<number>();
  const best: { cost: number; label?: Label; value?: Value } = {
    cost: Infinity,
  };

  function extendLabel(
    label: Label,
    slot: number,
    traversal: Traversal,
  ): Label | null {
    const { edge, fromM, toM } = traversal;
    const direction = toM < fromM ? backward : forward;
    const lengthM = Math.abs(toM - fromM);
    const tier = lengthM < NEGLIGIBLE_LENGTH_M ? 0 : direction.tier[edge];
    if (
      tier === TIERS.forbidden ||
      tier > maxTier ||
      label.lengthM + lengthM > maxLengthM
    ) {
      return null;
    }
    const costPerM =
      request.metric === 'length'
        ? 1
        : direction.costTenthsPerM[slot][edge] / 10;
    return {
      cost: label.cost + lengthM * (costPerM + tier * TIER_COST_PER_M),
      lengthM: label.lengthM + lengthM,
      timeMs: label.timeMs + lengthM * direction.paceSPerKm[edge],
      traversal,
      previous: label,
    };
  }

  function reachTargets(
    label: Label,
    slot: number,
    edge: number,
    fromM: number,
  ) {
    targetsByEdge
      .get(edge)
      ?.forEach(({ alongM, offsetM, remainingCost, value }) => {
        const reached = extendLabel(label, slot, { edge, fromM, toM: alongM });
        const cost =
          (reached?.cost ?? Infinity) +
          offsetM * OFFSET_COST_PER_M +
          remainingCost;
        if (reached && cost < best.cost) {
          Object.assign(best, { cost, label: reached, value });
        }
      });
  }

  function reachNode(
    label: Label,
    slot: number,
    node: number,
    traversal: Traversal,
  ) {
    const reached = settledNodes.has(node)
      ? null
      : extendLabel(label, slot, traversal);
    if (reached && reached.cost < (labels.get(node)?.cost ?? Infinity)) {
      labels.set(node, reached);
      const estimate = request.goal
        ? getDistanceM(graph.nodes[node], request.goal)
        : 0;
      queue.push(node, reached.cost + request.heuristicWeight * estimate);
    }
  }

  for (const { edge, alongM, offsetM } of request.origins) {
    const timeMs = request.departureMs;
    const cost = offsetM * OFFSET_COST_PER_M;
    const label = { cost, lengthM: 0, timeMs, traversal: null, previous: null };
    const slot = getSlot(graph, timeMs);
    const { lengthM } = graph.getEdgeLine(edge);
    reachTargets(label, slot, edge, alongM);
    reachNode(label, slot, graph.arcTails[2 * edge], {
      edge,
      fromM: alongM,
      toM: 0,
    });
    reachNode(label, slot, graph.arcTails[2 * edge + 1], {
      edge,
      fromM: alongM,
      toM: lengthM,
    });
  }

  while ((queue.peekValue() ?? Infinity) < best.cost) {
    const node = queue.pop() ?? -1;
    const label = labels.get(node);
    if (!label || settledNodes.has(node)) {
      continue;
    }
    settledNodes.add(node);
    const slot = getSlot(graph, label.timeMs);
    for (
      let index = graph.arcOffsets[node];
      index < graph.arcOffsets[node + 1];
      index++
    ) {
      const arc = graph.outgoingArcs[index];
      const edge = Math.floor(arc / 2);
      const isBackward = arc % 2 === 1;
      const { lengthM } = graph.getEdgeLine(edge);
      const fromM = isBackward ? lengthM : 0;
      const head = graph.arcTails[isBackward ? arc - 1 : arc + 1];
      reachTargets(label, slot, edge, fromM);
      reachNode(label, slot, head, { edge, fromM, toM: lengthM - fromM });
    }
  }

  const { label, value } = best;
  return label && value !== undefined
    ? { traversals: listTraversals(label), lengthM: label.lengthM, value }
    : null;
}

/** Finds the cheapest way to any target, using the lowest tier that connects. */
export function searchCorridor<Value>(
  graph: CorridorGraph,
  request: SearchRequest<Value>,
): SearchResult<Value> | null {
  if (request.origins.length === 0 || request.targets.length === 0) {
    return null;
  }
  return (
    searchTier(graph, request, TIERS.compliant, request.maxDetourLengthM) ??
    searchTier(graph, request, TIERS.overGradeCap, Infinity) ??
    searchTier(graph, request, TIERS.steps, Infinity)
  );
}
