import type { PermissionGate, Unsubscribe } from './common';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface HeartRateDevice {
  id: string;
  /** Null when the device advertises no name. */
  name: string | null;
}

export interface HeartRateReading {
  bpm: number;
  /** Null when the sensor cannot detect skin contact. */
  hasContact: boolean | null;
}

export interface HeartRateListener {
  onReading(reading: HeartRateReading): void;
  /** The link dropped. Not called after the caller disconnects. Reconnecting is the caller's job. */
  onDisconnect(): void;
}

/** Bluetooth LE devices that offer the standard Heart Rate service. */
export interface HeartRateSensor extends PermissionGate {
  /** Calls `listener` with the current state, then on each change. Can show the iOS permission prompt. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Scans until the returned function is called. A device can be reported more than once. */
  startScan(
    onDevice: (device: HeartRateDevice) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Resolves with a function that disconnects. Rejects when the device does not answer in 10 s. */
  connect(deviceId: string, listener: HeartRateListener): Promise<Unsubscribe>;
}
