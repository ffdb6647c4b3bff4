import Flatbush from 'flatbush';
import type { Corridor } from '../../../api/types';
import { findFirstIndex } from '../../../lib/findFirstIndex';
import {
  METERS_PER_DEGREE,
  decodePolyline,
  getMetersPerLngDegree,
  measureLine,
  type LatLng,
  type MeasuredLine,
} from '../../../lib/geo';

/** A corridor with the indexes that searching needs. An arc is `2 × edge`, plus 1 when backward. */
export interface CorridorGraph {
  corridor: Corridor;
  slotStartsMs: number[];
  nodes: LatLng[];
  /** The node that each arc leaves. It arrives at the node that the opposite arc leaves. */
  arcTails: Int32Array;
  /** The arcs that leave node `n` are `outgoingArcs[arcOffsets[n]]` up to `arcOffsets[n + 1]`. */
  arcOffsets: Int32Array;
  outgoingArcs: Int32Array;
  /** Bounding boxes of the edges, with longitude as x. */
  edgeIndex: Flatbush;
  /** Null when the corridor has no amenity. */
  amenityIndex: Flatbush | null;
  getEdgeLine(edge: number): MeasuredLine;
}

function decodeArcTails({ edges }: Corridor): Int32Array {
  const arcTails = new Int32Array(2 * edges.fromNodeDelta.length);
  let fromNode = 0;
  edges.fromNodeDelta.forEach((delta, edge) => {
    fromNode += delta;
    arcTails[2 * edge] = fromNode;
    arcTails[2 * edge + 1] = fromNode + edges.toNodeOffset[edge];
  });
  return arcTails;
}

/** Returns the running totals of `counts`, starting with 0. */
function accumulateCounts(counts: ArrayLike<number>): Int32Array {
  const offsets = new Int32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index++) {
    offsets[index + 1] = offsets[index] + counts[index];
  }
  return offsets;
}

function groupArcsByNode(arcTails: Int32Array, nodeCount: number) {
  const counts = new Int32Array(nodeCount);
  arcTails.forEach(node => counts[node]++);
  const arcOffsets = accumulateCounts(counts);
  const outgoingArcs = new Int32Array(arcTails.length);
  arcTails.forEach((node, arc) => {
    outgoingArcs[arcOffsets[node] + --counts[node]] = arc;
  });
  return { arcOffsets, outgoingArcs };
}

function indexAmenities({ amenities }: Corridor): Flatbush | null {
  if (amenities.length === 0) {
    return null;
  }
  const index = new Flatbush(amenities.length);
  amenities.forEach(({ lat, lng }) => index.add(lng, lat));
  index.finish();
  return index;
}

/** Throws when `corridor` has no edge. */
export function buildCorridorGraph(corridor: Corridor): CorridorGraph {
  const nodes = decodePolyline(corridor.nodePolyline);
  const arcTails = decodeArcTails(corridor);
  const interiorPoints = decodePolyline(corridor.edges.interiorPolyline);
  const interiorOffsets = accumulateCounts(corridor.edges.interiorPointCount);
  const getEdgePoints = (edge: number) => [
    nodes[arcTails[2 * edge]],
    ...interiorPoints.slice(interiorOffsets[edge], interiorOffsets[edge + 1]),
    nodes[arcTails[2 * edge + 1]],
  ];

  const edgeCount = arcTails.length / 2;
  const edgeIndex = new Flatbush(edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    const points = getEdgePoints(edge);
    const lats = points.map(point => point.lat);
    const lngs = points.map(point => point.lng);
    edgeIndex.add(
      Math.min(...lngs),
      Math.min(...lats),
      Math.max(...lngs),
      Math.max(...lats),
    );
  }
  edgeIndex.finish();

  // A search touches a small part of the corridor, so an edge is measured on first use.
  const edgeLines = new Map<number, MeasuredLine>();
  return {
    corridor,
    slotStartsMs: corridor.slotStartTimes.map(time => Date.parse(time)),
    nodes,
    arcTails,
    ...groupArcsByNode(arcTails, nodes.length),
    edgeIndex,
    amenityIndex: indexAmenities(corridor),
    getEdgeLine(edge) {
      const line = edgeLines.get(edge) ?? measureLine(getEdgePoints(edge));
      edgeLines.set(edge, line);
      return line;
    },
  };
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
  index: Flatbush,
  { lat, lng }: LatLng,
  radiusM: number,
): number[] {
  const latSpan = radiusM / METERS_PER_DEGREE;
  const lngSpan = radiusM / getMetersPerLngDegree(lat);
  return index.search(
    lng - lngSpan,
    lat - latSpan,
    lng + lngSpan,
    lat + latSpan,
  );
}
