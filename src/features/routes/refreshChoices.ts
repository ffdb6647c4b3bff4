import type { Services } from '../../services';
import { createRouteChoices, type RouteChoices } from './candidates';
import { evaluatePlannedRoute } from './evaluateRoute';
import type { PlannedRoute } from './plannedRoute';
import type { PreviewSource } from './previewStore';

/** Plans again, or re-evaluates a repeat, for `departureAtMs`. */
export async function fetchChoices(
  services: Services,
  { origin, choices }: PreviewSource,
  departureAtMs: number,
  signal?: AbortSignal,
): Promise<RouteChoices> {
  if (!origin) {
    const planned = await evaluatePlannedRoute(
      services,
      choices.candidates[0],
      departureAtMs,
      signal,
    );
    return { candidates: [planned], flaggedShortest: null };
  }
  const request = {
    ...origin.request,
    departureAt: new Date(departureAtMs).toISOString(),
  };
  return createRouteChoices(
    request,
    await services.router.planRoutes(request, signal),
    origin.destinationName,
  );
}

/** Moves `choices` to another departure time without their weather, which was for the old one. */
export function removeWeather(
  { candidates, flaggedShortest }: RouteChoices,
  departureAtMs: number,
): RouteChoices {
  const update = (planned: PlannedRoute): PlannedRoute => ({
    ...planned,
    departureAt: new Date(departureAtMs).toISOString(),
    weatherHours: [],
    notices: planned.notices.filter(
      notice => notice !== 'weather_stale' && notice !== 'shade_geometry_only',
    ),
  });
  return {
    candidates: candidates.map(update),
    flaggedShortest: flaggedShortest && update(flaggedShortest),
  };
}
