import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple } from 'react-native-permissions';
import { createFakeClock } from '../../../../dev/fakes/platform';
import { createLocationProvider } from '../location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const NOW_MS = 1_000_000;
const watchPosition = jest.mocked(Geolocation.watchPosition);

function createProvider(status = 'granted') {
  jest.clearAllMocks();
  (checkMultiple as jest.Mock).mockResolvedValue({ location: status });
  const clock = createFakeClock(NOW_MS);
  return { clock, provider: createLocationProvider(clock) };
}

function emitPosition(
  coords: Partial<GeolocationResponse['coords']>,
  timestamp = NOW_MS,
) {
  const defaults = {
    latitude: 50.9,
    longitude: -1,
    accuracy: 6,
    heading: 90,
    speed: 1.4,
  };
  watchPosition.mock.calls[0][0]({
    coords: { ...defaults, altitude: null, altitudeAccuracy: null, ...coords },
    timestamp,
  });
}

test('asks for an accurate fix each second, with no distance filter', async () => {
  const { clock, provider } = createProvider();
  provider.watchFixes(jest.fn());
  await clock.advance(0);
  expect(watchPosition.mock.calls[0][2]).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
  });
});

test.each([
  ['a moving fix', {}, { headingDeg: 90, speedMps: 1.4 }],
  [
    'the unknown values of iOS',
    { heading: -1, speed: -1 },
    { headingDeg: null, speedMps: null },
  ],
  [
    'the unknown values of Android',
    { heading: 0, speed: 0 },
    { headingDeg: null, speedMps: 0 },
  ],
])('converts %s', async (_, coords, expected) => {
  const { clock, provider } = createProvider();
  const onFix = jest.fn();
  provider.watchFixes(onFix);
  await clock.advance(0);
  emitPosition(coords);
  expect(onFix).toHaveBeenCalledWith({
    lat: 50.9,
    lng: -1,
    accuracyM: 6,
    timestampMs: NOW_MS,
    ...expected,
  });
});

test('shares one native watch, and clears it after the last listener leaves', async () => {
  const { clock, provider } = createProvider();
  const [stopFirst, stopSecond] = [
    provider.watchFixes(jest.fn()),
    provider.watchFixes(jest.fn()),
  ];
  await clock.advance(0);
  stopFirst();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  stopSecond();
  expect(watchPosition).toHaveBeenCalledTimes(1);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('starts no native watch without permission', async () => {
  const { provider } = createProvider('blocked');
  await expect(provider.getCurrentFix()).rejects.toMatchObject({
    code: 'permission_denied',
  });
  expect(watchPosition).not.toHaveBeenCalled();
});

test('getCurrentFix skips a stale cached fix', async () => {
  const { clock, provider } = createProvider();
  const fix = provider.getCurrentFix();
  await clock.advance(0);
  emitPosition({ latitude: 10 }, NOW_MS - 600_000);
  emitPosition({ latitude: 20 });
  expect((await fix).lat).toBe(20);
});

test('getCurrentFix times out after 15 s and releases the receiver', async () => {
  const { clock, provider } = createProvider();
  const failure = provider.getCurrentFix().catch(error => error);
  await clock.advance(15_000);
  expect(await failure).toMatchObject({ code: 'timeout' });
  expect(Geolocation.clearWatch).toHaveBeenCalled();
});

describe('after an error on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  async function startFailingWatch() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { clock, provider } = createProvider();
    provider.watchFixes(jest.fn());
    await clock.advance(0);
    watchPosition.mock.calls[0][1]?.({ code: 2 } as GeolocationError);
    return clock;
  }

  test('restarts a watch that delivers no fix for 10 s', async () => {
    const clock = await startFailingWatch();
    await clock.advance(10_000);
    expect(watchPosition).toHaveBeenCalledTimes(2);
  });

  test('keeps a watch that recovers', async () => {
    const clock = await startFailingWatch();
    emitPosition({});
    await clock.advance(10_000);
    expect(watchPosition).toHaveBeenCalledTimes(1);
  });
});
