import {
  decodeTrack,
  getActiveWalk,
  getHistoryStore,
  getWalkController,
  loadWalks,
} from '../..';
import { createFakeClock } from '../../../../../dev/fakes/platform/clock';
import { getGridPoint } from '../../../../../test/fixtures/corridor';
import {
  buildPlannedRoute,
  buildRoute,
  buildRoutePlan,
} from '../../../../../test/fixtures/routes';
import {
  createTestServices,
  type TestServices,
} from '../../../../../test/services';
import {
  startGridWalk,
  walkCurrentLeg,
  walkGrid,
} from '../../../../../test/walking';
import { deleteLocalData } from '../../../../storage';
import { getOfflineCache } from '../../offline/offlineCache';

const MINUTE_MS = 60_000;

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

/** Replaces `services` with those of a new process that has the same storage and no network. */
async function restartApp(delayMs = 0) {
  const { storage, files, clock } = services;
  services = createTestServices({
    storage,
    files,
    clock: createFakeClock(clock.now() + delayMs),
  });
  services.connectivity.setOnline(false);
  await loadWalks(services);
  await services.clock.advance(0);
}

async function readLatestWalk() {
  const history = getHistoryStore(services).getState();
  return history.readWalk(history.entries[0].id);
}

const getOfflineStatus = () =>
  getOfflineCache(services).store.getState().status;

describe('starting', () => {
  it.each([
    ['denied', 'permission_denied'],
    ['blocked', 'permission_blocked'],
  ] as const)('is refused when location is %s', async (status, expected) => {
    jest
      .spyOn(services.location, 'requestPermission')
      .mockResolvedValue(status);
    expect(await getWalkController(services).start(buildPlannedRoute())).toBe(
      expected,
    );
    expect(getActiveWalk(services)).toBeNull();
  });

  it('starts one walk on a double press', async () => {
    const { start } = getWalkController(services);
    expect(
      await Promise.all([
        start(buildPlannedRoute()),
        start(buildPlannedRoute()),
      ]),
    ).toEqual(['started', 'already_active']);
  });

  it('does not wait for the corridor', async () => {
    jest
      .spyOn(services.router, 'buildCorridor')
      .mockReturnValue(new Promise(() => {}));
    await startGridWalk(services, { corridor: null });
    expect([getActiveWalk(services)?.state, getOfflineStatus()]).toEqual([
      'active',
      'saving',
    ]);
  });

  it('uses the id that was announced beforehand', async () => {
    const walkId = getWalkController(services).getWalkId();
    await startGridWalk(services);
    expect(getActiveWalk(services)?.id).toBe(walkId);
  });

  it('evaluates the shade again for a route that was planned for another hour', async () => {
    const route = buildRoute([{ lengthM: 1000, exposure: 'exposed' }]);
    jest
      .spyOn(services.router, 'evaluateRoute')
      .mockResolvedValue(buildRoutePlan({ routes: [route] }));
    await startGridWalk(services, {
      route: buildRoute([{ lengthM: 1000 }]),
      planned: { departureAt: '2026-07-15T19:00:00Z' },
    });
    await walkGrid(services, [0, 0], [0, 10]);
    expect(getActiveWalk(services)?.segment?.exposure).toBe('exposed');
  });
});

describe('while walking', () => {
  it('shows the next turn in the locked screen’s notice', async () => {
    await startGridWalk(services);
    expect(services.backgroundTracking.notice?.body).toBe(
      'Next: Turn right onto Street 600',
    );
  });

  it('reports weak GPS after 15 s without a fix', async () => {
    await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 10]);
    await services.clock.advance(25_000);
    expect(getActiveWalk(services)?.gpsStatus).toBe('weak');
  });

  it('vibrates but does not speak when the voice is off', async () => {
    services = createTestServices({ profile: { voiceOn: false } });
    await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 600]);
    expect(services.speech.spokenTexts).toEqual([]);
    expect(services.haptics.playedPatterns).toEqual(['turn']);
  });

  it('repeats the cue on request even when the voice is off', async () => {
    services = createTestServices({ profile: { voiceOn: false } });
    const controller = await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 200]);
    controller.repeatCue();
    expect(services.speech.spokenTexts).toEqual([
      'In 400 metres, turn right onto Street 600.',
    ]);
  });

  it('refreshes the forecast every 20 minutes, for a rounded position', async () => {
    const getForecast = jest.spyOn(services.weatherSource, 'getForecast');
    await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 100]);
    await services.clock.advance(20 * MINUTE_MS);
    expect(getForecast.mock.calls.map(([request]) => request.location)).toEqual(
      [
        { lat: 50.9, lng: -1 },
        { lat: 50.9, lng: -1 },
      ],
    );
  });
});

describe('saving for offline use', () => {
  it('is ready once the corridor and the tiles are downloaded', async () => {
    await startGridWalk(services);
    expect(getOfflineStatus()).toBe('ready');
  });

  it('completes a failed download after a reconnection', async () => {
    services.tileCache.isFailing = true;
    await startGridWalk(services);
    expect(getOfflineStatus()).toBe('incomplete');
    services.tileCache.isFailing = false;
    services.connectivity.setOnline(false);
    services.connectivity.setOnline(true);
    await services.clock.advance(5000);
    expect(getOfflineStatus()).toBe('ready');
  });

  it('never evicts the walk’s own tiles', async () => {
    await startGridWalk(services);
    expect(services.tileCache.evictCalls).toEqual([
      services.tileCache.prefetchCalls,
    ]);
  });
});

describe('finishing', () => {
  it('moves the walk to the history with its route and details', async () => {
    const controller = await startGridWalk(services);
    controller.setDetails({
      vitals: { avgHr: 98, maxStrain: 41, strainSeries: [] },
    });
    await walkCurrentLeg(services);
    expect(await readLatestWalk()).toMatchObject({
      state: 'completed',
      distanceM: 1000,
      shadePct: expect.closeTo(95),
      avgHr: 98,
      planned: { name: 'To Linden Park' },
    });
  });

  it('stops tracking', async () => {
    (await startGridWalk(services)).end();
    expect([
      services.location.isWatching(),
      services.backgroundTracking.notice,
    ]).toEqual([false, null]);
  });

  it('leaves nothing to resume', async () => {
    (await startGridWalk(services)).end();
    await services.clock.advance(1000);
    await services.clock.advance(1000);
    expect(
      (await services.storage.getAllKeys()).filter(key =>
        key.startsWith('activeWalk'),
      ),
    ).toEqual([]);
  });

  it('keeps the walk when its record cannot be written', async () => {
    const controller = await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 300]);
    services.storage.writeError = new Error('disk full');
    controller.end();
    await services.clock.advance(1000);
    services.storage.writeError = null;
    await restartApp();
    expect(getActiveWalk(services)?.distanceM).toBeGreaterThan(290);
  });

  it('discards the walk when local data is deleted', async () => {
    await startGridWalk(services);
    await deleteLocalData(services);
    await services.clock.advance(10_000);
    expect([
      getActiveWalk(services),
      await services.storage.getAllKeys(),
    ]).toEqual([null, []]);
  });
});

describe('after the app is killed', () => {
  it.each([400, 401, 403, 405, 406])(
    'has lost at most 15 s of track at %d m',
    async northM => {
      await startGridWalk(services);
      await walkGrid(services, [0, 0], [0, northM]);
      await restartApp();
      getWalkController(services).end();
      const record = await readLatestWalk();
      const track = record ? decodeTrack(record.track) : [];
      expect(
        services.clock.now() - track[track.length - 1].timestampMs,
      ).toBeLessThanOrEqual(15_000);
      expect(track[0]).toMatchObject(getGridPoint(0, 0));
    },
  );

  it('continues the same walk without repeating its cues', async () => {
    await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 300]);
    await restartApp(MINUTE_MS);
    await walkGrid(services, [0, 370], [0, 400]);
    expect(getActiveWalk(services)?.distanceM).toBeCloseTo(400, 0);
    expect(services.speech.spokenTexts).toEqual([]);
  });

  it('reroutes from the stored corridor', async () => {
    await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 200]);
    await restartApp();
    await walkGrid(services, [0, 200], [-70, 200]);
    expect(services.speech.spokenTexts).toContain('Route updated.');
  });

  it('is still paused on the way back', async () => {
    const controller = await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 200]);
    await controller.returnTo('start');
    controller.pause();
    await services.clock.advance(0);
    await restartApp();
    expect(getActiveWalk(services)).toMatchObject({
      state: 'paused',
      returnTarget: 'start',
      remainingM: expect.closeTo(200, 0),
    });
  });

  it('opens a return that was stored with all the fields of a server route', async () => {
    const controller = await startGridWalk(services);
    const route = buildRoute([{ lengthM: 350, bearingDeg: 180 }]);
    const itinerary = {
      legs: [{ kind: 'return', route }],
      stops: [],
      returnTarget: 'start',
    };
    await services.storage.setItem(
      `activeWalk/${controller.getWalkId()}/itinerary`,
      JSON.stringify({ version: 1, data: { revision: 1, itinerary } }),
    );
    await restartApp();
    expect(getActiveWalk(services)?.remainingM).toBeCloseTo(350, 0);
  });

  it('still warns a cyclist who is retracing the route', async () => {
    const controller = await startGridWalk(services, {
      corridor: null,
      planned: { persona: 'cyclist' },
    });
    services.connectivity.setOnline(false);
    await walkGrid(services, [0, 0], [0, 200]);
    await controller.returnTo('start');
    await services.clock.advance(0);
    await restartApp();
    getWalkController(services).repeatCue();
    await services.clock.advance(0);
    expect(services.speech.spokenTexts).toContainEqual(
      expect.stringContaining('one-way street'),
    );
  });

  it('abandons a walk that was left for 2 hours', async () => {
    await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 200]);
    await services.clock.advance(10_000);
    await restartApp(121 * MINUTE_MS);
    expect(getActiveWalk(services)).toBeNull();
    expect(await readLatestWalk()).toMatchObject({
      state: 'abandoned',
      distanceM: 200,
      durationS: 161,
    });
  });

  it('resumes the route when the checkpoint is corrupt', async () => {
    const controller = await startGridWalk(services);
    await walkGrid(services, [0, 0], [0, 200]);
    await services.storage.setItem(
      `activeWalk/${controller.getWalkId()}/checkpoint`,
      '{"version":1,"da',
    );
    await restartApp();
    expect(getActiveWalk(services)?.state).toBe('active');
  });
});

it('writes no more late in a walk than early in it', async () => {
  await startGridWalk(services, { route: buildRoute([{ lengthM: 5000 }]) });
  const setItem = jest.spyOn(services.storage, 'setItem');
  async function countWrittenCharacters(fromM: number, toM: number) {
    setItem.mockClear();
    await walkGrid(services, [0, fromM], [0, toM]);
    return setItem.mock.calls.reduce((sum, [, text]) => sum + text.length, 0);
  }
  const earlyCount = await countWrittenCharacters(0, 625);
  await walkGrid(services, [0, 625], [0, 3125]);
  expect(await countWrittenCharacters(3125, 3750)).toBeLessThan(
    1.1 * earlyCount,
  );
});
