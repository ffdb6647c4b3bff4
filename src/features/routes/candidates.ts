import type { Route, RoutePlan, RouteRequest } from '../../api';
import { t } from '../../i18n';
import { createId } from '../../lib/createId';
import {
  createPlannedRoute,
  needsGentleRoute,
  type PlannedRoute,
} from './plannedRoute';
import { hasSteepPart, hasSteps } from './terrain';

/** When the compliant route is this many times longer, the flagged shortest route is offered too. */
const LONG_DETOUR_RATIO = 2;

/** What the preview lets the user choose from. */
export interface RouteChoices {
  /** Best first. */
  candidates: PlannedRoute[];
  /** The shortest route, when it breaks a limit that the candidates keep to. */
  flaggedShortest: PlannedRoute | null;
}

function isFlagged(route: Route): boolean {
  return hasSteepPart(route) || hasSteps(route);
}

export function canChooseFlaggedShortest({
  candidates,
  flaggedShortest,
}: RouteChoices): boolean {
  return (
    flaggedShortest !== null &&
    candidates[0].route.distanceM >
      LONG_DETOUR_RATIO * flaggedShortest.route.distanceM
  );
}

/** Returns the named street that covers the greatest length, or null when no way has a name. */
function findMainStreet(route: Route): string | null {
  const lengthsM = new Map<string, number>();
  for (const { streetName, lengthM } of route.segments.filter(
    segment => segment.streetName,
  )) {
    lengthsM.set(streetName, (lengthsM.get(streetName) ?? 0) + lengthM);
  }
  return (
    [...lengthsM].sort((first, second) => second[1] - first[1])[0]?.[0] ?? null
  );
}

function createRouteName(
  request: RouteRequest,
  route: Route,
  destinationName: string | null,
): string {
  if (request.mode === 'ab' && destinationName) {
    return t('routes:names.toPlace', { place: destinationName });
  }
  const street = findMainStreet(route);
  return street
    ? t(`routes:names.${request.mode}Street`, { street })
    : t(`routes:names.${request.mode}`);
}

export function createRouteChoices(
  request: RouteRequest,
  plan: RoutePlan,
  destinationName: string | null,
): RouteChoices {
  const toPlanned = (route: Route) =>
    createPlannedRoute(
      {
        ...request,
        id: createId(),
        name: createRouteName(request, route, destinationName),
      },
      route,
      plan,
    );
  const { routes, shortestRoute } = plan;
  const isShortestAvoided =
    needsGentleRoute(request.persona) &&
    shortestRoute !== undefined &&
    isFlagged(shortestRoute) &&
    !isFlagged(routes[0]);
  return {
    candidates: routes.map(toPlanned),
    flaggedShortest: isShortestAvoided ? toPlanned(shortestRoute) : null,
  };
}
