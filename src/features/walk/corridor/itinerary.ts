import type { Route } from '../../../api/types';
import {
  decodePolyline,
  getDistanceM,
  getPointAt,
  projectOntoLine,
  type LatLng,
} from '../../../lib/geo';
import { ARRIVAL_RADIUS_M } from '../core/arrival';
import { getEndPoint, getPosition, getStartPoint, isLoop } from '../core/legs';
import type {
  Itinerary,
  LegPlan,
  NavigationState,
  ReturnTarget,
} from '../core/types';
import {
  routeToPoint,
  routeToRejoin,
  type Connection,
  type RejoinWindow,
} from './corridorRouter';
import type { CorridorGraph } from './graph';
import { sliceRoute } from './sliceRoute';

// A way this short needs no guidance of its own, unless it has a hazard.
const MIN_LEG_M = 10;
// A detour may rejoin this far beyond the distance that the walker has covered away from the route.
const LOOKAHEAD_M = 400;
// A loop is walked for its length, so a detour may skip little of it.
const LOOP_LOOKAHEAD_M = 150;
const MAX_LOOP_LOOKAHEAD_SHARE = 0.1;

export interface RoutingContext {
  /** Null until the corridor has been downloaded. */
  graph: CorridorGraph | null;
  /** Asks the server for a way that the corridor lacks. Resolves to null on any failure. */
  fetchRoute(
    from: LatLng,
    to: LatLng,
    departureMs: number,
  ): Promise<Route | null>;
  nowMs: number;
}

type ItineraryRequest = Pick<Itinerary, 'stops' | 'returnTarget'>;

function dropShortRoute({ route }: Connection): Connection {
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
  { graph, fetchRoute, nowMs }: RoutingContext,
  from: LatLng,
  to: LatLng,
): Promise<Connection | null> {
  if (getDistanceM(from, to) < MIN_LEG_M) {
    return { route: null };
  }
  const connection = graph && routeToPoint(graph, from, to, nowMs);
  if (connection) {
    return dropShortRoute(connection);
  }
  const route = await fetchRoute(from, to, nowMs);
  return route && { route };
}

function getReturnPoint(
  { planned }: NavigationState,
  target: ReturnTarget,
): LatLng {
  return target === 'start' ? getStartPoint(planned) : getEndPoint(planned);
}

/** Follows the planned route backward, or forward when that reaches `target` sooner. */
function retracePlannedRoute(
  { planned, plannedProgress: { alongM } }: NavigationState,
  target: ReturnTarget,
): Connection {
  const { lengthM } = planned.line;
  const isForward =
    target === 'destination' || (isLoop(planned) && alongM > lengthM / 2);
  const toM = isForward ? lengthM : 0;
  // A walker who is off the route needs a leg to be led to, however near its end they left it.
  const fromM = isForward
    ? Math.min(alongM, lengthM - MIN_LEG_M)
    : Math.max(alongM, MIN_LEG_M);
  return { route: sliceRoute(planned, fromM, toM) };
}

/** Resolves to null when neither the corridor nor the server has a way from `from` to `target`. */
async function connectToReturnTarget(
  state: NavigationState,
  from: LatLng,
  target: ReturnTarget,
  context: RoutingContext,
): Promise<Connection | null> {
  const point = getReturnPoint(state, target);
  const connection = await connectPoints(context, from, point);
  if (
    connection?.route !== null ||
    getDistanceM(from, point) <= ARRIVAL_RADIUS_M
  ) {
    return connection;
  }
  // From open ground, the nearest mapped way can be at the target although the walker is not.
  const { lengthM } = state.planned.line;
  return {
    route:
      target === 'start'
        ? sliceRoute(state.planned, MIN_LEG_M, 0)
        : sliceRoute(state.planned, lengthM - MIN_LEG_M, lengthM),
  };
}

/** The way from the walker to `target`. It never fails: the planned route is the last resort. */
export async function planReturn(
  state: NavigationState,
  target: ReturnTarget,
  context: RoutingContext,
): Promise<Connection> {
  const connection = await connectToReturnTarget(
    state,
    getPosition(state),
    target,
    context,
  );
  return connection ?? retracePlannedRoute(state, target);
}

export function listReturnLegs({ route }: Connection): LegPlan[] {
  return route ? [{ kind: 'return', route }] : [];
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
