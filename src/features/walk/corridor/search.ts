import FlatQueue from 'flatqueue';
import { getCostPerM, type Metric } from './arcCost';
import type { CostEstimator } from './costEstimate';
import {
  TIERS,
  getEdge,
  getSlot,
  isBackwardArc,
  type CorridorGraph,
} from './graph';
import type { EdgePosition } from './snap';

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
  estimateCost: CostEstimator;
  metric: Metric;
  departureMs: number;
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
  ): Label {
    const { edge, fromM, toM } = traversal;
    const direction = toM < fromM ? backward : forward;
    const lengthM = Math.abs(toM - fromM);
    const costPerM =
      lengthM < NEGLIGIBLE_LENGTH_M
        ? 1
        : getCostPerM(direction, edge, request.metric, slot, maxTier);
    return {
      cost: label.cost + lengthM * costPerM,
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
        const cost = reached.cost + offsetM * OFFSET_COST_PER_M + remainingCost;
        if (cost < best.cost) {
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
    if (settledNodes.has(node)) {
      return;
    }
    const reached = extendLabel(label, slot, traversal);
    if (reached.cost < (labels.get(node)?.cost ?? Infinity)) {
      labels.set(node, reached);
      queue.push(node, reached.cost + request.estimateCost(node, slot));
    }
  }

  for (const { edge, alongM, offsetM } of request.origins) {
    const timeMs = request.departureMs;
    const cost = offsetM * OFFSET_COST_PER_M;
    const label = { cost, lengthM: 0, timeMs, traversal: null, previous: null };
    const slot = getSlot(graph, timeMs);
    const lengthM = graph.edgeLengthsM[edge];
    reachTargets(label, slot, edge, alongM);
    reachNode(label, slot, graph.arcTails[2 * edge], {
      edge,
      fromM: alongM,
      toM: 0,
    });
    reachNode(label, slot, graph.arcHeads[2 * edge], {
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
      const edge = getEdge(arc);
      const lengthM = graph.edgeLengthsM[edge];
      const fromM = isBackwardArc(arc) ? lengthM : 0;
      const head = graph.arcHeads[arc];
      reachTargets(label, slot, edge, fromM);
      reachNode(label, slot, head, { edge, fromM, toM: lengthM - fromM });
    }
  }

  const { label, value } = best;
  return label && value !== undefined
    ? { traversals: listTraversals(label), lengthM: label.lengthM, value }
    : null;
}

/** Rules out a search that would fail only after visiting the whole corridor. */
function mayConnect(
  { componentLabels, arcTails, arcHeads }: CorridorGraph,
  { origins, targets }: SearchRequest<unknown>,
  maxTier: number,
): boolean {
  const labels = componentLabels[maxTier];
  const listLabels = ({ edge }: EdgePosition) => [
    labels[arcTails[2 * edge]],
    labels[arcHeads[2 * edge]],
  ];
  const originLabels = new Set(origins.flatMap(listLabels));
  return targets.flatMap(listLabels).some(label => originLabels.has(label));
}

/** Finds the cheapest way to any target in the lowest tier that connects, however long that way is. */
export function searchCorridor<Value>(
  graph: CorridorGraph,
  request: SearchRequest<Value>,
): SearchResult<Value> | null {
  for (const maxTier of [TIERS.compliant, TIERS.overGradeCap, TIERS.steps]) {
    const result =
      mayConnect(graph, request, maxTier) &&
      searchTier(graph, request, maxTier);
    if (result) {
      return result;
    }
  }
  return null;
}
