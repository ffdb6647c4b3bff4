import type { Exposure, Route, Segment } from '../../../api/types';
import { measureLine, sliceLine, type LatLng } from '../../../lib/geo';
import { listAmenitiesAlong } from './amenities';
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
) {
  const { edges, streetNames, wayKinds, surfaces } = graph.corridor;
  const isBackward = toM < fromM;
  const direction = isBackward ? edges.backward : edges.forward;
  const slot = getSlot(graph, timeMs);
  const lengthM = Math.abs(toM - fromM);
  const shadePct = 10 * edges.shadeTenths[slot][edge];
  const hasFlag = (flag: number) =>
    Math.floor(edges.flags[edge] / flag) % 2 === 1;
  const gradePct = (edges.gradePermille[edge] / 10) * (isBackward ? -1 : 1);
  const attributes: Omit<Segment, 'startIndex' | 'endIndex'> = {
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
  return {
    attributes,
    cost: (lengthM * direction.costTenthsPerM[slot][edge]) / 10,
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

/** Turns a non-empty path into a route of the same shape as the server's, one segment per edge. */
export function buildRoute(
  graph: CorridorGraph,
  traversals: Traversal[],
  departureMs: number,
): Route {
  const points = [getTraversalPoints(graph, traversals[0])[0]];
  const segments: Segment[] = [];
  const junctionIndexes: number[] = [];
  let durationS = 0;
  let totalCost = 0;
  for (const traversal of traversals) {
    const startIndex = points.length - 1;
    if (startIndex > 0 && startsAtJunction(graph, traversal)) {
      junctionIndexes.push(startIndex);
    }
    points.push(...getTraversalPoints(graph, traversal).slice(1));
    const { attributes, cost } = describeTraversal(
      graph,
      traversal,
      departureMs + durationS * 1000,
    );
    segments.push({ ...attributes, startIndex, endIndex: points.length - 1 });
    durationS += attributes.durationS;
    totalCost += cost;
  }

  const line = measureLine(points);
  return assembleRoute(line, {
    segments,
    junctionIndexes,
    ...listAmenitiesAlong(graph, line, departureMs),
    comfortScore: Math.min(100, Math.round((100 * line.lengthM) / totalCost)),
  });
}
