import type { Persona, Route } from '../../../api/types';
import { getDistanceM, type LatLng } from '../../../lib/geo';
import type { Connection } from './buildRoute';
import { routeToPoint } from './corridorRouter';
import type { CostField } from './costField';
import type { CorridorGraph } from './graph';

// A way this short needs no guidance of its own, unless it has a hazard.
export const MIN_LEG_M = 10;

export interface RoutingContext {
  /** Null until the corridor has been downloaded. */
  graph: CorridorGraph | null;
  /** Those that have been computed for `graph` so far. */
  costFields: CostField[];
  /** Asks the server for a way that the corridor lacks. Resolves to null on any failure. */
  fetchRoute(
    from: LatLng,
    to: LatLng,
    departureMs: number,
  ): Promise<Route | null>;
  persona: Persona;
  nowMs: number;
}

export function dropShortRoute({ route }: Connection): Connection {
  const needsGuidance =
    route !== null &&
    (route.distanceM >= MIN_LEG_M ||
      route.segments.some(
        ({ hasSteps, isOverGradeCap }) => hasSteps || isOverGradeCap,
      ));
  return { route: needsGuidance ? route : null };
}

/** Uses the corridor where it connects the points, else the server. Resolves to null when neither does. */
export async function connectPoints(
  { graph, costFields, fetchRoute, nowMs }: RoutingContext,
  from: LatLng,
  to: LatLng,
): Promise<Connection | null> {
  if (getDistanceM(from, to) < MIN_LEG_M) {
    return { route: null };
  }
  const connection = graph && routeToPoint(graph, from, to, nowMs, costFields);
  if (connection) {
    return dropShortRoute(connection);
  }
  const route = await fetchRoute(from, to, nowMs);
  return route && { route };
}
