import type { PlatformServices } from '../../../src/platform';
import { createFakeClock, type FakeClock } from './clock';
import {
  createFakeAppVisibility,
  createFakeBackgroundRefresh,
  createFakeConnectivity,
  createFakeHaptics,
  createFakeKeepAwake,
} from './device';
import { FakeMapView } from './FakeMapView';
import { createFakeHeartRateSensor } from './heartRate';
import { createFakeLinks, createFakeShareSheet } from './links';
import { createFakeBackgroundTracking, createFakeLocation } from './location';
import {
  createFakeNotifications,
  createFakePushGateway,
} from './notifications';
import { createFakePasskeys } from './passkeys';
import { createFakeSpeech, createFakeSpeechRecognizer } from './speech';
import {
  createFakeFileStore,
  createFakeSecureStorage,
  createFakeStorage,
} from './storage';
import { createFakeTileCache } from './tileCache';
import { createFakeWearableLink } from './wearableLink';

export {
  createFakeClock,
  DEFAULT_START_TIME_MS,
  type FakeClock,
} from './clock';
export { FakeMapView } from './FakeMapView';
export { SAMPLE_HEART_RATE_DEVICE } from './heartRate';
export { createFakeStorage, type FakeStorage } from './storage';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** In-memory, controllable fakes that record their calls. Online, with every permission granted. */
export function createFakePlatform({
  clock = createFakeClock(),
}: { clock?: FakeClock } = {}) {
  return {
    clock,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(createFakeStorage()),
    files: createFakeFileStore(createFakeStorage()),
    location: createFakeLocation(clock),
    backgroundTracking: createFakeBackgroundTracking(),
    backgroundRefresh: createFakeBackgroundRefresh(),
    speech: createFakeSpeech(clock),
    speechRecognizer: createFakeSpeechRecognizer(),
    haptics: createFakeHaptics(),
    connectivity: createFakeConnectivity(),
    appVisibility: createFakeAppVisibility(),
    keepAwake: createFakeKeepAwake(),
    notifications: createFakeNotifications(clock),
    pushGateway: createFakePushGateway(),
    heartRateSensor: createFakeHeartRateSensor(),
    passkeys: createFakePasskeys(),
    shareSheet: createFakeShareSheet(),
    links: createFakeLinks(),
    wearableLink: createFakeWearableLink(),
    tileCache: createFakeTileCache(),
    MapView: FakeMapView as PlatformServices['MapView'],
  } satisfies PlatformServices;
}
