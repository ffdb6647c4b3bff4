import type { RecordStorage } from '../../../storage';
import type { PlannedRoute } from '../../routes';
import { buildCourse } from '../core/course';
import { buildLeg, enterLegs, getItinerary } from '../core/legs';
import { createNavigationState, reduceNavigation } from '../core/navigation';
import type { NavigationState } from '../core/types';
import { decodeTrack, encodeTrack } from '../history/track';
import { NO_VITALS } from '../history/walkRecord';
import type { WalkData } from './walkData';
import {
  CHECKPOINT_FORMAT,
  DETAILS_FORMAT,
  ITINERARY_FORMAT,
  PLAN_FORMAT,
  TRACK_CHUNK_FORMAT,
  trackingSchema,
} from './walkFormats';

const PLAN_PREFIX = 'activeWalk/plan/';
// With track points 5 s apart, a killed app loses at most 10 s.
const CHECKPOINT_INTERVAL_MS = 5_000;
// Only the last chunk is rewritten, so a write costs the same however long the walk is.
const TRACK_CHUNK_SIZE = 50;

function getPrefix(walkId: string): string {
  return `activeWalk/${walkId}/`;
}

export function createWalkData(
  id: string,
  planned: PlannedRoute,
  nowMs: number,
): WalkData {
  const initialState = createNavigationState(buildCourse(planned.route));
  return {
    id,
    planned,
    navigation: reduceNavigation(initialState, { type: 'start', nowMs }).state,
    track: [],
    details: {
      forecast: { hours: planned.weatherHours, fetchedAtMs: nowMs },
      vitals: NO_VITALS,
      shareId: null,
    },
  };
}

/** Returns a function that writes the parts of a walk that have changed since its last call. */
export function createWalkWriter(records: RecordStorage) {
  let previous: WalkData | null = null;
  let revision = 0;
  let checkpointAtMs = 0;
  let savedPointCount = 0;

  return function writeWalk(data: WalkData, nowMs: number): void {
    const { id, planned, navigation, track, details } = data;
    const prefix = getPrefix(id);
    if (planned !== previous?.planned) {
      const { startedAtMs } = navigation;
      records.writeRecord(PLAN_PREFIX + id, PLAN_FORMAT, {
        id,
        startedAtMs,
        planned,
      });
    }
    if (details !== previous?.details) {
      records.writeRecord(`${prefix}details`, DETAILS_FORMAT, details);
    }
    const hasNewLegs = navigation.legs !== previous?.navigation.legs;
    if (hasNewLegs) {
      revision = Math.max(revision + 1, nowMs);
      const itinerary = getItinerary(navigation);
      records.writeRecord(`${prefix}itinerary`, ITINERARY_FORMAT, {
        revision,
        itinerary,
      });
    }
    while (savedPointCount < track.length) {
      const index = Math.floor(savedPointCount / TRACK_CHUNK_SIZE);
      savedPointCount = Math.min(track.length, (index + 1) * TRACK_CHUNK_SIZE);
      const chunk = encodeTrack(
        track.slice(index * TRACK_CHUNK_SIZE, savedPointCount),
      );
      records.writeRecord(`${prefix}track/${index}`, TRACK_CHUNK_FORMAT, chunk);
    }
    const hasNewState = navigation.walkState !== previous?.navigation.walkState;
    if (
      hasNewLegs ||
      hasNewState ||
      nowMs - checkpointAtMs >= CHECKPOINT_INTERVAL_MS
    ) {
      checkpointAtMs = nowMs;
      // Parsing keeps only the schema's fields, which leaves out the courses.
      const tracking = trackingSchema.parse(navigation);
      records.writeRecord(`${prefix}checkpoint`, CHECKPOINT_FORMAT, {
        revision,
        tracking,
      });
    }
    previous = data;
  };
}

async function readNavigation(
  records: RecordStorage,
  prefix: string,
  initialState: NavigationState,
): Promise<NavigationState> {
  const [stored, checkpoint] = await Promise.all([
    records.readRecord(`${prefix}itinerary`, ITINERARY_FORMAT),
    records.readRecord(`${prefix}checkpoint`, CHECKPOINT_FORMAT),
  ]);
  const { legs, ...goals } = stored?.itinerary ?? getItinerary(initialState);
  const state: NavigationState = {
    ...initialState,
    ...checkpoint?.tracking,
    ...goals,
    legs: legs.map(plan => buildLeg(plan, initialState.planned)),
    // The search for a pending reroute died with the app.
    reroute: initialState.reroute,
  };
  return stored?.revision === checkpoint?.revision
    ? state
    : enterLegs(state, state.legs);
}

/** Reads the walks that were not moved to the history, oldest first. A corrupt part loses only itself. */
export async function readStoredWalks(
  records: RecordStorage,
): Promise<WalkData[]> {
  const plans = await records.readRecords(PLAN_PREFIX, PLAN_FORMAT);
  plans.sort((first, second) => first.startedAtMs - second.startedAtMs);
  return Promise.all(
    plans.map(async ({ id, planned, startedAtMs }) => {
      const prefix = getPrefix(id);
      const initial = createWalkData(id, planned, startedAtMs);
      const chunks = await records.readRecords(
        `${prefix}track/`,
        TRACK_CHUNK_FORMAT,
      );
      return {
        ...initial,
        navigation: await readNavigation(records, prefix, initial.navigation),
        track: chunks
          .sort((first, second) => first.startMs - second.startMs)
          .flatMap(decodeTrack),
        details:
          (await records.readRecord(`${prefix}details`, DETAILS_FORMAT)) ??
          initial.details,
      };
    }),
  );
}

export async function removeStoredWalk(
  records: RecordStorage,
  walkId: string,
): Promise<void> {
  const keys = await records.listKeys(getPrefix(walkId));
  await Promise.all(
    [PLAN_PREFIX + walkId, ...keys].map(key => records.removeRecord(key)),
  );
}
