import type { Services } from '../../services';
import { getProfile } from '../profile';
import { createPlannedRoute, type PlannedRoute } from './plannedRoute';

/** Returns `planned` with the same geometry, and the shade and weather for `departureAtMs`. */
export async function evaluatePlannedRoute(
  services: Services,
  planned: PlannedRoute,
  departureAtMs: number,
  signal?: AbortSignal,
): Promise<PlannedRoute> {
  const departureAt = new Date(departureAtMs).toISOString();
  const plan = await services.router.evaluateRoute(
    {
      polyline: planned.route.polyline,
      persona: planned.persona,
      departureAt,
      seasonOverride: getProfile(services).seasonOverride,
    },
    signal,
  );
  return createPlannedRoute({ ...planned, departureAt }, plan.routes[0], plan);
}
