import type { Exposure, Segment } from '../../../api/types';
import { measureLine, sliceLine, type LatLng } from '../../../lib/geo';
import type { LegRoute } from '../core/course';
import { listRestStopsAlong } from './amenities';
import { assembleRoute } from './assembleRoute';
import { getSlot, type CorridorGraph } from './graph';
import type { Traversal } from './search';

const EDGE_FLAGS = {
  steps: 1,
  overGradeCap: 2,
  rough: 4,
  windSheltered: 8,
  unknownGrade: 16,
};
const FORWARD_SIDES = ['center', 'left', 'right'] as const;
const BACKWARD_SIDES = ['center', 'right', 'left'] as const;
const MIN_SHADED_PCT = 70;
const MAX_EXPOSED_PCT = 30;
const MIN_JUNCTION_DEGREE = 3;

function classifyExposure(shadePct: number): Exposure {
  if (shadePct >= MIN_SHADED_PCT) {
    return 'shaded';
  }
  return shadePct <= MAX_EXPOSED_PCT ? 'exposed' : 'partial';
}

function describeTraversal(
  graph: CorridorGraph,
  { edge, fromM, toM }: Traversal,
  timeMs: number,
): Omit<Segment, 'startIndex' | 'endIndex'> {
  const { edges, streetNames, wayKinds, surfaces } = graph.corridor;
  const isBackward = toM < fromM;
  const direction = isBackward ? edges.backward : edges.forward;
  const slot = getSlot(graph, timeMs);
  const lengthM = Math.abs(toM - fromM);
  const shadePct = 10 * edges.shadeTenths[slot][edge];
  const hasFlag = (flag: number) =>
    Math.floor(edges.flags[edge] / flag) % 2 === 1;
  const gradePct = (edges.gradePermille[edge] / 10) * (isBackward ? -1 : 1);
  return {
    lengthM,
    durationS: (lengthM * direction.paceSPerKm[edge]) / 1000,
    exposure: classifyExposure(shadePct),
    shadePct,
    streetSide: (isBackward ? BACKWARD_SIDES : FORWARD_SIDES)[
      edges.streetSide[slot][edge]
    ],
    gradePct: hasFlag(EDGE_FLAGS.unknownGrade) ? null : gradePct,
    isOverGradeCap: hasFlag(EDGE_FLAGS.overGradeCap),
    hasSteps: hasFlag(EDGE_FLAGS.steps),
    surface: surfaces[edges.surfaceIndex[edge]],
    isRough: hasFlag(EDGE_FLAGS.rough),
    isWindSheltered: hasFlag(EDGE_FLAGS.windSheltered),
    streetName: streetNames[edges.streetNameIndex[edge]],
    wayKind: wayKinds[edges.wayKindIndex[edge]],
  };
}

function startsAtJunction(
  { arcTails, arcOffsets }: CorridorGraph,
  traversal: Traversal,
): boolean {
  const node =
    arcTails[2 * traversal.edge + (traversal.toM < traversal.fromM ? 1 : 0)];
  return arcOffsets[node + 1] - arcOffsets[node] >= MIN_JUNCTION_DEGREE;
}

function getTraversalPoints(
  graph: CorridorGraph,
  { edge, fromM, toM }: Traversal,
): LatLng[] {
  const points = sliceLine(
    graph.getEdgeLine(edge),
    Math.min(fromM, toM),
    Math.max(fromM, toM),
  );
  return toM < fromM ? points.reverse() : points;
}

/** Turns a non-empty path into a route with one segment per edge. */
function buildRoute(
  graph: CorridorGraph,
  traversals: Traversal[],
  departureMs: number,
): LegRoute {
  const points = [getTraversalPoints(graph, traversals[0])[0]];
  const segments: Segment[] = [];
  const junctionIndexes: number[] = [];
  let durationS = 0;
  for (const traversal of traversals) {
    const startIndex = points.length - 1;
    if (startIndex > 0 && startsAtJunction(graph, traversal)) {
      junctionIndexes.push(startIndex);
    }
    points.push(...getTraversalPoints(graph, traversal).slice(1));
    const attributes = describeTraversal(
      graph,
      traversal,
      departureMs + durationS * 1000,
    );
    segments.push({ ...attributes, startIndex, endIndex: points.length - 1 });
    durationS += attributes.durationS;
  }

  const line = measureLine(points);
  return assembleRoute(line, {
    segments,
    junctionIndexes,
    restStops: listRestStopsAlong(graph, line, departureMs),
  });
}

/** `route` is null when the walker is already there. */
export interface Connection {
  route: LegRoute | null;
}

export function buildConnection(
  graph: CorridorGraph,
  traversals: Traversal[],
  departureMs: number,
): Connection {
  return {
    route:
      traversals.length > 0 ? buildRoute(graph, traversals, departureMs) : null,
  };
}
