import type Flatbush from 'flatbush';
import type { Corridor } from '../../../api/types';
import { findFirstIndex } from '../../../lib/findFirstIndex';
import {
  METERS_PER_DEGREE,
  getMetersPerLngDegree,
  type LatLng,
  type MeasuredLine,
} from '../../../lib/geo';

/** How far an arc is beyond the persona's limits. */
export const TIERS = {
  forbidden: -1,
  compliant: 0,
  overGradeCap: 1,
  steps: 2,
} as const;

/** Bounding boxes of consecutive items, with longitude as x. */
export interface IndexBlock {
  firstItem: number;
  boxes: Flatbush;
}

/** An arc is an edge in one direction: `2 × edge`, plus 1 when backward. */
export interface Topology {
  /** The node that each arc leaves. */
  arcTails: Int32Array;
  /** The node that each arc arrives at. */
  arcHeads: Int32Array;
  /** The arcs that leave node `n` are `outgoingArcs[arcOffsets[n]]` up to `arcOffsets[n + 1]`. */
  arcOffsets: Int32Array;
  outgoingArcs: Int32Array;
}

/** A corridor with the indexes that searching needs. */
export interface CorridorGraph extends Topology {
  corridor: Corridor;
  slotStartsMs: number[];
  nodes: LatLng[];
  edgeLengthsM: Float64Array;
  edgeIndex: IndexBlock[];
  amenityIndex: IndexBlock[];
  /** By tier, then node. Nodes with different labels are not connected by edges up to that tier. */
  componentLabels: Int32Array[];
  getEdgeLine(edge: number): MeasuredLine;
}

export function getEdge(arc: number): number {
  return Math.floor(arc / 2);
}

export function isBackwardArc(arc: number): boolean {
  return arc % 2 === 1;
}

export function listOutgoingArcs(
  { arcOffsets, outgoingArcs }: Topology,
  node: number,
): Int32Array {
  return outgoingArcs.subarray(arcOffsets[node], arcOffsets[node + 1]);
}

/** Returns the time slot that contains `timeMs`, or the nearest one. */
export function getSlot(
  { slotStartsMs }: CorridorGraph,
  timeMs: number,
): number {
  return Math.max(
    0,
    findFirstIndex(slotStartsMs, startMs => startMs > timeMs) - 1,
  );
}

/** Returns the items of `index` whose box meets the square of `radiusM` around the position. */
export function searchNear(
  index: IndexBlock[],
  { lat, lng }: LatLng,
  radiusM: number,
): number[] {
  const latSpan = radiusM / METERS_PER_DEGREE;
  const lngSpan = radiusM / getMetersPerLngDegree(lat);
  const [west, east] = [lng - lngSpan, lng + lngSpan];
  const [south, north] = [lat - latSpan, lat + latSpan];
  const items: number[] = [];
  for (const { firstItem, boxes } of index) {
    if (
      boxes.minX <= east &&
      boxes.maxX >= west &&
      boxes.minY <= north &&
      boxes.maxY >= south
    ) {
      boxes
        .search(west, south, east, north)
        .forEach(item => items.push(firstItem + item));
    }
  }
  return items;
}
