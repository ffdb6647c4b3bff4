import { getApiErrorCode, type Place, type PlaceCategory } from '../../api';
import type { Services } from '../../services';
import { getProfile } from '../profile';
import {
  getActiveWalk,
  getWalkController,
  type ActiveWalk,
  type AddedStop,
} from '../walk';
import type { StopRequest } from './request/parseStopRequest';
import { describeOutcome, getSpokenName } from './stopText';

// Each attempt can cost two requests to the server while the walker waits.
const MAX_ATTEMPT_COUNT = 3;

export interface ChosenStop extends AddedStop {
  place: Place;
  /** The other search results, nearest first. */
  otherPlaces: Place[];
}

export type StopFailure =
  | { type: 'nothing_nearby'; category: PlaceCategory }
  | { type: 'not_found'; text: string }
  | { type: 'offline' | 'outside_coverage' | 'no_way' | 'failed' };

export type StopOutcome =
  | ({ type: 'added' } & ChosenStop)
  | { type: 'returning'; distanceM: number; durationS: number }
  /** The request was aborted, or no walk is in progress. */
  | { type: 'cancelled' }
  | StopFailure;

type SearchRequest = Exclude<StopRequest, { type: 'home' }>;

async function searchPlaces(
  { placeSearch }: Services,
  walk: ActiveWalk,
  request: SearchRequest,
  signal?: AbortSignal,
): Promise<Place[]> {
  const { lat, lng } = walk.position ?? walk.legPoints[0];
  const common = { location: { lat, lng }, persona: walk.persona };
  const criteria =
    request.type === 'category'
      ? [{ category: request.category }]
      : request.texts.map(text => ({ text }));
  for (const criterion of criteria) {
    const places = await placeSearch.findNearbyPlaces(
      { ...common, ...criterion },
      signal,
    );
    if (places.length > 0) {
      return places;
    }
  }
  return [];
}

function toSearchFailure(error: unknown): StopFailure {
  const code = getApiErrorCode(error);
  if (code === 'unreachable') {
    return { type: 'offline' };
  }
  return { type: code === 'outside_coverage' ? code : 'failed' };
}

function insertPlace(
  services: Services,
  place: Place,
  replacedStopId: string | undefined,
): Promise<AddedStop | null> {
  const { lat, lng } = place;
  const kind = place.category ? 'category' : 'address';
  return getWalkController(services).addStop(
    { name: getSpokenName(place), kind, lat, lng },
    { replacedStopId },
  );
}

/** Asking twice for the same place moves its stop to the front instead of repeating it. */
function findPendingStopId({ stops }: ActiveWalk, { lat, lng }: Place) {
  return stops.find(
    stop => stop.reachedAtMs === null && stop.lat === lat && stop.lng === lng,
  )?.id;
}

function getRoutingFailure({ connectivity }: Services): StopFailure {
  return { type: connectivity.isOnline() ? 'no_way' : 'offline' };
}

async function addNearestPlace(
  services: Services,
  walk: ActiveWalk,
  request: SearchRequest,
  signal?: AbortSignal,
): Promise<StopOutcome> {
  if (!services.connectivity.isOnline()) {
    return { type: 'offline' };
  }
  let places: Place[];
  try {
    places = await searchPlaces(services, walk, request, signal);
  } catch (error) {
    return signal?.aborted ? { type: 'cancelled' } : toSearchFailure(error);
  }
  if (signal?.aborted || getActiveWalk(services)?.id !== walk.id) {
    return { type: 'cancelled' };
  }
  if (places.length === 0) {
    return request.type === 'category'
      ? { type: 'nothing_nearby', category: request.category }
      : { type: 'not_found', text: request.texts[0] };
  }
  for (const [index, place] of places.slice(0, MAX_ATTEMPT_COUNT).entries()) {
    const pendingStopId = findPendingStopId(walk, place);
    const added = await insertPlace(services, place, pendingStopId);
    if (added) {
      const otherPlaces = places.slice(index + 1);
      return { type: 'added', ...added, place, otherPlaces };
    }
  }
  return getRoutingFailure(services);
}

async function returnToStart(services: Services): Promise<StopOutcome> {
  const isRouted = await getWalkController(services).returnTo('start');
  const walk = getActiveWalk(services);
  if (walk === null) {
    // The walker was already at the start, so returning ended the walk.
    return { type: 'cancelled' };
  }
  return isRouted
    ? {
        type: 'returning',
        distanceM: walk.remainingM,
        durationS: walk.remainingS,
      }
    : { type: 'no_way' };
}

function announceOutcome(services: Services, outcome: StopOutcome) {
  if (outcome.type !== 'cancelled') {
    const text = describeOutcome(outcome, getProfile(services).units);
    getWalkController(services).speak(text, 'high');
  }
  return outcome;
}

/** Carries out `request` on the walk in progress and speaks the outcome. It needs no screen and never rejects. */
export async function requestStop(
  services: Services,
  request: StopRequest,
  signal?: AbortSignal,
): Promise<StopOutcome> {
  const walk = getActiveWalk(services);
  if (walk === null) {
    return { type: 'cancelled' };
  }
  const outcome =
    request.type === 'home'
      ? await returnToStart(services)
      : await addNearestPlace(services, walk, request, signal);
  return announceOutcome(services, outcome);
}

/** Swaps the stop of `chosen` for `place`, one of its other places. On failure the walk keeps `chosen`. */
export async function replaceStop(
  services: Services,
  chosen: ChosenStop,
  place: Place,
): Promise<StopOutcome> {
  const getRemainingS = () => getActiveWalk(services)?.remainingS ?? 0;
  const remainingWithoutStopS = getRemainingS() - chosen.addedDurationS;
  const added = await insertPlace(services, place, chosen.stop.id);
  if (added === null) {
    return announceOutcome(services, getRoutingFailure(services));
  }
  const otherPlaces = [chosen.place, ...chosen.otherPlaces]
    .filter(other => other !== place)
    .sort((a, b) => (a.walkingDistanceM ?? 0) - (b.walkingDistanceM ?? 0));
  return announceOutcome(services, {
    type: 'added',
    ...added,
    addedDurationS: Math.max(0, getRemainingS() - remainingWithoutStopS),
    place,
    otherPlaces,
  });
}
