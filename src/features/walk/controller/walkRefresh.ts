import type { Services } from '../../../services';
import { getProfile } from '../../profile';
import { buildCourse } from '../core/course';
import { getPosition } from '../core/legs';
import { getOfflineCache } from '../offline/offlineCache';
import type { WalkSession } from './walkSession';

const FORECAST_INTERVAL_MS = 20 * 60_000;
const RETRY_INTERVAL_MS = 60_000;
// Shadows move noticeably in this time.
const MAX_DEPARTURE_SHIFT_MS = 20 * 60_000;

// The forecast grid is 0.01°, so a request need not reveal more of the walker's position.
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** Keeps a walk's forecast, shade and offline cache current while there is a connection. */
export function createWalkRefresh(services: Services, session: WalkSession) {
  const { clock, connectivity, router, weatherSource } = services;
  let attemptedAtMs = -Infinity;
  let forecastRefreshedAtMs = -Infinity;

  async function refreshForecast(): Promise<void> {
    const { lat, lng } = getPosition(session.getData().navigation);
    const { hours, fetchedAt, isStale } = await weatherSource.getForecast({
      location: { lat: roundCoordinate(lat), lng: roundCoordinate(lng) },
      startAt: new Date(clock.now()).toISOString(),
      seasonOverride: getProfile(services).seasonOverride,
    });
    if (hours.length > 0) {
      forecastRefreshedAtMs = clock.now();
      // The server reports the age of a stale forecast. A fresh one is as old as this response.
      const fetchedAtMs =
        isStale && fetchedAt ? Date.parse(fetchedAt) : clock.now();
      session.update({
        details: {
          ...session.getData().details,
          forecast: { hours, fetchedAtMs },
        },
      });
    }
  }

  /** A route that was planned for another hour has other shade now. */
  async function reevaluateRoute(): Promise<void> {
    const { planned, navigation } = session.getData();
    if (
      Math.abs(navigation.startedAtMs - Date.parse(planned.departureAt)) <=
      MAX_DEPARTURE_SHIFT_MS
    ) {
      return;
    }
    const departureAt = new Date(navigation.startedAtMs).toISOString();
    const { routes, weighting, notices } = await router.evaluateRoute({
      polyline: planned.route.polyline,
      persona: planned.persona,
      departureAt,
      seasonOverride: getProfile(services).seasonOverride,
    });
    const [route] = routes;
    session.update({
      planned: {
        ...planned,
        route,
        departureAt,
        weighting,
        notices,
        shortest: null,
      },
    });
    session.dispatch({ type: 'reevaluated', planned: buildCourse(route) });
  }

  /** Does whatever is due. A failure leaves the cached data in use until the next attempt. */
  function refreshIfDue(): void {
    const nowMs = clock.now();
    if (nowMs - attemptedAtMs < RETRY_INTERVAL_MS) {
      return;
    }
    attemptedAtMs = nowMs;
    const { planned, navigation } = session.getData();
    const offlineCache = getOfflineCache(services);
    // Offline, the first attempt still reads the stored corridor.
    if (
      connectivity.isOnline() ||
      offlineCache.store.getState().status === 'idle'
    ) {
      offlineCache.prepare(planned, navigation.startedAtMs);
    }
    if (connectivity.isOnline()) {
      const isForecastDue =
        nowMs - forecastRefreshedAtMs >= FORECAST_INTERVAL_MS;
      Promise.allSettled([
        reevaluateRoute(),
        isForecastDue && refreshForecast(),
      ]);
    }
  }

  return {
    refreshIfDue,
    refreshForecast,
    /** Makes the next `refreshIfDue` attempt everything at once, as after a reconnection. */
    resetRetryDelay() {
      attemptedAtMs = -Infinity;
    },
  };
}

export type WalkRefresh = ReturnType<typeof createWalkRefresh>;
