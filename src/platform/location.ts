import type { LatLng, PermissionGate, Unsubscribe } from './common';

export interface LocationFix extends LatLng {
  /** Time of measurement, in milliseconds since the Unix epoch. */
  timestampMs: number;
  accuracyM: number;
  /** Direction of travel, clockwise from north; null when unknown. */
  headingDeg: number | null;
  speedMps: number | null;
}

export type LocationErrorCode = 'permission_denied' | 'unavailable' | 'timeout';

export class LocationError extends Error {
  constructor(readonly code: LocationErrorCode) {
    super(`Location request failed with code ${code}`);
    this.name = 'LocationError';
  }
}

export interface LocationProvider extends PermissionGate {
  /** Rejects with a `LocationError`. Never shows the permission prompt. */
  getCurrentFix(): Promise<LocationFix>;
  /** Delivers unfiltered fixes about once a second, also while stationary. */
  watchFixes(
    onFix: (fix: LocationFix) => void,
    onError?: (error: LocationError) => void,
  ): Unsubscribe;
}

export interface TrackingNotice {
  title: string;
  body: string;
}

/** Keeps `watchFixes` running while the screen is locked (a foreground service on Android). */
export interface BackgroundTracking {
  /**
   * Starts tracking, or updates the ongoing notification when already started.
   * On Android the first call rejects unless the app is visible.
   */
  start(notice: TrackingNotice): Promise<void>;
  stop(): Promise<void>;
}
