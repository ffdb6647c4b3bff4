import type { Clock } from './clock';
import type {
  AppVisibility,
  BackgroundRefresh,
  Connectivity,
  Haptics,
  KeepAwake,
} from './device';
import type { HeartRateSensor } from './heartRate';
import type { Links, ShareSheet } from './links';
import type { BackgroundTracking, LocationProvider } from './location';
import type { MapViewComponent } from './mapView';
import type { Notifications, PushGateway } from './notifications';
import type { Passkeys } from './passkeys';
import type { SpeechRecognizer, SpeechSynthesizer } from './speech';
import type { FileStore, KeyValueStorage, SecureStorage } from './storage';
import type { TileCache } from './tileCache';
import type { WearableLink } from './wearableLink';

/** Every device capability that the phone app uses. An entry point supplies the implementations. */
export interface PlatformServices {
  clock: Clock;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileStore;
  location: LocationProvider;
  backgroundTracking: BackgroundTracking;
  backgroundRefresh: BackgroundRefresh;
  speech: SpeechSynthesizer;
  speechRecognizer: SpeechRecognizer;
  haptics: Haptics;
  connectivity: Connectivity;
  appVisibility: AppVisibility;
  keepAwake: KeepAwake;
  notifications: Notifications;
  pushGateway: PushGateway;
  heartRateSensor: HeartRateSensor;
  passkeys: Passkeys;
  shareSheet: ShareSheet;
  links: Links;
  wearableLink: WearableLink;
  tileCache: TileCache;
  MapView: MapViewComponent;
}
