import { createEmitter } from '../../../src/lib/emitter';
import type {
  BluetoothState,
  HeartRateDevice,
  HeartRateListener,
  HeartRateSensor,
} from '../../../src/platform';
import {
  createFakePermissionGate,
  type FakePermissionGate,
} from './permission';

export const SAMPLE_HEART_RATE_DEVICE: HeartRateDevice = {
  id: 'sample-strap',
  name: 'Chest strap',
};

export interface FakeHeartRateSensor
  extends HeartRateSensor, FakePermissionGate {
  getState(): BluetoothState;
  /** Any state other than `on` drops the connection. */
  setState(state: BluetoothState): void;
  /** Sets the devices in range, at first `SAMPLE_HEART_RATE_DEVICE`. Removing the connected one drops it. */
  setNearbyDevices(devices: HeartRateDevice[]): void;
  isScanning(): boolean;
  getConnectedDeviceId(): string | null;
  /** Does nothing unless the app is connected. */
  emitReading(bpm: number, hasContact?: boolean | null): void;
  dropConnection(): void;
}

export function createFakeHeartRateSensor(): FakeHeartRateSensor {
  const gate = createFakePermissionGate();
  const stateChanges = createEmitter<BluetoothState>();
  const discoveries = createEmitter<HeartRateDevice>();
  let state: BluetoothState = 'on';
  let nearbyDevices = [SAMPLE_HEART_RATE_DEVICE];
  let connection: { deviceId: string; listener: HeartRateListener } | null =
    null;

  const isUsable = () => state === 'on' && gate.permission.status === 'granted';
  const isReachable = (deviceId: string) =>
    isUsable() && nearbyDevices.some(device => device.id === deviceId);

  function dropConnection() {
    const listener = connection?.listener;
    connection = null;
    listener?.onDisconnect();
  }

  function dropUnreachableConnection() {
    if (connection && !isReachable(connection.deviceId)) {
      dropConnection();
    }
  }

  return {
    ...gate,
    subscribeToState(listener) {
      listener(state);
      return stateChanges.subscribe(listener);
    },
    startScan(onDevice, onError) {
      if (!isUsable()) {
        onError(
          new Error(
            `Cannot scan: state is ${state}, permission is ${gate.permission.status}`,
          ),
        );
        return () => {};
      }
      nearbyDevices.forEach(device => onDevice(device));
      return discoveries.subscribe(onDevice);
    },
    async connect(deviceId, listener) {
      if (!isReachable(deviceId)) {
        throw new Error(`Device ${deviceId} is not reachable`);
      }
      connection = { deviceId, listener };
      return () => {
        if (connection?.listener === listener) {
          connection = null;
        }
      };
    },
    getState: () => state,
    setState(nextState) {
      state = nextState;
      dropUnreachableConnection();
      stateChanges.emit(state);
    },
    setNearbyDevices(devices) {
      nearbyDevices = devices;
      dropUnreachableConnection();
      devices.forEach(discoveries.emit);
    },
    isScanning: () => discoveries.getListenerCount() > 0,
    getConnectedDeviceId: () => connection?.deviceId ?? null,
    emitReading: (bpm, hasContact = true) =>
      connection?.listener.onReading({ bpm, hasContact }),
    dropConnection,
  };
}
