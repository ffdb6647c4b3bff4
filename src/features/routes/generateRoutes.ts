import type { RouteRequest } from '../../api';
import type { LatLng } from '../../lib/geo';
import type { Services } from '../../services';
import { getProfile } from '../profile';
import type { Endpoint, RouteDraft } from './builderStore';
import { createRouteChoices } from './candidates';
import { resolveDepartureMs } from './departure';
import type { PreviewSource } from './previewStore';

/** A draft with a start, and with an end unless it is a loop. */
export interface CompleteDraft extends RouteDraft {
  start: Endpoint;
}

async function resolvePosition(
  { location }: Services,
  endpoint: Endpoint,
): Promise<LatLng> {
  const { lat, lng } =
    endpoint.kind === 'place'
      ? endpoint.position
      : await location.getCurrentFix();
  return { lat, lng };
}

async function buildRouteRequest(
  services: Services,
  draft: CompleteDraft,
): Promise<RouteRequest> {
  const { mode, persona, end, loopTarget } = draft;
  const request = {
    mode,
    persona,
    start: await resolvePosition(services, draft.start),
    departureAt: new Date(
      resolveDepartureMs(draft.departureAtMs, services.clock.now()),
    ).toISOString(),
    seasonOverride: getProfile(services).seasonOverride,
  };
  if (mode === 'ab' && end) {
    return { ...request, end: await resolvePosition(services, end) };
  }
  return loopTarget.kind === 'distance'
    ? { ...request, targetDistanceM: loopTarget.distanceM }
    : { ...request, targetDurationS: loopTarget.durationS };
}

/** Rejects with an `ApiError` or a `LocationError`. */
export async function generateRoutes(
  services: Services,
  draft: CompleteDraft,
): Promise<PreviewSource> {
  const request = await buildRouteRequest(services, draft);
  const destinationName = draft.end?.kind === 'place' ? draft.end.name : null;
  const plan = await services.router.planRoutes(request);
  return {
    choices: createRouteChoices(request, plan, destinationName),
    origin: { request, destinationName },
    refreshAtMs: null,
  };
}
