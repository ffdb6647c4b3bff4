import { AndroidForegroundServiceType } from '@notifee/react-native';
import type { PlatformServices } from '../platform';
import { createBackgroundRefresh } from './backgroundRefresh';
import { createBackgroundTracking } from './backgroundTracking';
import { seedTileCache } from './bundledTiles';
import { systemClock } from './clock';
import {
  createAppVisibility,
  createConnectivity,
  createKeepAwake,
} from './deviceState';
import { createFileStore } from './files';
import { deviceHaptics } from './haptics';
import { createHeartRateSensor } from './heartRateSensor';
import { systemLinks } from './links';
import { createLocationProvider } from './location';
import { NativeMapView } from './map/NativeMapView';
import { createNotifications, nullPushGateway } from './notifications';
import { devicePasskeys } from './passkeys';
import { systemShareSheet } from './shareSheet';
import { createSpeechRecognizer } from './speechRecognizer';
import { createSpeechSynthesizer } from './speechSynthesizer';
import { createKeyValueStorage, keychainStorage } from './storage';
import { diskTileCache } from './tileCache';
import { wearDataLayerLink } from './wearableLink';

export { hideLaunchScreen } from './launchScreen';
export { getServerUrl } from './serverUrl';

/** Call it once, while the bundle loads: it registers the tasks that run with no screen mounted. */
export function createNativePlatform(): PlatformServices {
  seedTileCache();
  return {
    clock: systemClock,
    storage: createKeyValueStorage(),
    secureStorage: keychainStorage,
    files: createFileStore(),
    location: createLocationProvider(systemClock),
    backgroundTracking: createBackgroundTracking(
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ),
    backgroundRefresh: createBackgroundRefresh(),
    speech: createSpeechSynthesizer(),
    speechRecognizer: createSpeechRecognizer(systemClock),
    haptics: deviceHaptics,
    connectivity: createConnectivity(),
    appVisibility: createAppVisibility(),
    keepAwake: createKeepAwake(),
    notifications: createNotifications(systemClock),
    pushGateway: nullPushGateway,
    heartRateSensor: createHeartRateSensor(),
    passkeys: devicePasskeys,
    shareSheet: systemShareSheet,
    links: systemLinks,
    wearableLink: wearDataLayerLink,
    tileCache: diskTileCache,
    MapView: NativeMapView,
  };
}
