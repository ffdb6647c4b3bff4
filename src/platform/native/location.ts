import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';
import { createEmitter } from '../../lib/emitter';
import type { Clock } from '../clock';
import {
  LocationError,
  type LocationFix,
  type LocationProvider,
} from '../location';
import { createPermissionGate } from './permissions';

const MAX_FIX_AGE_MS = 30_000;
const CURRENT_FIX_TIMEOUT_MS = 15_000;
// Below this speed the bearing is noise, and Android reports a missing bearing as 0.
const MIN_HEADING_SPEED_MPS = 0.4;
const RESTART_DELAY_MS = 10_000;
const PERMISSION_DENIED_CODE = 1;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  // The default on Android is 100 m.
  distanceFilter: 0,
  interval: 1000,
  maximumAge: MAX_FIX_AGE_MS,
};

function convertPosition({
  coords,
  timestamp,
}: GeolocationResponse): LocationFix {
  // iOS marks an unknown speed or heading with -1.
  const speedMps =
    coords.speed !== null && coords.speed >= 0 ? coords.speed : null;
  const hasHeading =
    (coords.heading ?? -1) >= 0 && (speedMps ?? 0) >= MIN_HEADING_SPEED_MPS;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: timestamp,
    accuracyM: coords.accuracy,
    headingDeg: hasHeading ? coords.heading : null,
    speedMps,
  };
}

const convertError = ({ code }: GeolocationError) =>
  new LocationError(
    code === PERMISSION_DENIED_CODE ? 'permission_denied' : 'unavailable',
  );

/**
 * All callers share one native watch. The library reuses watch ids after a `clearWatch`,
 * and on iOS its `getCurrentPosition` ends a running watch.
 */
export function createLocationProvider(clock: Clock): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'playServices',
  });
  const gate = createPermissionGate(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
  );
  const fixes = createEmitter<LocationFix>();
  const errors = createEmitter<LocationError>();
  let watchId: number | null = null;
  let cancelRestart: (() => void) | null = null;

  function cancelScheduledRestart() {
    cancelRestart?.();
    cancelRestart = null;
  }

  function stopWatch() {
    cancelScheduledRestart();
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  // On Android, a watch that starts while location is switched off stays dead after it is switched on.
  function scheduleRestart() {
    cancelRestart ??= clock.setTimeout(() => {
      stopWatch();
      startWatchIfPermitted();
    }, RESTART_DELAY_MS);
  }

  // Android throws a SecurityException on its main thread when a watch starts without permission.
  async function startWatchIfPermitted() {
    if ((await gate.getPermission()) !== 'granted') {
      errors.emit(new LocationError('permission_denied'));
    } else if (watchId === null && fixes.getListenerCount() > 0) {
      watchId = Geolocation.watchPosition(
        position => {
          cancelScheduledRestart();
          fixes.emit(convertPosition(position));
        },
        error => {
          if (Platform.OS === 'android') {
            scheduleRestart();
          }
          errors.emit(convertError(error));
        },
        WATCH_OPTIONS,
      );
    }
  }

  const watchFixes: LocationProvider['watchFixes'] = (
    onFix,
    onError = () => {},
  ) => {
    const subscriptions = [fixes.subscribe(onFix), errors.subscribe(onError)];
    startWatchIfPermitted();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      if (fixes.getListenerCount() === 0) {
        stopWatch();
      }
    };
  };

  function getCurrentFix(): Promise<LocationFix> {
    const subscriptions: (() => void)[] = [];
    return new Promise<LocationFix>((resolve, reject) => {
      // `unavailable` is often transient before the first fix, so it only names the timeout's cause.
      let timeoutError = new LocationError('timeout');
      const handleFix = (fix: LocationFix) => {
        if (clock.now() - fix.timestampMs <= MAX_FIX_AGE_MS) {
          resolve(fix);
        }
      };
      const handleError = (error: LocationError) => {
        timeoutError = error;
        if (error.code === 'permission_denied') {
          reject(error);
        }
      };
      subscriptions.push(
        watchFixes(handleFix, handleError),
        clock.setTimeout(() => reject(timeoutError), CURRENT_FIX_TIMEOUT_MS),
      );
    }).finally(() => subscriptions.forEach(unsubscribe => unsubscribe()));
  }

  return {
    getPermission: gate.getPermission,
    async requestPermission() {
      const status = await gate.requestPermission();
      await startWatchIfPermitted();
      return status;
    },
    getCurrentFix,
    watchFixes,
  };
}
