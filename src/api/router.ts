import type { AxiosInstance } from 'axios';
import { postJson } from './httpClient';
import type {
  Corridor,
  PolylineRequest,
  Region,
  RoutePlan,
  RouteRequest,
  Schemas,
} from './types';

export interface Router {
  listRegions(signal?: AbortSignal): Promise<Region[]>;
  planRoutes(request: RouteRequest, signal?: AbortSignal): Promise<RoutePlan>;
  /** Keeps the geometry and returns a plan with one route for the requested time. */
  evaluateRoute(
    request: PolylineRequest,
    signal?: AbortSignal,
  ): Promise<RoutePlan>;
  buildCorridor(
    request: PolylineRequest,
    signal?: AbortSignal,
  ): Promise<Corridor>;
}

export function createRouter(http: AxiosInstance): Router {
  return {
    async listRegions(signal) {
      const response = await http.get<Schemas['RegionList']>('/regions', {
        signal,
      });
      return response.data.regions;
    },
    planRoutes: (request, signal) => postJson(http, '/routes', request, signal),
    evaluateRoute: (request, signal) =>
      postJson(http, '/routes/evaluate', request, signal),
    buildCorridor: (request, signal) =>
      postJson(http, '/corridors', request, signal),
  };
}
