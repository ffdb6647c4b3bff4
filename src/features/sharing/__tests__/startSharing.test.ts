import { createApiError, FIXED_SESSION } from '../../../../dev/fakes/api';
import { getGridPoint } from '../../../../test/fixtures/corridor';
import { listRestingFixes } from '../../../../test/fixtures/fixes';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/services';
import {
  emitFixes,
  GRID_ROUTE,
  startGridWalk,
  walkGrid,
} from '../../../../test/walking';
import { ApiError } from '../../../api';
import { decodePolyline, encodePolyline, getDistanceM } from '../../../lib/geo';
import { startBackgroundRefresh } from '../../../services';
import { deleteLocalData } from '../../../storage';
import { getSession, loadSession, setSession } from '../../auth';
import { signOut } from '../../auth/account';
import { getActiveWalk, getWalkController, loadWalks } from '../../walk';
import { createShare, endOrphanedShare, stopSharing } from '../shareActions';
import { getShareState } from '../shareStore';
import { startSharing } from '../startSharing';

const AUDIENCE = { displayName: 'Mum', watcherLabels: ['Anna'] };
const MINUTE_MS = 60_000;

async function startSignedIn() {
  const services = createTestServices();
  await setSession(services, FIXED_SESSION);
  await startSharing(services);
  return services;
}

async function startSharedWalk() {
  const services = await startSignedIn();
  const controller = await startGridWalk(services);
  await createShare(services, AUDIENCE);
  await walkGrid(services, [0, 0], [0, 20]);
  return { services, controller, record: services.shares.records[0] };
}

async function restartApp({
  storage,
  secureStorage,
  files,
  shares,
}: TestServices) {
  const services = createTestServices({
    storage,
    secureStorage,
    files,
    shares,
  });
  await loadSession(services);
  await startSharing(services);
  await loadWalks(services);
  endOrphanedShare(services);
  await services.clock.advance(0);
  return services;
}

function setOnline({ shares, connectivity }: TestServices, isOnline: boolean) {
  shares.error = isOnline ? null : new ApiError();
  connectivity.setOnline(isOnline);
}

function listGapsS(pings: { ts: string }[]): number[] {
  return pings
    .slice(1)
    .map(
      (ping, index) =>
        (Date.parse(ping.ts) - Date.parse(pings[index].ts)) / 1000,
    );
}

test('a share made before Start sends no position until the walk starts', async () => {
  const services = await startSignedIn();
  await createShare(services, AUDIENCE, GRID_ROUTE.polyline);
  await services.clock.advance(5 * MINUTE_MS);
  const [record] = services.shares.records;
  expect(record.pings).toEqual([]);

  await startGridWalk(services);
  await walkGrid(services, [0, 0], [0, 5]);

  expect(record.pings).not.toEqual([]);
  expect(getActiveWalk(services)).toMatchObject({
    id: record.walkId,
    shareId: 'share-1',
  });
});

test('a walk on another route revokes the share, which receives neither its route nor a position', async () => {
  const services = await startSignedIn();
  const polyline = encodePolyline([
    getGridPoint(0, 0),
    getGridPoint(400, 0),
    getGridPoint(400, 600),
  ]);
  await createShare(services, AUDIENCE, polyline);

  await startGridWalk(services);
  await walkGrid(services, [0, 0], [0, 20]);

  expect(services.shares.records[0]).toMatchObject({
    polyline,
    pings: [],
    endReason: 'revoked',
  });
  expect(getShareState(services).lapseReason).toBe('otherRoute');
});

test('the same route with other vertices keeps the share', async () => {
  const services = await startSignedIn();
  const polyline = encodePolyline([
    getGridPoint(0, 0),
    getGridPoint(0, 123),
    getGridPoint(0, 600),
    getGridPoint(400, 600),
  ]);
  await createShare(services, AUDIENCE, polyline);

  await startGridWalk(services);

  expect(getActiveWalk(services)?.shareId).toBe('share-1');
});

test('a moving walker pings every 15 s', async () => {
  const { services, record } = await startSharedWalk();

  await walkGrid(services, [0, 20], [0, 120]);

  expect(
    listGapsS(
      record.pings.filter(ping => ping.status === 'moving').slice(0, 4),
    ),
  ).toEqual([15, 15, 15]);
});

test('a resting walker pings every 60 s', async () => {
  const { services, record } = await startSharedWalk();

  await emitFixes(services, listRestingFixes(getGridPoint(0, 20), 240));

  const pings = record.pings.slice(-3);
  expect(pings.map(ping => ping.status)).toEqual([
    'stationary',
    'stationary',
    'stationary',
  ]);
  expect(listGapsS(pings)).toEqual([60, 60]);
});

test('a walker who loses GPS while moving is no longer reported as moving', async () => {
  const { services, record } = await startSharedWalk();
  await services.clock.advance(2 * MINUTE_MS);
  record.pings.length = 0;

  await services.clock.advance(5 * MINUTE_MS);

  expect(record.pings.filter(ping => ping.status === 'moving')).toEqual([]);
});

test('a pause reaches the server within 10 s', async () => {
  const { services, controller, record } = await startSharedWalk();

  controller.pause();
  await services.clock.advance(10_000);

  expect(record.pings.at(-1)?.status).toBe('paused');
});

test('heading back replaces the route and changes the status', async () => {
  const { services, controller, record } = await startSharedWalk();
  await walkGrid(services, [0, 20], [0, 120]);

  await controller.returnTo('start');
  await walkGrid(services, [0, 120], [0, 105]);

  expect(record.pings.at(-1)?.status).toBe('returning');
  expect(
    getDistanceM(decodePolyline(record.polyline).at(-1)!, getGridPoint(0, 0)),
  ).toBeLessThan(1);
});

test('after an outage, the newest 50 pings are sent, newest first', async () => {
  const { services, controller, record } = await startSharedWalk();
  controller.pause();
  setOnline(services, false);
  await services.clock.advance(60 * MINUTE_MS);
  record.pings.length = 0;

  setOnline(services, true);
  await services.clock.advance(1_000);
  await new Promise(resolve => setImmediate(resolve));

  expect(listGapsS(record.pings)).toEqual(Array(49).fill(-60));
  expect(
    services.clock.now() - Date.parse(record.pings[0].ts),
  ).toBeLessThanOrEqual(61_000);
});

test('a walk ended offline ends its share on reconnection, and sends no more positions', async () => {
  const { services, controller, record } = await startSharedWalk();
  const pingCount = record.pings.length;
  setOnline(services, false);
  await walkGrid(services, [0, 20], [0, 60]);
  controller.end();
  await services.clock.advance(MINUTE_MS);
  expect(record.endReason).toBeNull();

  setOnline(services, true);
  await services.clock.advance(0);

  expect(record.endReason).toBe('ended');
  expect(record.pings).toHaveLength(pingCount);
});

test('the end request survives a restart', async () => {
  const { services, controller, record } = await startSharedWalk();
  setOnline(services, false);
  controller.end();
  await services.clock.advance(0);
  services.shares.error = null;

  await restartApp(services);

  expect(record.endReason).toBe('ended');
});

test('a restored walk keeps its share', async () => {
  const { services } = await startSharedWalk();

  const restarted = await restartApp(services);

  expect(getShareState(restarted).share).toMatchObject({
    id: 'share-1',
    walkId: getActiveWalk(restarted)?.id,
  });
});

test('a background refresh delivers the end of a walk that ended offline', async () => {
  const { services, controller, record } = await startSharedWalk();
  startBackgroundRefresh(services);
  services.shares.error = new ApiError();
  controller.end();
  await services.clock.advance(0);
  services.shares.error = null;

  await services.backgroundRefresh.runTask();

  expect(record.endReason).toBe('ended');
});

test('a share ends at start-up when its walk is not restored', async () => {
  const { services, record } = await startSharedWalk();
  const keys = await services.storage.getAllKeys();
  for (const key of keys.filter(name => name.includes(record.walkId))) {
    await services.storage.removeItem(key);
  }

  const restarted = await restartApp(services);

  expect(getActiveWalk(restarted)).toBeNull();
  expect(record.endReason).toBe('ended');
});

test('a share made before Start survives a restart', async () => {
  const services = await startSignedIn();
  await createShare(services, AUDIENCE, GRID_ROUTE.polyline);
  await services.clock.advance(0);

  const restarted = await restartApp(services);

  expect(getShareState(restarted).share?.id).toBe('share-1');
});

test('a walk that ends while its link is being created leaves no share', async () => {
  const services = await startSignedIn();
  await startGridWalk(services);

  const creation = createShare(services, AUDIENCE);
  getWalkController(services).end();
  await creation;
  await services.clock.advance(0);

  expect(services.shares.records[0].endReason).toBe('ended');
});

test.each(['not_found', 'share_ended'] as const)('%s is final', async code => {
  const { services } = await startSharedWalk();
  const addPing = jest
    .spyOn(services.shares, 'addPing')
    .mockRejectedValue(createApiError(code));

  await walkGrid(services, [0, 20], [0, 100]);

  expect(addPing).toHaveBeenCalledTimes(1);
  expect(getShareState(services)).toMatchObject({
    share: null,
    queuedEnds: [],
    lapseReason: 'linkClosed',
  });
});

test('Stop sharing revokes the link and leaves the walk running', async () => {
  const { services, record } = await startSharedWalk();

  await stopSharing(services);

  expect(record.endReason).toBe('revoked');
  expect(getActiveWalk(services)?.state).toBe('active');
});

test('the walker is warned once, 15 minutes before the 6-hour cap', async () => {
  const { services } = await startSharedWalk();
  const show = jest.spyOn(services.notifications, 'show');
  const { expiresAtMs } = getShareState(services).share!;
  getWalkController(services).pause();
  jest
    .spyOn(services.clock, 'now')
    .mockReturnValue(expiresAtMs - 15 * MINUTE_MS);

  services.appVisibility.setVisible(false);
  services.appVisibility.setVisible(true);

  expect(show.mock.calls).toEqual([
    [expect.objectContaining({ title: 'Your link ends at 9:00 PM' })],
  ]);
});

test('signing out revokes an open link first', async () => {
  const { services, record } = await startSharedWalk();

  await signOut(services);

  expect(record.endReason).toBe('revoked');
  expect(getSession(services)).toBeNull();
});

test('signing out is refused while a link cannot be closed', async () => {
  const { services } = await startSharedWalk();
  setOnline(services, false);

  expect(await signOut(services)).toBe(false);
  expect(getSession(services)).toEqual(FIXED_SESSION);
});

test('deleting local data revokes an open link and forgets the names', async () => {
  const services = await startSignedIn();
  await createShare(services, AUDIENCE, GRID_ROUTE.polyline);

  await deleteLocalData(services);
  await services.clock.advance(0);

  expect(services.shares.records[0].endReason).toBe('revoked');
  expect(getShareState(services).audience).toEqual({
    displayName: '',
    watcherLabels: [],
  });
});

describe('a walk that ends while signed out', () => {
  async function endWalkSignedOut() {
    const { services, controller, record } = await startSharedWalk();
    await setSession(services, null);
    controller.end();
    await services.clock.advance(0);
    return { services, record };
  }

  const listTitles = ({ notifications }: TestServices) =>
    [...notifications.displayed.values()].map(({ title }) => title);

  test('shows a notification', async () => {
    const { services } = await endWalkSignedOut();
    expect(listTitles(services)).toEqual(['Your sharing link is still open']);
  });

  test('removes the notification at sign-in', async () => {
    const { services } = await endWalkSignedOut();
    await setSession(services, FIXED_SESSION);
    expect(listTitles(services)).toEqual([]);
  });

  test('ends its share at a sign-in after a restart', async () => {
    const { services, record } = await endWalkSignedOut();
    const restarted = await restartApp(services);
    expect(record.endReason).toBeNull();

    await setSession(restarted, FIXED_SESSION);
    await restarted.clock.advance(0);

    expect(record.endReason).toBe('ended');
  });
});
