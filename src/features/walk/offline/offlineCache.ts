import { createStore, useStore } from 'zustand';
import { getBaseTiles, getShadowTiles } from '../../../api';
import { decodePolyline, measureLine } from '../../../lib/geo';
import { OFFLINE_TILE_ZOOMS } from '../../../platform';
import {
  memoizePerServices,
  useServices,
  type Services,
} from '../../../services';
import { subscribeToLocalDataDeletion } from '../../../storage';
import { getProfile } from '../../profile';
import type { PlannedRoute } from '../../routes';
import { buildCorridorGraph, type CorridorGraph } from '../corridor/graph';
import { readCorridor, writeCorridor } from './corridorFile';
import { listCorridorTiles } from './corridorTiles';

const CORRIDOR_RADIUS_M = 1_000;
// Shadows and full-detail tiles are worth the download only where the screen is likely to be.
const NEAR_RADIUS_M = 200;
export const NAVIGATION_ZOOM = 17;
// A corridor's shade is computed from its departure time, so an older one is downloaded again.
const MAX_CORRIDOR_AGE_MS = 30 * 60_000;

export interface OfflineState {
  /** `incomplete` means that a download failed. `prepare` tries again. */
  status: 'idle' | 'saving' | 'ready' | 'incomplete';
  /** Null until the graph of the prepared route has been downloaded. */
  graph: CorridorGraph | null;
  /** The time that the graph and the cached shadow tiles are for. */
  departureMs: number;
}

const IDLE_STATE: OfflineState = {
  status: 'idle',
  graph: null,
  departureMs: 0,
};

function getRouteKey({ persona, id }: PlannedRoute): string {
  return `${persona} ${id}`;
}

/** Holds what a walk needs without a network, for one route at a time. */
function createOfflineCache(services: Services) {
  const { clock, files, router, serverUrl, tileCache } = services;
  const store = createStore(() => IDLE_STATE);
  let routeKey: string | null = null;
  let download = new AbortController();
  let storedRead = Promise.resolve();

  async function loadGraph(
    planned: PlannedRoute,
    minDepartureMs: number,
    signal: AbortSignal,
  ) {
    const key = getRouteKey(planned);
    if (store.getState().graph === null) {
      storedRead = readCorridor(files, key).then(stored => {
        if (stored && !signal.aborted) {
          store.setState(stored);
        }
      });
      await storedRead;
    }
    if (
      signal.aborted ||
      (store.getState().graph && store.getState().departureMs >= minDepartureMs)
    ) {
      return;
    }
    const departureMs = clock.now();
    const request = {
      polyline: planned.route.polyline,
      persona: planned.persona,
      departureAt: new Date(departureMs).toISOString(),
      seasonOverride: getProfile(services).seasonOverride,
    };
    const corridor = await router.buildCorridor(request, signal);
    if (!signal.aborted) {
      store.setState({ graph: buildCorridorGraph(corridor), departureMs });
      await writeCorridor(files, { routeKey: key, departureMs, corridor });
    }
  }

  /** Resolves to whether the whole corridor is covered. The map is usable without the tiles near the route. */
  async function loadTiles(
    planned: PlannedRoute,
    signal: AbortSignal,
  ): Promise<boolean> {
    const line = measureLine(decodePolyline(planned.route.polyline));
    const base = {
      source: getBaseTiles(serverUrl),
      tiles: listCorridorTiles(line, CORRIDOR_RADIUS_M, OFFLINE_TILE_ZOOMS),
    };
    const { missingCount } = await tileCache.prefetch(base.source, base.tiles, {
      signal,
    });
    const shadows = {
      source: getShadowTiles(
        serverUrl,
        store.getState().departureMs || clock.now(),
      ),
      tiles: listCorridorTiles(line, NEAR_RADIUS_M, OFFLINE_TILE_ZOOMS),
    };
    const sharp = {
      source: base.source,
      tiles: listCorridorTiles(line, NEAR_RADIUS_M, [NAVIGATION_ZOOM]),
    };
    for (const { source, tiles } of [shadows, sharp]) {
      await tileCache.prefetch(source, tiles, { signal });
    }
    if (!signal.aborted) {
      await tileCache.evict([base, shadows, sharp]);
    }
    return missingCount === 0;
  }

  function release(): void {
    download.abort();
    routeKey = null;
    store.setState(IDLE_STATE);
  }

  /**
   * Starts to cache `planned` in place of the previous route, or completes an earlier attempt.
   * `startedAtMs` is when the walk started, or the present for a walk that has not. Never rejects.
   */
  async function prepare(
    planned: PlannedRoute,
    startedAtMs: number,
  ): Promise<void> {
    const minDepartureMs = startedAtMs - MAX_CORRIDOR_AGE_MS;
    if (getRouteKey(planned) !== routeKey) {
      release();
      routeKey = getRouteKey(planned);
    }
    const { status, departureMs } = store.getState();
    if (
      status === 'saving' ||
      (status === 'ready' && departureMs >= minDepartureMs)
    ) {
      return;
    }
    download = new AbortController();
    const { signal } = download;
    store.setState({ status: 'saving' });
    const [graph, tiles] = await Promise.allSettled([
      loadGraph(planned, minDepartureMs, signal),
      loadTiles(planned, signal),
    ]);
    if (!signal.aborted) {
      const isReady =
        graph.status === 'fulfilled' &&
        tiles.status === 'fulfilled' &&
        tiles.value;
      store.setState({ status: isReady ? 'ready' : 'incomplete' });
    }
  }

  /** Waits for the stored corridor to be read, but never for the network. */
  async function getGraph(): Promise<CorridorGraph | null> {
    await storedRead;
    return store.getState().graph;
  }

  subscribeToLocalDataDeletion(services, release);
  return { store, prepare, release, getGraph };
}

export const getOfflineCache = memoizePerServices(createOfflineCache);

export function useOfflineState(): OfflineState {
  return useStore(getOfflineCache(useServices()).store);
}
