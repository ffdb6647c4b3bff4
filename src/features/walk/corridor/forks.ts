import {
  getBearingDeg,
  getChordBearingDeg,
  getDistanceM,
  getPointAt,
  getTurnAngleDeg,
  type LatLng,
} from '../../../lib/geo';
import {
  getWay,
  type Fork,
  type MeasuredRoute,
  type Way,
} from '../../../lib/guide';
import type { Task } from '../slicedTask';
import {
  getEdge,
  isBackwardArc,
  listOutgoingArcs,
  searchNear,
  type CorridorGraph,
} from './graph';

// The direction of a way at a junction is measured over this distance.
const CHORD_M = 20;
// A chord this short shows a sidestep or a corner that the longer one smooths over.
const SHORT_CHORD_M = 6;
// The branches are compared again at this distance.
const BRANCH_LENGTH_M = 50;
// A way that turns by more than this does not look like straight on.
const MAX_STRAIGHT_ANGLE_DEG = 45;
// The route is the evident way on when it is this much straighter than the other branch.
const MIN_STRAIGHTER_DEG = 10;
// Ways whose gap widens by less between the two distances are parallel, like a street and its pavement.
const MIN_DIVERGENCE_M = 5;
// The lines of these ways are in the map, but the walker sees no branch.
const UNMARKED_WAY_KINDS: Way['wayKind'][] = ['crossing', 'plaza'];
// Covers the rounding of an encoded polyline.
const SAME_POINT_RADIUS_M = 0.5;
// Corners just before a junction leave the walker with no clear direction to keep to.
const MAX_APPROACH_BEND_DEG = 20;

function findNode(graph: CorridorGraph, point: LatLng): number | undefined {
  const getOffsetM = (node: number) => getDistanceM(graph.nodes[node], point);
  return searchNear(graph.edgeIndex, point, SAME_POINT_RADIUS_M)
    .flatMap(edge => [graph.arcTails[2 * edge], graph.arcHeads[2 * edge]])
    .filter(node => getOffsetM(node) <= SAME_POINT_RADIUS_M)
    .sort((first, second) => getOffsetM(first) - getOffsetM(second))[0];
}

/** `alongM` is measured from the arc's tail, and clamped to the arc. */
function getArcPoint(
  graph: CorridorGraph,
  arc: number,
  alongM: number,
): LatLng {
  const line = graph.getEdgeLine(getEdge(arc));
  return getPointAt(line, isBackwardArc(arc) ? line.lengthM - alongM : alongM);
}

function getArcBearingDeg(
  graph: CorridorGraph,
  arc: number,
  fromM: number,
  toM: number,
): number {
  return getBearingDeg(
    getArcPoint(graph, arc, fromM),
    getArcPoint(graph, arc, toM),
  );
}

/** Returns the arc that goes straight on from `arc`, if there is one. */
function findNextArc(graph: CorridorGraph, arc: number): number | undefined {
  const lengthM = graph.edgeLengthsM[getEdge(arc)];
  const bearingDeg = getArcBearingDeg(graph, arc, lengthM - CHORD_M, lengthM);
  return [...listOutgoingArcs(graph, graph.arcHeads[arc])]
    .map(next => ({
      next,
      angleDeg: Math.abs(
        getTurnAngleDeg(bearingDeg, getArcBearingDeg(graph, next, 0, CHORD_M)),
      ),
    }))
    .filter(({ angleDeg }) => angleDeg <= MAX_STRAIGHT_ANGLE_DEG)
    .sort((first, second) => first.angleDeg - second.angleDeg)[0]?.next;
}

/** Returns the point `distanceM` along `firstArc` and straight on from it. Null when the way ends sooner. */
function followBranch(
  graph: CorridorGraph,
  firstArc: number,
  distanceM: number,
): LatLng | null {
  let remainingM = distanceM;
  let arc: number | undefined = firstArc;
  while (arc !== undefined) {
    const lengthM = graph.edgeLengthsM[getEdge(arc)];
    if (remainingM <= lengthM) {
      return getArcPoint(graph, arc, remainingM);
    }
    // The minimum ends a cycle of edges that have no length.
    remainingM -= Math.max(lengthM, 0.1);
    arc = findNextArc(graph, arc);
  }
  return null;
}

/** True when nobody would take `edge` for the route, as when it leaves the named street that the route follows. */
function isDistinctWay(
  { corridor: { edges, streetNames, wayKinds } }: CorridorGraph,
  edge: number,
  route: MeasuredRoute,
  alongM: number,
): boolean {
  const before = getWay(route, { startM: alongM - CHORD_M, endM: alongM });
  const after = getWay(route, { startM: alongM, endM: alongM + CHORD_M });
  const isSameStreet =
    after.streetName !== '' && after.streetName === before.streetName;
  return (
    UNMARKED_WAY_KINDS.includes(wayKinds[edges.wayKindIndex[edge]]) ||
    (isSameStreet &&
      streetNames[edges.streetNameIndex[edge]] !== after.streetName)
  );
}

/** The points of a way at `CHORD_M` and at `BRANCH_LENGTH_M` from a junction. */
interface Branch {
  near: LatLng;
  far: LatLng;
}

/** Lists the ways, other than `route`, that go on from the junction `alongM` along it. */
function listOtherBranches(
  graph: CorridorGraph,
  route: MeasuredRoute,
  alongM: number,
  isAhead: (point: LatLng) => boolean,
): Branch[] {
  const node = findNode(graph, getPointAt(route.line, alongM));
  const arcs = node === undefined ? [] : [...listOutgoingArcs(graph, node)];
  return arcs.flatMap(arc => {
    const sampleM = Math.min(CHORD_M, graph.edgeLengthsM[getEdge(arc)]);
    const isOnRoute =
      getDistanceM(
        getArcPoint(graph, arc, sampleM),
        getPointAt(route.line, alongM + sampleM),
      ) <= SAME_POINT_RADIUS_M;
    const near = isOnRoute ? null : followBranch(graph, arc, CHORD_M);
    if (
      !near ||
      !isAhead(near) ||
      isDistinctWay(graph, getEdge(arc), route, alongM)
    ) {
      return [];
    }
    const far = followBranch(graph, arc, BRANCH_LENGTH_M);
    return far ? { near, far } : [];
  });
}

/** Null when the route is clearly the straightest way, or lies between two branches. */
function selectSide(
  routeDeg: number,
  branchesDeg: number[],
): Fork['side'] | null {
  const isRouteEvident = branchesDeg.every(
    branchDeg => Math.abs(branchDeg) > Math.abs(routeDeg) + MIN_STRAIGHTER_DEG,
  );
  if (isRouteEvident) {
    return null;
  }
  if (routeDeg < Math.min(...branchesDeg)) {
    return 'left';
  }
  return routeDeg > Math.max(...branchesDeg) ? 'right' : null;
}

/** Returns the side to keep to at the junction `alongM` along `route`, or null when it is no fork. */
function findForkSide(
  graph: CorridorGraph,
  route: MeasuredRoute,
  alongM: number,
): Fork['side'] | null {
  const { line } = route;
  const junction = getPointAt(line, alongM);
  const approachDeg = getChordBearingDeg(line, alongM - CHORD_M, alongM);
  const approachBendDeg = getTurnAngleDeg(
    approachDeg,
    getChordBearingDeg(line, alongM - SHORT_CHORD_M, alongM),
  );
  const getAngleDeg = (point: LatLng) =>
    getTurnAngleDeg(approachDeg, getBearingDeg(junction, point));
  const near = getPointAt(line, alongM + CHORD_M);
  const far = getPointAt(line, alongM + BRANCH_LENGTH_M);
  const headingsDeg = [
    getChordBearingDeg(line, alongM, alongM + SHORT_CHORD_M),
    getBearingDeg(junction, near),
    getBearingDeg(near, far),
  ];
  const goesStraightOn = headingsDeg.every(
    headingDeg =>
      Math.abs(getTurnAngleDeg(approachDeg, headingDeg)) <=
      MAX_STRAIGHT_ANGLE_DEG,
  );
  if (
    alongM + BRANCH_LENGTH_M > line.lengthM ||
    Math.abs(approachBendDeg) > MAX_APPROACH_BEND_DEG ||
    !goesStraightOn
  ) {
    return null;
  }
  const isAhead = (point: LatLng) =>
    Math.abs(getAngleDeg(point)) <= MAX_STRAIGHT_ANGLE_DEG;
  const anglesDeg = listOtherBranches(graph, route, alongM, isAhead)
    .filter(
      branch =>
        getDistanceM(branch.far, far) - getDistanceM(branch.near, near) >=
        MIN_DIVERGENCE_M,
    )
    .map(branch => getAngleDeg(branch.near));
  return selectSide(getAngleDeg(near), anglesDeg);
}

/** Finds the junctions where another way looks as much like straight on as `route` does, and leads elsewhere. */
export function* findForks(
  graph: CorridorGraph,
  route: MeasuredRoute,
): Task<Fork[]> {
  const forks: Fork[] = [];
  for (const alongM of route.junctionsM) {
    const side = findForkSide(graph, route, alongM);
    if (side) {
      forks.push({ alongM, side });
    }
    yield;
  }
  return forks;
}
