import { createEmitter } from '../../../src/lib/emitter';
import {
  LocationError,
  type BackgroundTracking,
  type Clock,
  type LatLng,
  type LocationErrorCode,
  type LocationFix,
  type LocationProvider,
  type TrackingNotice,
} from '../../../src/platform';
import {
  createFakePermissionGate,
  type FakePermissionGate,
} from './permission';

export interface FakeLocation extends LocationProvider, FakePermissionGate {
  /** What `getCurrentFix` returns. While null, it rejects with `unavailable`. */
  currentFix: LocationFix | null;
  /** Sets `currentFix` and delivers it. It defaults to the clock's time and 5 m accuracy. */
  emitFix(fix: LatLng & Partial<LocationFix>): void;
  emitError(code: LocationErrorCode): void;
  isWatching(): boolean;
}

export function createFakeLocation(clock: Clock): FakeLocation {
  const fixes = createEmitter<LocationFix>();
  const errors = createEmitter<LocationError>();
  const isGranted = () => location.permission.status === 'granted';

  const location: FakeLocation = {
    ...createFakePermissionGate(),
    currentFix: null,
    async getCurrentFix() {
      if (!isGranted()) {
        throw new LocationError('permission_denied');
      }
      if (!location.currentFix) {
        throw new LocationError('unavailable');
      }
      return location.currentFix;
    },
    watchFixes(onFix, onError = () => {}) {
      if (!isGranted()) {
        onError(new LocationError('permission_denied'));
      }
      const subscriptions = [fixes.subscribe(onFix), errors.subscribe(onError)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    emitFix(fix) {
      const defaults = {
        timestampMs: clock.now(),
        accuracyM: 5,
        headingDeg: null,
        speedMps: null,
      };
      location.currentFix = { ...defaults, ...fix };
      if (isGranted()) {
        fixes.emit(location.currentFix);
      }
    },
    emitError: code => errors.emit(new LocationError(code)),
    isWatching: () => fixes.getListenerCount() > 0,
  };
  return location;
}

export interface FakeBackgroundTracking extends BackgroundTracking {
  /** The ongoing notification, or null while tracking is stopped. */
  notice: TrackingNotice | null;
}

export function createFakeBackgroundTracking(): FakeBackgroundTracking {
  const tracking: FakeBackgroundTracking = {
    notice: null,
    async start(notice) {
      tracking.notice = notice;
    },
    async stop() {
      tracking.notice = null;
    },
  };
  return tracking;
}
