import FlatQueue from 'flatqueue';
import type { LatLng, MeasuredLine } from '../../../lib/geo';
import { getEndPoint, getStartPoint, isLoop } from '../core/legs';
import type { Task } from '../slicedTask';
import { getCostPerM, type Metric } from './arcCost';
import { TIERS, getEdge, isBackwardArc, type CorridorGraph } from './graph';
import { snapToEdges, type EdgePosition } from './snap';

const NODES_PER_STEP = 1_000;

/** The lowest cost from each node to `goal`. It is infinite where there is no way. */
export interface CostField {
  goal: LatLng;
  lengthCosts: Float32Array;
  comfortCostsBySlot: Float32Array[];
}

/** Dijkstra's algorithm from `targets` against the direction of travel, at the costs of `slot`. */
function* computeCostsToTargets(
  graph: CorridorGraph,
  targets: EdgePosition[],
  metric: Metric,
  slot: number,
): Task<Float32Array> {
  const { arcOffsets, outgoingArcs, arcHeads, edgeLengthsM } = graph;
  const { forward, backward } = graph.corridor.edges;
  const costs = new Float32Array(graph.nodes.length).fill(Infinity);
  const queue = new FlatQueue<number>();
  for (const { edge } of targets) {
    for (const node of [arcHeads[2 * edge], arcHeads[2 * edge + 1]]) {
      costs[node] = 0;
      queue.push(node, 0);
    }
  }
  const isSettled = new Uint8Array(costs.length);
  let settledCount = 0;
  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    if (isSettled[node]) {
      continue;
    }
    isSettled[node] = 1;
    for (let index = arcOffsets[node]; index < arcOffsets[node + 1]; index++) {
      const arc = outgoingArcs[index];
      const neighbor = arcHeads[arc];
      if (isSettled[neighbor]) {
        continue;
      }
      const edge = getEdge(arc);
      const incoming = isBackwardArc(arc) ? forward : backward;
      const cost =
        costs[node] +
        edgeLengthsM[edge] *
          getCostPerM(incoming, edge, metric, slot, TIERS.steps);
      if (cost < costs[neighbor]) {
        costs[neighbor] = cost;
        queue.push(neighbor, cost);
      }
    }
    if (++settledCount % NODES_PER_STEP === 0) {
      yield;
    }
  }
  return costs;
}

function* computeCostField(
  graph: CorridorGraph,
  goal: LatLng,
): Task<CostField> {
  const targets = snapToEdges(graph, goal);
  const lengthCosts = yield* computeCostsToTargets(graph, targets, 'length', 0);
  const comfortCostsBySlot: Float32Array[] = [];
  for (const slot of graph.slotStartsMs.keys()) {
    comfortCostsBySlot.push(
      yield* computeCostsToTargets(graph, targets, 'comfort', slot),
    );
  }
  return { goal, lengthCosts, comfortCostsBySlot };
}

/** Computes a field for each point that a walk along `line` can return to. */
export function* computeReturnCostFields(
  graph: CorridorGraph,
  line: MeasuredLine,
): Task<CostField[]> {
  const fields = [yield* computeCostField(graph, getStartPoint({ line }))];
  if (!isLoop({ line })) {
    fields.push(yield* computeCostField(graph, getEndPoint({ line })));
  }
  return fields;
}
