import type { Route } from '../../../api';
import { createId } from '../../../lib/createId';
import type { LatLng } from '../../../lib/geo';
import type { Services } from '../../../services';
import { getProfile } from '../../profile';
import type { LegRoute } from '../core/course';
import { getPosition, isLoop } from '../core/legs';
import { getRemaining } from '../core/progress';
import type {
  Itinerary,
  NavigationState,
  ReturnTarget,
  Stop,
  StopTarget,
} from '../core/types';
import type { AmenityNeed } from '../corridor/amenities';
import type { RoutingContext } from '../corridor/connectPoints';
import {
  findNearestAmenity,
  type NearestAmenity,
} from '../corridor/corridorRouter';
import { planItinerary } from '../corridor/itinerary';
import { listReturnLegs, planReturn } from '../corridor/returnRoute';
import { getOfflineCache } from '../offline/offlineCache';
import type { WalkSession } from './walkSession';

export interface AddedStop {
  stop: Stop;
  /** Walking distance to the stop. */
  distanceM: number;
  /** How much longer the rest of the walk takes. Never negative. */
  addedDurationS: number;
}

export interface ReturnPreview {
  /** Null when the walker is already there. */
  toStart: LegRoute | null;
  /** Set only when the destination is nearer than the start. */
  toDestination: LegRoute | null;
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
  /** Drops the pending stops and moves the walk to `returning`. It works with no corridor and no network. */
  returnTo(target: ReturnTarget): Promise<boolean>;
  previewReturn(): Promise<ReturnPreview>;
  /** The nearest by walking distance. Null when the corridor has none or is not downloaded. */
  findNearest(need: AmenityNeed): NearestAmenity | null;
}

/** Resolves to null when there is no way, or when the change is no longer needed. */
type ItineraryPlanner = (
  state: NavigationState,
  context: RoutingContext,
) => Promise<Itinerary | null>;

export function createWalkRouting(services: Services, session: WalkSession) {
  const { clock, connectivity, router } = services;
  const getState = () => session.getData().navigation;
  const offlineCache = getOfflineCache(services);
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

  async function getContext(): Promise<RoutingContext> {
    await offlineCache.waitForGraph();
    const { graph, costFields } = offlineCache.store.getState();
    return {
      graph,
      costFields,
      fetchRoute,
      persona: session.getData().planned.persona,
      nowMs: clock.now(),
    };
  }

  async function applyChange(plan: ItineraryPlanner) {
    const context = await getContext();
    const before = getState();
    const itinerary = await plan(before, context);
    if (itinerary === null || !session.isRunning()) {
      return null;
    }
    // A stop was reached while the server was planning, so the plan would lead back to it.
    if (getState().stops !== before.stops) {
      return applyChange(plan);
    }
    session.dispatch({ type: 'itinerary', itinerary });
    return { before, itinerary };
  }

  /** Changes run one at a time, so that a slow reroute cannot overwrite a newer stop. */
  function changeItinerary(plan: ItineraryPlanner) {
    const change = lastChange.then(() => applyChange(plan));
    lastChange = change.catch(() => null);
    return change;
  }

  function changeStops(getStops: (stops: Stop[]) => Stop[]) {
    return changeItinerary((state, context) =>
      planItinerary(
        state,
        { stops: getStops(state.stops), returnTarget: state.returnTarget },
        context,
      ),
    );
  }

  function findNearest(need: AmenityNeed): NearestAmenity | null {
    const { graph } = offlineCache.store.getState();
    return (
      graph &&
      findNearestAmenity(graph, getPosition(getState()), need, clock.now())
    );
  }

  const routing: WalkRouting = {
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
      const change = await changeStops(stops => [
        stop,
        ...stops.filter(({ id }) => id !== replacedStopId),
      ]);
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
      return (
        (await changeStops(stops =>
          stops.filter(({ id }) => id !== stopId),
        )) !== null
      );
    },

    async returnTo(returnTarget) {
      const change = await changeItinerary(async (state, context) => ({
        legs: listReturnLegs(await planReturn(state, returnTarget, context)),
        stops: state.stops.filter(({ reachedAtMs }) => reachedAtMs !== null),
        returnTarget,
      }));
      return change !== null;
    },

    async previewReturn() {
      const context = await getContext();
      const state = getState();
      const [toStart, toEnd] = await Promise.all([
        planReturn(state, 'start', context),
        isLoop(state.planned)
          ? null
          : planReturn(state, 'destination', context),
      ]);
      const isEndNearer =
        toEnd?.route && toEnd.route.distanceM < (toStart.route?.distanceM ?? 0);
      return {
        toStart: toStart.route,
        toDestination: isEndNearer ? toEnd.route : null,
        shadedBench: findNearest('shadedBench'),
        water: findNearest('water'),
      };
    },
  };

  function isRerouteNeeded(): boolean {
    const { deviation, walkState } = getState();
    return deviation.isOffRoute && walkState !== 'paused';
  }

  async function reroute(): Promise<void> {
    const change = await changeItinerary(async (state, context) => {
      const itinerary = isRerouteNeeded()
        ? await planItinerary(state, state, context)
        : null;
      return isRerouteNeeded() ? itinerary : null;
    });
    if (change === null) {
      session.dispatch({ type: 'rerouteFailed' });
    }
  }

  return { routing, reroute };
}
