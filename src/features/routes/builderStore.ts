import { createStore, useStore } from 'zustand';
import type { Persona } from '../../api';
import type { LatLng } from '../../lib/geo';
import { memoizePerServices, useServices } from '../../services';
import { subscribeToLocalDataDeletion } from '../../storage';
import { getProfileStore } from '../profile';
import type { PlannedRoute, RouteMode } from './plannedRoute';

export type Endpoint =
  | { kind: 'currentLocation' }
  | { kind: 'place'; name: string; position: LatLng };

export type EndpointField = 'start' | 'end';

export interface LoopTarget {
  kind: 'distance' | 'duration';
  distanceM: number;
  durationS: number;
}

export interface RouteDraft {
  mode: RouteMode;
  start: Endpoint | null;
  end: Endpoint | null;
  loopTarget: LoopTarget;
  /** Starts as the profile's persona. Changing it here leaves the profile unchanged. */
  persona: Persona;
  /** Null means "leave now". */
  departureAtMs: number | null;
}

interface BuilderState extends RouteDraft {
  /** The candidate last shown in the preview, until the draft describes another route. */
  lastPlanned: PlannedRoute | null;
  updateDraft(changes: Partial<RouteDraft>): void;
  setDepartureAt(departureAtMs: number | null): void;
}

export const INITIAL_DRAFT: RouteDraft = {
  mode: 'ab',
  start: { kind: 'currentLocation' },
  end: null,
  loopTarget: { kind: 'distance', distanceM: 3000, durationS: 1800 },
  persona: 'walker',
  departureAtMs: null,
};

/** True once the user has chosen a place or a loop. */
export function hasEnteredTrip({ mode, start, end }: RouteDraft): boolean {
  return mode === 'loop' || start?.kind === 'place' || end !== null;
}

export const getBuilderStore = memoizePerServices(services => {
  const profileStore = getProfileStore(services);
  const store = createStore<BuilderState>(set => ({
    ...INITIAL_DRAFT,
    persona: profileStore.getState().persona,
    lastPlanned: null,
    updateDraft: changes => set({ ...changes, lastPlanned: null }),
    setDepartureAt: departureAtMs => set({ departureAtMs }),
  }));
  const { updateDraft } = store.getState();
  profileStore.subscribe(({ persona }, previous) => {
    if (persona !== previous.persona) {
      updateDraft({ persona });
    }
  });
  subscribeToLocalDataDeletion(services, () => updateDraft(INITIAL_DRAFT));
  return store;
});

export function useBuilder(): BuilderState {
  return useStore(getBuilderStore(useServices()));
}
