import type { PermissionGate, Unsubscribe } from './common';
import type { PlatformServices } from './platform';

/** The optical sensor of the wearable itself. */
export interface WristSensor extends PermissionGate {
  /** Measures until the returned function is called. Null means no reliable reading, as off the wrist. */
  watchHeartRate(listener: (bpm: number | null) => void): Unsubscribe;
}

/** Every device capability that the watch app uses. */
export interface WearablePlatform extends Pick<
  PlatformServices,
  'clock' | 'wearableLink' | 'haptics' | 'appVisibility' | 'backgroundTracking'
> {
  wristSensor: WristSensor;
}
