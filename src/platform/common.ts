/** Removes a listener or cancels a timer. Calling it again has no effect. */
export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt when the status allows one, and returns the resulting status. */
  requestPermission(): Promise<PermissionStatus>;
}

/** WGS 84 coordinates in degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}
