import type { Route } from '../../../api';
import { createId } from '../../../lib/createId';
import { getDistanceM, type LatLng } from '../../../lib/geo';
import type { Services } from '../../../services';
import { getProfile } from '../../profile';
import { getPosition, isLoop } from '../core/legs';
import { getRemaining } from '../core/progress';
import type {
  NavigationState,
  ReturnTarget,
  Stop,
  StopTarget,
} from '../core/types';
import type { AmenityNeed } from '../corridor/amenities';
import {
  findNearestAmenity,
  type NearestAmenity,
} from '../corridor/corridorRouter';
import {
  connectPoints,
  getReturnPoint,
  planItinerary,
  type ItineraryRequest,
  type RoutingContext,
} from '../corridor/itinerary';
import { getOfflineCache } from '../offline/offlineCache';
import type { WalkSession } from './walkSession';

// With no route to the start, this tells "already there" from "no way".
const AT_START_M = 25;

export interface AddedStop {
  stop: Stop;
  /** Walking distance to the stop. */
  distanceM: number;
  /** How much longer the rest of the walk takes. Never negative. */
  addedDurationS: number;
}

export interface ReturnPreview {
  /** Null when there is no way, or when the walker is already there. */
  toStart: Route | null;
  /** Set only when the destination is nearer than the start. */
  toDestination: Route | null;
  shadedBench: NearestAmenity | null;
  water: NearestAmenity | null;
}

/** Everything that changes or examines the way ahead. It works offline within the corridor. */
export interface WalkRouting {
  /** Leads to `target` first, then to the other pending stops. Resolves to null when there is no way. */
  addStop(
    target: StopTarget,
    options?: { replacedStopId?: string },
  ): Promise<AddedStop | null>;
  /** Undoes `addStop`. Resolves to false when there is no way on without the stop. */
  removeStop(stopId: string): Promise<boolean>;
  /** Drops the pending stops and moves the walk to `returning`. Resolves to false when there is no way. */
  returnTo(target: ReturnTarget): Promise<boolean>;
  /** Plans a way without following it. Null when there is none, or when the walker is already there. */
  previewRouteTo(point: LatLng): Promise<Route | null>;
  previewReturn(): Promise<ReturnPreview>;
  /** The nearest by walking distance. Null when the corridor has none or is not downloaded. */
  findNearest(need: AmenityNeed): NearestAmenity | null;
}

export function createWalkRouting(services: Services, session: WalkSession) {
  const { clock, connectivity, router } = services;
  const getState = () => session.getData().navigation;
  let lastChange: Promise<unknown> = Promise.resolve();

  async function fetchRoute(
    from: LatLng,
    to: LatLng,
    departureMs: number,
  ): Promise<Route | null> {
    if (!connectivity.isOnline()) {
      return null;
    }
    const request = {
      mode: 'ab' as const,
      start: { lat: from.lat, lng: from.lng },
      end: { lat: to.lat, lng: to.lng },
      persona: session.getData().planned.persona,
      departureAt: new Date(departureMs).toISOString(),
      seasonOverride: getProfile(services).seasonOverride,
    };
    return router.planRoutes(request).then(
      plan => plan.routes[0],
      () => null,
    );
  }

  function getContext(): RoutingContext {
    const { graph } = getOfflineCache(services).store.getState();
    return { graph, fetchRoute, nowMs: clock.now() };
  }

  /** `getRequest` returns null when the change is no longer needed. */
  async function applyChange(
    getRequest: (state: NavigationState) => ItineraryRequest | null,
  ) {
    const before = getState();
    const request = getRequest(before);
    const itinerary =
      request && (await planItinerary(before, request, getContext()));
    if (!itinerary || !session.isRunning() || getRequest(getState()) === null) {
      return null;
    }
    // A stop was reached while the server was planning, so the plan would lead back to it.
    if (getState().stops !== before.stops) {
      return applyChange(getRequest);
    }
    session.dispatch({ type: 'itinerary', itinerary });
    return { before, itinerary };
  }

  /** Changes run one at a time, so that a slow reroute cannot overwrite a newer stop. */
  function changeItinerary(
    getRequest: (state: NavigationState) => ItineraryRequest | null,
  ) {
    const change = lastChange.then(() => applyChange(getRequest));
    lastChange = change.catch(() => null);
    return change;
  }

  async function previewRouteTo(point: LatLng): Promise<Route | null> {
    const connection = await connectPoints(
      getContext(),
      getPosition(getState()),
      point,
    );
    return connection?.route ?? null;
  }

  function findNearest(need: AmenityNeed): NearestAmenity | null {
    const { graph, nowMs } = getContext();
    return (
      graph && findNearestAmenity(graph, getPosition(getState()), need, nowMs)
    );
  }

  const routing: WalkRouting = {
    previewRouteTo,
    findNearest,

    async addStop({ name, kind, lat, lng }, { replacedStopId } = {}) {
      const stop: Stop = {
        id: createId(),
        name,
        kind,
        lat,
        lng,
        reachedAtMs: null,
      };
      const change = await changeItinerary(({ stops, returnTarget }) => ({
        stops: [stop, ...stops.filter(({ id }) => id !== replacedStopId)],
        returnTarget,
      }));
      if (change === null) {
        return null;
      }
      const { before, itinerary } = change;
      const [firstLeg] = itinerary.legs;
      const addedS =
        getRemaining(getState()).durationS - getRemaining(before).durationS;
      return {
        stop: itinerary.stops[0],
        distanceM:
          firstLeg?.kind === 'stop' && firstLeg.stopId === stop.id
            ? firstLeg.route.distanceM
            : 0,
        addedDurationS: Math.max(0, addedS),
      };
    },

    async removeStop(stopId) {
      const change = await changeItinerary(({ stops, returnTarget }) => ({
        stops: stops.filter(({ id }) => id !== stopId),
        returnTarget,
      }));
      return change !== null;
    },

    async returnTo(returnTarget) {
      const change = await changeItinerary(({ stops }) => ({
        stops: stops.filter(({ reachedAtMs }) => reachedAtMs !== null),
        returnTarget,
      }));
      return change !== null;
    },

    async previewReturn() {
      const state = getState();
      const [toStart, toEnd] = await Promise.all([
        previewRouteTo(getReturnPoint(state, 'start')),
        isLoop(state.planned)
          ? null
          : previewRouteTo(getReturnPoint(state, 'destination')),
      ]);
      const isAtStart =
        getDistanceM(getPosition(state), getReturnPoint(state, 'start')) <
        AT_START_M;
      const startM = toStart?.distanceM ?? (isAtStart ? 0 : Infinity);
      return {
        toStart,
        toDestination: toEnd && toEnd.distanceM < startM ? toEnd : null,
        shadedBench: findNearest('shadedBench'),
        water: findNearest('water'),
      };
    },
  };

  async function reroute(): Promise<void> {
    const change = await changeItinerary(state =>
      state.deviation.isOffRoute && state.walkState !== 'paused' ? state : null,
    );
    if (change === null) {
      session.dispatch({ type: 'rerouteFailed' });
    }
  }

  return { routing, reroute };
}
