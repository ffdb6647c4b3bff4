import { getDistanceM, getPointAt, type LatLng } from '../../../lib/geo';
import { ARRIVAL_RADIUS_M } from '../core/arrival';
import { getEndPoint, getPosition, getStartPoint, isLoop } from '../core/legs';
import type { LegPlan, NavigationState, ReturnTarget } from '../core/types';
import type { Connection } from './buildRoute';
import { MIN_LEG_M, connectPoints, type RoutingContext } from './connectPoints';
import { routeToPoint } from './corridorRouter';
import { sliceRoute } from './sliceRoute';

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
  { persona }: RoutingContext,
): Connection {
  const { lengthM } = planned.line;
  const isForward =
    target === 'destination' || (isLoop(planned) && alongM > lengthM / 2);
  const toM = isForward ? lengthM : 0;
  // A walker who is off the route needs a leg to be led to, however near its end they left it.
  const fromM = isForward
    ? Math.min(alongM, lengthM - MIN_LEG_M)
    : Math.max(alongM, MIN_LEG_M);
  // A route does not record one-way streets, and they bind only a cyclist.
  const mayOpposeOneWay = !isForward && persona === 'cyclist';
  return { route: { ...sliceRoute(planned, fromM, toM), mayOpposeOneWay } };
}

/** For a walker outside the corridor: the way from where they left the planned route, if it has any length. */
function routeFromLastProgress(
  state: NavigationState,
  target: ReturnTarget,
  { graph, costFields, nowMs }: RoutingContext,
): Connection | null {
  const from = getPointAt(state.planned.line, state.plannedProgress.alongM);
  const to = getReturnPoint(state, target);
  const connection = graph && routeToPoint(graph, from, to, nowMs, costFields);
  return (connection?.route?.distanceM ?? 0) >= MIN_LEG_M ? connection : null;
}

/** Resolves to null when neither the corridor nor the server has a way from `from` to `target`. */
export async function connectToReturnTarget(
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
  return (
    connection ??
    routeFromLastProgress(state, target, context) ??
    retracePlannedRoute(state, target, context)
  );
}

export function listReturnLegs({ route }: Connection): LegPlan[] {
  return route ? [{ kind: 'return', route }] : [];
}
