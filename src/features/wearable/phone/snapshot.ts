import type { Services } from '../../../services';
import {
  getGuardianStore,
  getHeartRateStore,
  selectIsPromptOpen,
} from '../../guardian';
import { getProfile } from '../../profile';
import {
  findFavouriteRoute,
  getBuilderStore,
  getSavedRouteStore,
  type PlannedRoute,
} from '../../routes';
import { getActiveWalk, getWalkController, type ActiveWalk } from '../../walk';
import type { NextWalk, Snapshot, WalkSnapshot } from '../protocol/messages';

// Over a shorter distance, GPS error dominates the average speed.
const MIN_SPEED_DISTANCE_M = 50;

/** The route that the wearable's Start begins: the last one previewed, else the favourite, else a saved one. */
export function findNextRoute(services: Services): PlannedRoute | null {
  const { routes } = getSavedRouteStore(services).getState();
  const { lastPlanned } = getBuilderStore(services).getState();
  return lastPlanned ?? findFavouriteRoute(routes) ?? routes.at(0) ?? null;
}

function buildWalkSnapshot(services: Services, walk: ActiveWalk): WalkSnapshot {
  const { id, state, distanceM, durationS, movingS } = walk;
  const guardian = getGuardianStore(services).getState();
  return {
    id,
    state: state === 'paused' || state === 'returning' ? state : 'active',
    isCycling: walk.persona === 'cyclist',
    distanceM,
    durationS,
    speedMps:
      distanceM >= MIN_SPEED_DISTANCE_M && movingS > 0
        ? distanceM / movingS
        : null,
    heartRateBpm: getHeartRateStore(services).getState().bpm,
    guardianLevel: guardian.strain?.level ?? 'unavailable',
    strain: guardian.strain?.total ?? 0,
    isPromptOpen: selectIsPromptOpen(guardian),
  };
}

function buildNextWalk(services: Services): NextWalk | null {
  const planned = findNextRoute(services);
  return (
    planned && {
      id: getWalkController(services).getWalkId(),
      name: planned.name,
      distanceM: planned.route.distanceM,
      durationS: planned.route.durationS,
    }
  );
}

export function buildSnapshot(services: Services): Snapshot {
  const walk = getActiveWalk(services);
  return {
    units: getProfile(services).units,
    walk: walk && buildWalkSnapshot(services, walk),
    nextWalk: walk ? null : buildNextWalk(services),
  };
}
