import {
  buildPlannedRoute,
  buildSavedRoute,
} from '../../../../test/fixtures/routes';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import { deleteLocalData } from '../../../storage';
import {
  findFavouriteRoute,
  getSavedRouteStore,
  loadSavedRoutes,
} from '../savedRouteStore';

const getState = (services: TestServices) =>
  getSavedRouteStore(services).getState();

async function readAfterRestart({ storage }: TestServices) {
  const services = createTestServices({ storage });
  await loadSavedRoutes(services);
  return getState(services).routes;
}

async function createServicesWithRoute() {
  const services = createTestServices();
  await getState(services).save(buildPlannedRoute());
  return services;
}

test('a saved route survives a restart', async () => {
  const services = await createServicesWithRoute();
  expect(await readAfterRestart(services)).toEqual([
    {
      ...buildPlannedRoute(),
      favourite: false,
      createdAt: '2026-07-15T13:00:00.000Z',
    },
  ]);
});

test('routes load newest first', async () => {
  const services = await createServicesWithRoute();
  await services.clock.advance(1000);
  await getState(services).save(buildPlannedRoute({ id: 'route-2' }));
  expect((await readAfterRestart(services)).map(route => route.id)).toEqual([
    'route-2',
    'route-1',
  ]);
});

test('saving again keeps the name and the favourite mark', async () => {
  const services = await createServicesWithRoute();
  await getState(services).rename('route-1', 'Sunday walk');
  await getState(services).setFavourite('route-1', true);
  await getState(services).save(buildPlannedRoute({ weighting: 'winter' }));
  expect(await readAfterRestart(services)).toMatchObject([
    { name: 'Sunday walk', favourite: true, weighting: 'winter' },
  ]);
});

test.each([
  ['  By the river ', 'By the river'],
  ['   ', 'To Linden Park'],
])('renaming to %j gives %j', async (name, expectedName) => {
  const services = await createServicesWithRoute();
  await getState(services).rename('route-1', name);
  expect(getState(services).routes[0].name).toBe(expectedName);
});

test('a removed route stays removed after a restart', async () => {
  const services = await createServicesWithRoute();
  await getState(services).remove('route-1');
  expect(await readAfterRestart(services)).toEqual([]);
});

test('restore brings a removed route back unchanged', async () => {
  const services = await createServicesWithRoute();
  const [saved] = getState(services).routes;
  await getState(services).remove(saved.id);
  await getState(services).restore(saved);
  expect(await readAfterRestart(services)).toEqual([saved]);
});

test('a corrupt record hides no other route', async () => {
  const services = await createServicesWithRoute();
  await services.storage.setItem('route/corrupt', '{"version":1,"data":{');
  expect((await readAfterRestart(services)).map(route => route.id)).toEqual([
    'route-1',
  ]);
});

test('a failed write resolves to false and keeps the route in memory', async () => {
  const services = createTestServices();
  services.storage.writeError = new Error('Disk is full');
  expect(await getState(services).save(buildPlannedRoute())).toBe(false);
  expect(getState(services).routes).toHaveLength(1);
});

test('deleting local data empties the store', async () => {
  const services = await createServicesWithRoute();
  await deleteLocalData(services);
  expect(getState(services).routes).toEqual([]);
});

test('the favourite walk is the first route with the mark', () => {
  const routes = [
    buildSavedRoute({ id: 'a' }),
    buildSavedRoute({ id: 'b', favourite: true }),
    buildSavedRoute({ id: 'c', favourite: true }),
  ];
  expect(findFavouriteRoute(routes)?.id).toBe('b');
});
