import type {
  BluetoothState,
  LatLng,
  PermissionStatus,
} from '../../src/platform';

export const PERMISSION_NAMES = [
  'location',
  'notifications',
  'microphone',
  'bluetooth',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** The state of the simulated world. It survives a reload, as the world survives a killed app. */
export interface SimulatorSettings {
  position: LatLng;
  /** `following` moves along the active walk's route, and waits while there is none. */
  movement: 'still' | 'following';
  speedMps: number;
  /** Standard deviation of the GPS error on each axis. */
  gpsNoiseM: number;
  hasGpsSignal: boolean;
  /** Simulated seconds per real second. At 0, only `advance` moves the clock. */
  timeScale: number;
  /** Simulated time minus real time. */
  timeOffsetMs: number;
  isOnline: boolean;
  isScreenLocked: boolean;
  /** Sent once a second by the Bluetooth strap, once the app has paired it. Null sends nothing. */
  heartRateBpm: number | null;
  hasSkinContact: boolean;
  isStrapInRange: boolean;
  bluetoothState: BluetoothState;
  /** Sent once a second by the wearable's own sensor. Null sends nothing. */
  wearableHeartRateBpm: number | null;
  isWearableConnected: boolean;
  /** At the next prompt the user allows an `undetermined` permission and refuses a `denied` one. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
}

export const DEFAULT_SETTINGS: SimulatorSettings = {
  // Market Square in the dev server's sample town.
  position: { lat: 50.9, lng: -1.0 },
  movement: 'still',
  speedMps: 1.35,
  gpsNoiseM: 0,
  hasGpsSignal: true,
  timeScale: 1,
  timeOffsetMs: 0,
  isOnline: true,
  isScreenLocked: false,
  heartRateBpm: null,
  hasSkinContact: true,
  isStrapInRange: true,
  bluetoothState: 'on',
  wearableHeartRateBpm: null,
  isWearableConnected: true,
  permissions: {},
};

/** The `localStorage` key of a JSON `Partial<SimulatorSettings>`, which the preview reads at start-up. */
export const SETTINGS_STORAGE_KEY = 'simulator';
