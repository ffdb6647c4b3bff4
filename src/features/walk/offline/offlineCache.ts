import { createStore, useStore } from 'zustand';
import { getBaseTiles, getShadowTiles } from '../../../api';
import {
  decodePolyline,
  measureLine,
  type MeasuredLine,
} from '../../../lib/geo';
import { OFFLINE_TILE_ZOOMS } from '../../../platform';
import {
  memoizePerServices,
  useServices,
  type Services,
} from '../../../services';
import { subscribeToLocalDataDeletion } from '../../../storage';
import { getProfile } from '../../profile';
import type { PlannedRoute } from '../../routes';
import { buildCorridorGraph } from '../corridor/buildGraph';
import { computeReturnCostFields, type CostField } from '../corridor/costField';
import type { CorridorGraph } from '../corridor/graph';
import { runInSlices } from '../slicedTask';
import {
  readCorridor,
  writeCorridor,
  type StoredCorridor,
} from './corridorFile';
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
  /** For the ways back. Empty until they have been computed from `graph`. */
  costFields: CostField[];
  /** The time that the graph and the cached shadow tiles are for. */
  departureMs: number;
}

const IDLE_STATE: OfflineState = {
  status: 'idle',
  graph: null,
  costFields: [],
  departureMs: 0,
};

function getRouteKey({ persona, id }: PlannedRoute): string {
  return `${persona} ${id}`;
}

function measurePlanned({ route }: PlannedRoute): MeasuredLine {
  return measureLine(decodePolyline(route.polyline));
}

/** Holds what a walk needs without a network, for one route at a time. */
function createOfflineCache(services: Services) {
  const { clock, files, router, serverUrl, tileCache } = services;
  const store = createStore(() => IDLE_STATE);
  let routeKey: string | null = null;
  let download = new AbortController();
  let costFieldComputation = new AbortController();
  let graphLoad: Promise<unknown> = Promise.resolve();

  function startCostFields(graph: CorridorGraph, planned: PlannedRoute): void {
    costFieldComputation.abort();
    costFieldComputation = new AbortController();
    const task = computeReturnCostFields(graph, measurePlanned(planned));
    runInSlices(clock, task, costFieldComputation.signal).then(
      costFields =>
        store.getState().graph === graph && store.setState({ costFields }),
      // Without them, a way back is found more slowly.
      () => {},
    );
  }

  async function indexCorridor(
    { corridor, departureMs }: StoredCorridor,
    planned: PlannedRoute,
    signal: AbortSignal,
  ): Promise<void> {
    const graph = await runInSlices(
      clock,
      buildCorridorGraph(corridor),
      signal,
    );
    if (!signal.aborted) {
      store.setState({ graph, costFields: [], departureMs });
      startCostFields(graph, planned);
    }
  }

  /** Waits for a corridor that is on the phone to be read and indexed, but never for the network. */
  async function waitForGraph(): Promise<void> {
    await graphLoad.catch(() => {});
  }

  async function loadGraph(
    planned: PlannedRoute,
    minDepartureMs: number,
    signal: AbortSignal,
  ) {
    const key = getRouteKey(planned);
    if (store.getState().graph === null) {
      graphLoad = readCorridor(files, key).then(
        stored => stored && indexCorridor(stored, planned, signal),
      );
      await waitForGraph();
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
    const downloaded = { routeKey: key, departureMs, corridor };
    graphLoad = indexCorridor(downloaded, planned, signal);
    await graphLoad;
    if (!signal.aborted) {
      await writeCorridor(files, downloaded);
    }
  }

  /** Resolves to whether the whole corridor is covered. The map is usable without the tiles near the route. */
  async function loadTiles(
    planned: PlannedRoute,
    signal: AbortSignal,
  ): Promise<boolean> {
    const line = measurePlanned(planned);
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
    costFieldComputation.abort();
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

  subscribeToLocalDataDeletion(services, release);
  return { store, prepare, release, waitForGraph };
}

export const getOfflineCache = memoizePerServices(createOfflineCache);

export function useOfflineState(): OfflineState {
  return useStore(getOfflineCache(useServices()).store);
}
