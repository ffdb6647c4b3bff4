import {
  buildGridCorridor,
  getGridPoint,
} from '../../../../../test/fixtures/corridor';
import { buildPlannedRoute } from '../../../../../test/fixtures/routes';
import { createTestServices } from '../../../../../test/services';
import { GRID_ROUTE } from '../../../../../test/walking';
import { getDistanceM } from '../../../../lib/geo';
import { getOfflineCache } from '../offlineCache';

/** Downloads a corridor on a device so slow that each step of indexing uses up a slice. */
async function startIndexing() {
  const services = createTestServices();
  const { clock } = services;
  jest
    .spyOn(services.router, 'buildCorridor')
    .mockResolvedValue(buildGridCorridor());
  let nowMs = clock.now();
  jest.spyOn(clock, 'now').mockImplementation(() => (nowMs += 20));
  const setTimeout = clock.setTimeout;
  jest
    .spyOn(clock, 'setTimeout')
    .mockImplementation(callback => setTimeout(callback, 1));
  const cache = getOfflineCache(services);
  cache.prepare(buildPlannedRoute({ route: GRID_ROUTE }), nowMs);
  await clock.advance(1);
  return { cache, clock };
}

describe('indexing a corridor', () => {
  it('lets timers run before it finishes', async () => {
    const { cache } = await startIndexing();
    expect(cache.store.getState().graph).toBeNull();
  });

  it('makes a reroute wait for the graph', async () => {
    const { cache, clock } = await startIndexing();
    const graph = cache.waitForGraph().then(() => cache.store.getState().graph);
    await clock.advance(100);
    expect(await graph).not.toBeNull();
  });

  it('stops when the cache is released', async () => {
    const { cache, clock } = await startIndexing();
    cache.release();
    await clock.advance(100);
    expect(cache.store.getState().graph).toBeNull();
  });

  it('goes on to compute the costs to the start and to the destination', async () => {
    const { cache, clock } = await startIndexing();
    await clock.advance(100);
    const distancesM = cache.store
      .getState()
      .costFields.map(({ goal }) =>
        Math.round(getDistanceM(goal, getGridPoint(0, 0))),
      );
    expect(distancesM).toEqual([0, 721]);
  });
});
