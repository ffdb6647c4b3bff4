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
import type { NavigationState } from '../core/types';
import { buildConnection, type Connection } from './buildRoute';
import { createDistanceEstimator } from './costEstimate';
import { getSlot, type CorridorGraph } from './graph';
import { searchCorridor, type SearchResult } from './search';
import { ON_EDGE_RADIUS_M, listEdgesNear, snapToEdges } from './snap';

// A detour may rejoin this far beyond the distance that the walker has covered away from the route.
const LOOKAHEAD_M = 400;
// A loop is walked for its length, so a detour may skip little of it.
const LOOP_LOOKAHEAD_M = 150;
const MAX_LOOP_LOOKAHEAD_SHARE = 0.1;
// Bounds the work of a reroute whatever the length of the rejoin window.
const MAX_REJOIN_TARGET_COUNT = 40;
const COST_SAMPLE_COUNT = 20;
const MAX_COST_PER_M = 3;

/** The part of the planned route that a detour may end on. */
export interface RejoinWindow extends Span {
  course: Course;
}

/** `detourM` is the length of the legs between the walker and `from`. */
export function getRejoinWindow(
  state: NavigationState,
  from: LatLng,
  detourM: number,
): RejoinWindow {
  const { planned, plannedProgress, odometer } = state;
  const { lengthM } = planned.line;
  const startM = plannedProgress.alongM;
  const coveredM = Math.max(
    odometer.distanceM - plannedProgress.distanceM + detourM,
    getDistanceM(from, getPointAt(planned.line, startM)),
  );
  const lookaheadM = isLoop(planned)
    ? Math.min(LOOP_LOOKAHEAD_M, MAX_LOOP_LOOKAHEAD_SHARE * lengthM)
    : LOOKAHEAD_M + coveredM / 2;
  // The way to a loop's start is no part of the loop.
  const isLoopUntouched = isLoop(planned) && odometer.onRouteM === 0;
  return {
    course: planned,
    startM,
    endM: Math.min(
      lengthM,
      startM + (isLoopUntouched ? 0 : coveredM) + lookaheadM,
    ),
  };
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
  const result = searchCorridor(graph, {
    origins: snapToEdges(graph, from),
    targets,
    metric: 'comfort',
    departureMs,
    estimateCost: createDistanceEstimator(
      graph,
      getPointAt(line, window.endM),
      getDistanceM(from, getPointAt(line, window.startM)),
      'comfort',
    ),
  });
  if (result === null) {
    return null;
  }
  const detour = trimOverlap(graph, result, line);
  return {
    ...buildConnection(graph, detour.traversals, departureMs),
    rejoinM: detour.value,
  };
}
