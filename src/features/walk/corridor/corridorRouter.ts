import type { CorridorAmenity } from '../../../api/types';
import { getDistanceM, type LatLng } from '../../../lib/geo';
import { listNearestAmenities, type AmenityNeed } from './amenities';
import type { Metric } from './arcCost';
import { buildConnection, type Connection } from './buildRoute';
import { createDistanceEstimator, createFieldEstimator } from './costEstimate';
import type { CostField } from './costField';
import type { CorridorGraph } from './graph';
import { searchCorridor } from './search';
import { snapToEdges } from './snap';

// The nearest amenity on foot is taken from this many nearest in a straight line.
const AMENITY_CANDIDATE_COUNT = 20;
// As on the server, comfort may lengthen a route by at most 30%.
const MAX_COMFORT_DETOUR = 1.3;

function listTargets<Point extends LatLng>(graph: CorridorGraph, point: Point) {
  return snapToEdges(graph, point).map(position => ({
    ...position,
    value: point,
    remainingCost: 0,
  }));
}

/**
 * The most comfortable short way. Returns null when the corridor does not connect the points.
 * A long search is much faster when one of `costFields` has `to` as its goal.
 */
export function routeToPoint(
  graph: CorridorGraph,
  from: LatLng,
  to: LatLng,
  departureMs: number,
  costFields: CostField[] = [],
): Connection | null {
  const directM = getDistanceM(from, to);
  const field = costFields.find(({ goal }) => getDistanceM(goal, to) === 0);
  const origins = snapToEdges(graph, from);
  const targets = listTargets(graph, to);
  const searchBy = (metric: Metric) =>
    searchCorridor(graph, {
      origins,
      targets,
      metric,
      departureMs,
      estimateCost: field
        ? createFieldEstimator(field, directM, metric)
        : createDistanceEstimator(graph, to, directM, metric),
    });

  const comfortable = searchBy('comfort');
  if (comfortable === null) {
    return null;
  }
  const mayBeTooLong = comfortable.lengthM > MAX_COMFORT_DETOUR * directM;
  const shortest = mayBeTooLong && searchBy('length');
  const isTooLong =
    shortest && comfortable.lengthM > MAX_COMFORT_DETOUR * shortest.lengthM;
  const { traversals } = isTooLong ? shortest : comfortable;
  return buildConnection(graph, traversals, departureMs);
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
  const candidates = listNearestAmenities(
    graph,
    from,
    need,
    departureMs,
    AMENITY_CANDIDATE_COUNT,
  );
  const result = searchCorridor(graph, {
    origins: snapToEdges(graph, from),
    targets: candidates.flatMap(amenity => listTargets(graph, amenity)),
    metric: 'length',
    departureMs,
    estimateCost: () => 0,
  });
  return result && { amenity: result.value, distanceM: result.lengthM };
}
