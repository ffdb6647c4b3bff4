import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { memoizePerServices, useServices, type Services } from '../../services';
import {
  getRecordStorage,
  subscribeToLocalDataDeletion,
  type RecordFormat,
} from '../../storage';
import { plannedRouteSchema, type PlannedRoute } from './plannedRoute';

export const MAX_ROUTE_NAME_LENGTH = 60;
const KEY_PREFIX = 'route/';

const savedRouteSchema = plannedRouteSchema.extend({
  favourite: z.boolean(),
  createdAt: z.string(),
});

export type SavedRoute = z.infer<typeof savedRouteSchema>;

const SAVED_ROUTE_FORMAT: RecordFormat<SavedRoute> = {
  version: 1,
  schema: savedRouteSchema,
};

/** Each action changes `routes` at once and resolves to whether the change was stored. */
interface SavedRouteState {
  /** Newest first. */
  routes: SavedRoute[];
  /** Saving a route again updates its figures, and keeps its name, date and favourite mark. */
  save(
    planned: PlannedRoute,
    options?: { favourite?: boolean },
  ): Promise<boolean>;
  /** Trims `name`. A blank name changes nothing and resolves to false. */
  rename(id: string, name: string): Promise<boolean>;
  setFavourite(id: string, favourite: boolean): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Undoes `remove`. */
  restore(saved: SavedRoute): Promise<boolean>;
}

function sortNewestFirst(routes: SavedRoute[]): SavedRoute[] {
  return routes.sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export const getSavedRouteStore = memoizePerServices(services => {
  const records = getRecordStorage(services);
  const store = createStore<SavedRouteState>((set, get) => {
    const findRoute = (id: string) =>
      get().routes.find(route => route.id === id);
    const listOtherRoutes = (id: string) =>
      get().routes.filter(route => route.id !== id);

    function putRoute(saved: SavedRoute): Promise<boolean> {
      set({ routes: sortNewestFirst([saved, ...listOtherRoutes(saved.id)]) });
      return records.writeRecord(
        KEY_PREFIX + saved.id,
        SAVED_ROUTE_FORMAT,
        saved,
      );
    }

    async function updateRoute(
      id: string,
      changes: Partial<SavedRoute>,
    ): Promise<boolean> {
      const saved = findRoute(id);
      return saved ? putRoute({ ...saved, ...changes }) : false;
    }

    return {
      routes: [],
      save(planned, options) {
        const existing = findRoute(planned.id);
        return putRoute({
          ...planned,
          name: existing?.name ?? planned.name,
          favourite: options?.favourite ?? existing?.favourite ?? false,
          createdAt:
            existing?.createdAt ?? new Date(services.clock.now()).toISOString(),
        });
      },
      async rename(id, name) {
        const trimmedName = name.trim().slice(0, MAX_ROUTE_NAME_LENGTH);
        return trimmedName !== '' && updateRoute(id, { name: trimmedName });
      },
      setFavourite: (id, favourite) => updateRoute(id, { favourite }),
      remove(id) {
        set({ routes: listOtherRoutes(id) });
        return records.removeRecord(KEY_PREFIX + id);
      },
      restore: putRoute,
    };
  });
  subscribeToLocalDataDeletion(services, () => store.setState({ routes: [] }));
  return store;
});

export async function loadSavedRoutes(services: Services): Promise<void> {
  const routes = await getRecordStorage(services).readRecords(
    KEY_PREFIX,
    SAVED_ROUTE_FORMAT,
  );
  getSavedRouteStore(services).setState({ routes: sortNewestFirst(routes) });
}

/** The favourite walk of Home and of the daily notice: the newest route marked as a favourite. */
export function findFavouriteRoute(
  routes: readonly SavedRoute[],
): SavedRoute | null {
  return routes.find(route => route.favourite) ?? null;
}

export function useSavedRoutes(): SavedRoute[] {
  return useStore(getSavedRouteStore(useServices()), state => state.routes);
}

export function useFavouriteRoute(): SavedRoute | null {
  return findFavouriteRoute(useSavedRoutes());
}
