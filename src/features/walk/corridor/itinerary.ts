import { decodePolyline, projectOntoLine, type LatLng } from '../../../lib/geo';
import { getPosition } from '../core/legs';
import type { Itinerary, LegPlan, NavigationState } from '../core/types';
import {
  connectPoints,
  dropShortRoute,
  type RoutingContext,
} from './connectPoints';
import { getRejoinWindow, routeToRejoin, type RejoinWindow } from './rejoin';
import { connectToReturnTarget, listReturnLegs } from './returnRoute';

type ItineraryRequest = Pick<Itinerary, 'stops' | 'returnTarget'>;

async function planRejoin(
  context: RoutingContext,
  from: LatLng,
  window: RejoinWindow,
): Promise<LegPlan[] | null> {
  const { line } = window.course;
  let rejoin =
    context.graph && routeToRejoin(context.graph, from, window, context.nowMs);
  if (rejoin === null) {
    const { point, alongM } = projectOntoLine(
      line,
      from,
      window.startM,
      window.endM,
    );
    const connection = await connectPoints(
      { ...context, graph: null },
      from,
      point,
    );
    rejoin = connection && { ...connection, rejoinM: alongM };
  }
  if (rejoin === null) {
    return null;
  }
  const { rejoinM } = rejoin;
  const { route } = dropShortRoute(rejoin);
  const remainder: LegPlan = { kind: 'planned', startM: rejoinM };
  return route ? [{ kind: 'rejoin', route, rejoinM }, remainder] : [remainder];
}

/**
 * Plans the way from the walker through each pending stop, then back onto the planned route or to
 * the return target. Resolves to null when any part has no way. Changes nothing.
 */
export async function planItinerary(
  state: NavigationState,
  { stops, returnTarget }: ItineraryRequest,
  context: RoutingContext,
): Promise<Itinerary | null> {
  const itinerary: Itinerary = { legs: [], stops: [], returnTarget };
  let from = getPosition(state);
  let legContext = context;
  let detourM = 0;
  for (const stop of stops) {
    if (stop.reachedAtMs !== null) {
      itinerary.stops.push(stop);
      continue;
    }
    const connection = await connectPoints(legContext, from, stop);
    if (connection === null) {
      return null;
    }
    const { route } = connection;
    itinerary.stops.push(
      route ? stop : { ...stop, reachedAtMs: context.nowMs },
    );
    if (route) {
      itinerary.legs.push({ kind: 'stop', route, stopId: stop.id });
      from = decodePolyline(route.polyline).pop() ?? stop;
      legContext = {
        ...context,
        nowMs: legContext.nowMs + route.durationS * 1000,
      };
      detourM += route.distanceM;
    }
  }

  let finalLegs: LegPlan[] | null;
  if (returnTarget === null) {
    finalLegs = await planRejoin(
      legContext,
      from,
      getRejoinWindow(state, from, detourM),
    );
  } else {
    const connection = await connectToReturnTarget(
      state,
      from,
      returnTarget,
      legContext,
    );
    finalLegs = connection && listReturnLegs(connection);
  }
  return finalLegs && { ...itinerary, legs: [...itinerary.legs, ...finalLegs] };
}
