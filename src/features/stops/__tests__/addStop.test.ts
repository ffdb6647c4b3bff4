import { getGridPoint } from '../../../../test/fixtures/corridor';
import {
  buildCafe,
  FAR_CAFE,
  listPendingStopNames,
  NEAR_CAFE,
  startLoop,
} from '../../../../test/fixtures/stops';
import { createTestServices } from '../../../../test/services';
import { walkCurrentLeg } from '../../../../test/walking';
import { ApiError } from '../../../api';
import { getDistanceM } from '../../../lib/geo';
import { getActiveWalk, getWalkController } from '../../walk';
import { requestStop } from '../addStop';

const COFFEE = { type: 'category', category: 'coffee' } as const;

test('searches from the walker’s position, for the walk’s persona', async () => {
  const { services, findNearbyPlaces } = await startLoop();

  await requestStop(services, COFFEE);

  const [{ location, persona, category }] = findNearbyPlaces.mock.calls[0];
  expect([persona, category]).toEqual(['stroller', 'coffee']);
  expect(getDistanceM(location, getGridPoint(0, 100))).toBeLessThan(5);
});

test('announces the nearest place with its distance and added time', async () => {
  const { services } = await startLoop();

  await requestStop(services, COFFEE);
  await services.clock.advance(0);

  expect(services.speech.spokenTexts).toContain(
    'Heading to Near Café, 100 metres away. It adds 3 minutes.',
  );
});

test('an unnamed place on the route is announced by kind, as on the way', async () => {
  const { services } = await startLoop([
    { ...buildCafe('', 0, 300), category: 'toilets' },
  ]);

  await requestStop(services, { type: 'category', category: 'toilets' });
  await services.clock.advance(0);

  expect(services.speech.spokenTexts).toContain(
    'Heading to the toilets, 200 metres away. It’s on your way.',
  );
});

test('after two stops, the rest of the loop is still walked', async () => {
  const { services, findNearbyPlaces } = await startLoop([FAR_CAFE]);
  const onWalkEvent = jest.fn();
  getWalkController(services).subscribe(onWalkEvent);
  await requestStop(services, COFFEE);
  findNearbyPlaces.mockResolvedValue([NEAR_CAFE]);
  await requestStop(services, COFFEE);
  expect(listPendingStopNames(services)).toEqual(['Near Café', 'Far Café']);

  for (let count = 0; count < 8 && getActiveWalk(services); count += 1) {
    await walkCurrentLeg(services);
  }

  const [{ record }] = onWalkEvent.mock.lastCall;
  expect(record.distanceM).toBeGreaterThan(2300);
  expect(
    services.speech.spokenTexts.filter(text => /^You’ve reached/.test(text)),
  ).toHaveLength(2);
});

test('asking twice for the same place adds one stop', async () => {
  const { services } = await startLoop();

  await requestStop(services, COFFEE);
  await requestStop(services, COFFEE);

  expect(listPendingStopNames(services)).toEqual(['Near Café']);
});

test('a place with no way to it is passed over for the next', async () => {
  const { services } = await startLoop([
    buildCafe('Island Café', 5000, 0),
    FAR_CAFE,
  ]);
  jest.spyOn(services.router, 'planRoutes').mockRejectedValue(new ApiError());

  await requestStop(services, COFFEE);

  expect(listPendingStopNames(services)).toEqual(['Far Café']);
});

test('tries the next reading of a name when the first finds nothing', async () => {
  const { services, findNearbyPlaces } = await startLoop();
  findNearbyPlaces.mockResolvedValueOnce([]);

  await requestStop(services, {
    type: 'text',
    texts: ['7 oaks', 'seven oaks'],
  });

  expect(findNearbyPlaces.mock.lastCall?.[0].text).toBe('seven oaks');
  expect(listPendingStopNames(services)).toEqual(['Near Café']);
});

test('offline, it says that stops need a connection', async () => {
  const { services } = await startLoop();
  services.connectivity.setOnline(false);

  await requestStop(services, COFFEE);
  await services.clock.advance(0);

  expect(services.speech.spokenTexts).toContain('Stops need a connection.');
});

test('an unreachable server counts as offline', async () => {
  const { services, findNearbyPlaces } = await startLoop();
  findNearbyPlaces.mockRejectedValue(new ApiError());

  expect(await requestStop(services, COFFEE)).toEqual({ type: 'offline' });
});

test('home leads to the start while offline', async () => {
  const { services } = await startLoop();
  services.connectivity.setOnline(false);

  const outcome = await requestStop(services, { type: 'home' });

  expect(outcome).toMatchObject({ distanceM: expect.closeTo(100, -1) });
  expect(getActiveWalk(services)?.state).toBe('returning');
});

test('without a walk, it does nothing', async () => {
  expect(await requestStop(createTestServices(), COFFEE)).toEqual({
    type: 'cancelled',
  });
});
