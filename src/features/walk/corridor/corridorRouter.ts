import type { CorridorAmenity, Route } from '../../../api/types';
import { clamp } from '../../../lib/clamp';
import { findFirstIndex } from '../../../lib/findFirstIndex';
import {
  getDistanceM,
  getPointAt,
  type LatLng,
  type MeasuredLine,
} from '../../../lib/geo';
import type { Span } from '../../../lib/guide';
import type { Course } from '../core/course';
import { isLoop } from '../core/legs';
import { listAmenitiesByDistance, type AmenityNeed } from './amenities';
import { buildRoute } from './buildRoute';
import { getSlot, type CorridorGraph } from './graph';
import {
  searchCorridor,
  type SearchRequest,
  type SearchResult,
} from './search';
import { listEdgesNear, snapToEdges } from './snap';

// Edges this much further than the nearest one are equally likely to be the walker's.
const SNAP_TOLERANCE_M = 10;
// The planned route lies on the corridor's edges, apart from rounding.
const ON_EDGE_RADIUS_M = 2;
// Bounds the work of a reroute whatever the length of the rejoin window.
const MAX_REJOIN_TARGET_COUNT = 40;
const COST_SAMPLE_COUNT = 20;
const MAX_COST_PER_M = 3;
// The nearest amenity on foot is taken from this many nearest in a straight line.
const AMENITY_CANDIDATE_COUNT = 20;
// As on the server, comfort may lengthen a route by at most 30%.
const MAX_COMFORT_DETOUR = 1.3;
// Staying within the grade cap is worth this multiple of the direct distance, plus a base.
const LIMIT_DETOUR_FACTOR = 3;
const LIMIT_DETOUR_BASE_M = 1_500;
// An exact search to a further point visits most of the corridor and blocks the screen.
const MAX_EXACT_SEARCH_M = 2_000;
// Greater weights are faster still, but give up much of the shade.
const FAR_HEURISTIC_WEIGHTS = { comfort: 2, length: 1.5 };

/** `route` is null when the walker is already there. */
export interface Connection {
  route: Route | null;
}

/** The part of the planned route that a detour may end on. */
export interface RejoinWindow extends Span {
  course: Course;
}

type Query<Value> = Pick<
  SearchRequest<Value>,
  'targets' | 'goal' | 'metric'
> & { directM: number };

function search<Value>(
  graph: CorridorGraph,
  from: LatLng,
  departureMs: number,
  { directM, ...query }: Query<Value>,
): SearchResult<Value> | null {
  return searchCorridor(graph, {
    ...query,
    origins: snapToEdges(graph, from, SNAP_TOLERANCE_M),
    departureMs,
    heuristicWeight:
      directM > MAX_EXACT_SEARCH_M ? FAR_HEURISTIC_WEIGHTS[query.metric] : 1,
    maxDetourLengthM: LIMIT_DETOUR_FACTOR * directM + LIMIT_DETOUR_BASE_M,
  });
}

function toConnection(
  graph: CorridorGraph,
  { traversals }: SearchResult<unknown>,
  departureMs: number,
): Connection {
  return {
    route:
      traversals.length > 0 ? buildRoute(graph, traversals, departureMs) : null,
  };
}

function listTargets<Place extends LatLng>(graph: CorridorGraph, place: Place) {
  return snapToEdges(graph, place, SNAP_TOLERANCE_M).map(position => ({
    ...position,
    value: place,
    remainingCost: 0,
  }));
}

/** The most comfortable short way. Returns null when the corridor does not connect the points. */
export function routeToPoint(
  graph: CorridorGraph,
  from: LatLng,
  to: LatLng,
  departureMs: number,
): Connection | null {
  const query = {
    targets: listTargets(graph, to),
    goal: to,
    directM: getDistanceM(from, to),
  };
  const comfortable = search(graph, from, departureMs, {
    ...query,
    metric: 'comfort',
  });
  if (comfortable === null) {
    return null;
  }
  const mayBeTooLong = comfortable.lengthM > MAX_COMFORT_DETOUR * query.directM;
  const shortest =
    mayBeTooLong &&
    search(graph, from, departureMs, { ...query, metric: 'length' });
  const isTooLong =
    shortest && comfortable.lengthM > MAX_COMFORT_DETOUR * shortest.lengthM;
  return toConnection(graph, isTooLong ? shortest : comfortable, departureMs);
}

function listRejoinDistancesM({
  course,
  startM,
  endM,
}: RejoinWindow): number[] {
  const junctionsM = course.junctionsM.slice(
    findFirstIndex(course.junctionsM, alongM => alongM > startM),
    findFirstIndex(course.junctionsM, alongM => alongM >= endM),
  );
  const stride = Math.ceil(junctionsM.length / MAX_REJOIN_TARGET_COUNT);
  return [
    startM,
    ...junctionsM.filter((_, index) => index % stride === 0),
    endM,
  ];
}

/** Ends a detour where it first meets `line` for good, so that the guide has no second turn onto it. */
function trimOverlap(
  graph: CorridorGraph,
  detour: SearchResult<number>,
  line: MeasuredLine,
): SearchResult<number> {
  const traversals = [...detour.traversals];
  let rejoinM = detour.value;
  for (const { edge, fromM, toM } of [...traversals].reverse()) {
    const earlierM = rejoinM - Math.abs(toM - fromM);
    const gapM = getDistanceM(
      getPointAt(graph.getEdgeLine(edge), fromM),
      getPointAt(line, earlierM),
    );
    if (earlierM < 0 || gapM > ON_EDGE_RADIUS_M) {
      break;
    }
    traversals.pop();
    rejoinM = earlierM;
  }
  return {
    traversals,
    lengthM: detour.lengthM - (detour.value - rejoinM),
    value: rejoinM,
  };
}

/** The mean cost of a metre of `window`, on the scale that a detour is costed on. */
function estimateCostPerM(
  graph: CorridorGraph,
  { course, startM, endM }: RejoinWindow,
  departureMs: number,
): number {
  const costs =
    graph.corridor.edges.forward.costTenthsPerM[getSlot(graph, departureMs)];
  const samples = Array.from({ length: COST_SAMPLE_COUNT }, (_, index) => {
    const share = (index + 0.5) / COST_SAMPLE_COUNT;
    const point = getPointAt(course.line, startM + share * (endM - startM));
    const [position] = listEdgesNear(graph, point, ON_EDGE_RADIUS_M);
    return clamp(position ? costs[position.edge] / 10 : 1, 1, MAX_COST_PER_M);
  });
  return samples.reduce((sum, cost) => sum + cost) / COST_SAMPLE_COUNT;
}

/** The most comfortable way back onto `window`. Returns null when the corridor has none. */
export function routeToRejoin(
  graph: CorridorGraph,
  from: LatLng,
  window: RejoinWindow,
  departureMs: number,
): (Connection & { rejoinM: number }) | null {
  const { line } = window.course;
  // On a loop, the lowest cost favours rejoining early.
  const costPerM = isLoop(window.course)
    ? 1
    : estimateCostPerM(graph, window, departureMs);
  const targets = listRejoinDistancesM(window).flatMap(alongM =>
    listEdgesNear(graph, getPointAt(line, alongM), ON_EDGE_RADIUS_M)
      .slice(0, 1)
      .map(position => ({
        ...position,
        value: alongM,
        remainingCost: (window.endM - alongM) * costPerM,
      })),
  );
  const result = search(graph, from, departureMs, {
    targets,
    goal: getPointAt(line, window.endM),
    metric: 'comfort',
    directM: getDistanceM(from, getPointAt(line, window.startM)),
  });
  if (result === null) {
    return null;
  }
  const detour = trimOverlap(graph, result, line);
  return { ...toConnection(graph, detour, departureMs), rejoinM: detour.value };
}

export interface NearestAmenity {
  amenity: CorridorAmenity;
  /** Walking distance, within the persona's limits. */
  distanceM: number;
}

export function findNearestAmenity(
  graph: CorridorGraph,
  from: LatLng,
  need: AmenityNeed,
  departureMs: number,
): NearestAmenity | null {
  const candidates = listAmenitiesByDistance(
    graph,
    from,
    need,
    departureMs,
  ).slice(0, AMENITY_CANDIDATE_COUNT);
  if (candidates.length === 0) {
    return null;
  }
  const result = search(graph, from, departureMs, {
    targets: candidates.flatMap(amenity => listTargets(graph, amenity)),
    goal: null,
    metric: 'length',
    directM: getDistanceM(from, candidates[0]),
  });
  return result && { amenity: result.value, distanceM: result.lengthM };
}
