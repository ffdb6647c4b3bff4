import { createApiError } from '../../../../dev/fakes/api';
import { createFakeShares } from '../../../../dev/fakes/api/shares';
import {
  createFakeClock,
  DEFAULT_START_TIME_MS,
} from '../../../../dev/fakes/platform/clock';
import { createFakeAppVisibility } from '../../../../dev/fakes/platform/device';
import {
  buildLiveShare,
  buildPing,
  buildViewerState,
} from '../../../../test/fixtures/shares';
import { ApiError, type ShareEvent } from '../../../api';
import { describeLiveWalk, describeOutcome } from '../viewer/describeViewer';
import { followShare, type ViewerState } from '../viewer/followShare';

function openViewer({ randomValue = 0 } = {}) {
  const shares = createFakeShares();
  const clock = createFakeClock();
  const appVisibility = createFakeAppVisibility();
  const states: ViewerState[] = [];
  const stopFollowing = followShare(
    { shares, clock, appVisibility },
    'share-1',
    state => states.push(state),
    () => randomValue,
  );
  return {
    shares,
    clock,
    appVisibility,
    stopFollowing,
    getState: () => states.at(-1),
    emitEvent: (event: ShareEvent) =>
      [...shares.streams].forEach(stream => stream.onEvent(event)),
    async dropConnection() {
      [...shares.streams].forEach(stream => stream.onClose());
      await clock.advance(0);
    },
  };
}

test('a ping is dated by its arrival, whatever the walker’s clock says', async () => {
  const viewer = openViewer();
  viewer.emitEvent({ type: 'snapshot', share: buildLiveShare() });
  await viewer.clock.advance(15_000);

  viewer.emitEvent({
    type: 'ping',
    ping: buildPing({ lat: 51, ts: '2020-01-01T00:00:00Z' }),
  });

  expect(viewer.getState()).toMatchObject({
    share: { lastPing: { lat: 51 } },
    updatedAtMs: DEFAULT_START_TIME_MS + 15_000,
  });
});

test('a repeated snapshot does not make a ping from a fast clock look new', async () => {
  const viewer = openViewer();
  const share = buildLiveShare({
    lastPing: buildPing({ ts: '2030-01-01T00:00:00Z' }),
  });
  viewer.emitEvent({ type: 'snapshot', share });
  await viewer.clock.advance(30_000);

  viewer.emitEvent({ type: 'snapshot', share });

  expect(viewer.getState()).toMatchObject({
    updatedAtMs: DEFAULT_START_TIME_MS,
  });
});

test('a lost connection keeps the map and reconnects', async () => {
  const viewer = openViewer();
  viewer.emitEvent({ type: 'snapshot', share: buildLiveShare() });
  viewer.shares.error = new ApiError();
  await viewer.dropConnection();
  expect(viewer.getState()).toMatchObject({
    phase: 'live',
    isConnected: false,
  });

  await viewer.clock.advance(1_000);
  viewer.emitEvent({ type: 'snapshot', share: buildLiveShare() });

  expect(viewer.getState()).toMatchObject({ phase: 'live', isConnected: true });
});

test.each([
  [0.2, 1_000],
  [0.9, 4_500],
])(
  'with the random value %d, the first request after a lost connection waits %d ms',
  async (randomValue, expectedDelayMs) => {
    const viewer = openViewer({ randomValue });
    const getShare = jest.spyOn(viewer.shares, 'getShare');
    viewer.emitEvent({ type: 'snapshot', share: buildLiveShare() });
    await viewer.dropConnection();

    await viewer.clock.advance(expectedDelayMs - 1);
    expect(getShare).not.toHaveBeenCalled();

    await viewer.clock.advance(1);
    expect(getShare).toHaveBeenCalledTimes(1);
  },
);

test('a first handshake that fails is explained without a random delay', async () => {
  const viewer = openViewer({ randomValue: 0.9 });
  viewer.shares.error = createApiError('not_found');

  await viewer.dropConnection();

  expect(viewer.getState()).toEqual({ phase: 'unknown' });
});

test('a dead connection is detected before "No signal" is due', async () => {
  const viewer = openViewer();
  viewer.emitEvent({ type: 'snapshot', share: buildLiveShare() });
  viewer.shares.error = new ApiError();

  await viewer.clock.advance(55_000);

  expect(viewer.getState()).toMatchObject({ isConnected: false });
});

test('a viewer that wakes from sleep is disconnected until it has fetched the share', async () => {
  const viewer = openViewer();
  viewer.emitEvent({ type: 'snapshot', share: buildLiveShare() });
  jest.spyOn(viewer.shares, 'getShare').mockResolvedValue(buildLiveShare());
  viewer.appVisibility.setVisible(false);
  jest
    .spyOn(viewer.clock, 'now')
    .mockReturnValue(DEFAULT_START_TIME_MS + 600_000);

  viewer.appVisibility.setVisible(true);

  expect(viewer.getState()).toMatchObject({ isConnected: false });
  await viewer.clock.advance(0);
  expect(viewer.getState()).toMatchObject({ isConnected: true });
});

test.each(['<b>Mum</b>', '$t(sharing:title)', '{{name}}', '$& $1'])(
  'the display name %s stays text',
  displayName => {
    const state = buildViewerState({ displayName });

    expect(describeLiveWalk(state, DEFAULT_START_TIME_MS).title).toBe(
      `${displayName}’s walk`,
    );
  },
);

test('a handshake that hangs falls back to a plain request', async () => {
  const viewer = openViewer();
  jest.spyOn(viewer.shares, 'getShare').mockResolvedValue(buildLiveShare());

  await viewer.clock.advance(8_000);

  expect(viewer.getState()).toMatchObject({ phase: 'live', isConnected: true });
});

test.each([
  ['not_found', createApiError('not_found'), { phase: 'unknown' }],
  [
    'share_ended',
    createApiError('share_ended', { endReason: 'expired' }),
    { phase: 'ended', reason: 'expired' },
  ],
])('a failed handshake with %s is final', async (_code, error, expected) => {
  const viewer = openViewer();
  viewer.shares.error = error;

  await viewer.dropConnection();
  await viewer.clock.advance(2_000);

  expect(viewer.getState()).toEqual(expected);
  expect(viewer.shares.streams.size).toBe(0);
});

test('the end discards the route and the position', () => {
  const viewer = openViewer();
  viewer.emitEvent({ type: 'snapshot', share: buildLiveShare() });

  viewer.emitEvent({ type: 'ended', endReason: 'arrived' });

  expect(viewer.getState()).toEqual({ phase: 'ended', reason: 'arrived' });
});

test('closing the viewer during a request opens no further stream', async () => {
  const viewer = openViewer();
  viewer.shares.error = new ApiError();
  const recovery = viewer.dropConnection();

  viewer.stopFollowing();
  await recovery;
  await viewer.clock.advance(2_000);

  expect(viewer.shares.streams.size).toBe(0);
});

test.each([
  ['moving', 60, 'On the move'],
  ['moving', 70, 'No signal'],
  ['stationary', 120, 'Resting'],
  ['stationary', 160, 'No signal'],
  ['paused', 120, 'Paused'],
  ['returning', 10, 'Heading back'],
] as const)(
  'a %s ping that is %d s old reads "%s"',
  (status, ageS, expected) => {
    const state = buildViewerState({ lastPing: buildPing({ status }) });

    expect(
      describeLiveWalk(state, DEFAULT_START_TIME_MS + ageS * 1000).label,
    ).toBe(expected);
  },
);

test('a disconnected viewer does not blame the walker’s phone', () => {
  const state = { ...buildViewerState(), isConnected: false };

  expect(describeLiveWalk(state, DEFAULT_START_TIME_MS + 600_000).label).toBe(
    'Out of date',
  );
});

test.each([
  ['arrived', /arrived/],
  ['ended', /walker ended/],
  ['abandoned', /no movement for 2 hours/],
  ['expired', /link expired/],
  ['revoked', /stopped sharing/],
] as const)('an ended walk gives the reason %s', (reason, expected) => {
  expect(describeOutcome({ phase: 'ended', reason })).toMatchObject({
    title: 'This walk has ended.',
    message: expect.stringMatching(expected),
  });
});
