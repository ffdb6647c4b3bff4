import Flatbush from 'flatbush';
import type { Corridor } from '../../../api/types';
import { decodePolyline, measureLine, type LatLng } from '../../../lib/geo';
import type { Task } from '../slicedTask';
import {
  TIERS,
  getEdge,
  type CorridorGraph,
  type IndexBlock,
  type Topology,
} from './graph';

// The items that one step of the task handles, in a few milliseconds without a JIT.
const BLOCK_SIZE = 2_000;
// Each coordinate of an encoded polyline ends with its only character from "?" to "^".
const POLYLINE_BLOCK = new RegExp(`(?:[_-~]*[?-^]){1,${2 * BLOCK_SIZE}}`, 'g');

function* decodePoints(polyline: string): Task<LatLng[]> {
  const points: LatLng[] = [];
  for (const [block] of polyline.matchAll(POLYLINE_BLOCK)) {
    // A block is encoded relative to the last point of the previous block.
    const origin = points[points.length - 1] ?? { lat: 0, lng: 0 };
    for (const point of decodePolyline(block)) {
      point.lat += origin.lat;
      point.lng += origin.lng;
      points.push(point);
    }
    yield;
  }
  return points;
}

/** Returns the running totals of `counts`, starting with 0. */
function accumulateCounts(counts: ArrayLike<number>): Int32Array {
  const offsets = new Int32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index++) {
    offsets[index + 1] = offsets[index] + counts[index];
  }
  return offsets;
}

function* buildTopology(
  { edges }: Corridor,
  nodeCount: number,
): Task<Topology> {
  const arcCount = 2 * edges.fromNodeDelta.length;
  const arcTails = new Int32Array(arcCount);
  const arcHeads = new Int32Array(arcCount);
  const degrees = new Int32Array(nodeCount);
  let fromNode = 0;
  edges.fromNodeDelta.forEach((delta, edge) => {
    fromNode += delta;
    const toNode = fromNode + edges.toNodeOffset[edge];
    arcTails[2 * edge] = arcHeads[2 * edge + 1] = fromNode;
    arcHeads[2 * edge] = arcTails[2 * edge + 1] = toNode;
    degrees[fromNode]++;
    degrees[toNode]++;
  });
  yield;

  const arcOffsets = accumulateCounts(degrees);
  const outgoingArcs = new Int32Array(arcCount);
  arcTails.forEach((node, arc) => {
    outgoingArcs[arcOffsets[node] + --degrees[node]] = arc;
  });
  yield;
  return { arcTails, arcHeads, arcOffsets, outgoingArcs };
}

function addBoundingBox(boxes: Flatbush, points: readonly LatLng[]): void {
  let { lng: west, lng: east, lat: south, lat: north } = points[0];
  for (const { lat, lng } of points) {
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  boxes.add(west, south, east, north);
}

/** One R-tree cannot be built in steps, so each block of items has its own. */
function* buildSpatialIndex(
  itemCount: number,
  getPoints: (item: number) => readonly LatLng[],
): Task<IndexBlock[]> {
  const index: IndexBlock[] = [];
  for (let firstItem = 0; firstItem < itemCount; firstItem += BLOCK_SIZE) {
    const endItem = Math.min(firstItem + BLOCK_SIZE, itemCount);
    const boxes = new Flatbush(endItem - firstItem);
    for (let item = firstItem; item < endItem; item++) {
      addBoundingBox(boxes, getPoints(item));
    }
    boxes.finish();
    index.push({ firstItem, boxes });
    yield;
  }
  return index;
}

/** Labels the nodes that edges up to `maxTier` connect, ignoring their direction. Labels start at 1. */
function* labelComponents(
  { edges: { forward, backward } }: Corridor,
  { arcHeads, arcOffsets, outgoingArcs }: Topology,
  maxTier: number,
): Task<Int32Array> {
  const isUsable = (tier: number) =>
    tier !== TIERS.forbidden && tier <= maxTier;
  const labels = new Int32Array(arcOffsets.length - 1);
  let visitedCount = 0;
  for (let root = 0; root < labels.length; root++) {
    if (labels[root] !== 0) {
      continue;
    }
    labels[root] = root + 1;
    const stack = [root];
    for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
      for (
        let index = arcOffsets[node];
        index < arcOffsets[node + 1];
        index++
      ) {
        const arc = outgoingArcs[index];
        const head = arcHeads[arc];
        if (
          labels[head] === 0 &&
          (isUsable(forward.tier[getEdge(arc)]) ||
            isUsable(backward.tier[getEdge(arc)]))
        ) {
          labels[head] = labels[root];
          stack.push(head);
        }
      }
      if (++visitedCount % BLOCK_SIZE === 0) {
        yield;
      }
    }
  }
  return labels;
}

/** Throws when `corridor` has no edge. */
export function* buildCorridorGraph(corridor: Corridor): Task<CorridorGraph> {
  const { edges, amenities } = corridor;
  const edgeCount = edges.fromNodeDelta.length;
  if (edgeCount === 0) {
    throw new RangeError('corridor must contain at least one edge');
  }
  const nodes = yield* decodePoints(corridor.nodePolyline);
  const interiorPoints = yield* decodePoints(edges.interiorPolyline);
  const interiorOffsets = accumulateCounts(edges.interiorPointCount);
  const topology = yield* buildTopology(corridor, nodes.length);
  const getEdgeLine = (edge: number) =>
    measureLine([
      nodes[topology.arcTails[2 * edge]],
      ...interiorPoints.slice(interiorOffsets[edge], interiorOffsets[edge + 1]),
      nodes[topology.arcHeads[2 * edge]],
    ]);

  const edgeLengthsM = new Float64Array(edgeCount);
  const edgeIndex = yield* buildSpatialIndex(edgeCount, edge => {
    const { points, lengthM } = getEdgeLine(edge);
    edgeLengthsM[edge] = lengthM;
    return points;
  });
  const amenityIndex = yield* buildSpatialIndex(amenities.length, item => [
    amenities[item],
  ]);
  const componentLabels = [
    yield* labelComponents(corridor, topology, TIERS.compliant),
  ];
  for (const tier of [TIERS.overGradeCap, TIERS.steps]) {
    const hasTier =
      edges.forward.tier.includes(tier) || edges.backward.tier.includes(tier);
    componentLabels[tier] = hasTier
      ? yield* labelComponents(corridor, topology, tier)
      : componentLabels[tier - 1];
  }
  return {
    ...topology,
    corridor,
    slotStartsMs: corridor.slotStartTimes.map(time => Date.parse(time)),
    nodes,
    edgeLengthsM,
    edgeIndex,
    amenityIndex,
    componentLabels,
    getEdgeLine,
  };
}
