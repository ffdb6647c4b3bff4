import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { BleManager, State, type Device } from 'react-native-ble-plx';
import { PERMISSIONS, type Permission } from 'react-native-permissions';
import type { Unsubscribe } from '../common';
import type {
  BluetoothState,
  HeartRateListener,
  HeartRateSensor,
} from '../heartRate';
import { parseHeartRateMeasurement } from './heartRateMeasurement';
import { createPermissionGate } from './permissions';

const HEART_RATE_SERVICE = '0000180d-0000-1000-8000-00805f9b34fb';
const MEASUREMENT_CHARACTERISTIC = '00002a37-0000-1000-8000-00805f9b34fb';
const CONNECT_TIMEOUT_MS = 10_000;
const ANDROID_12_API_LEVEL = 31;

// `Unknown` and `Resetting` are transient, and are followed by one of these.
const STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

function listPermissions(): Permission[] {
  if (Platform.OS === 'ios') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [
        PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
        PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
      ]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

// It rejects when the link is already down, which is the state that the caller wants.
const closeConnection = (device: Device) =>
  device.cancelConnection().catch(() => {});

function monitorHeartRate(
  device: Device,
  listener: HeartRateListener,
): Unsubscribe {
  let isConnected = true;
  function disconnect() {
    if (isConnected) {
      isConnected = false;
      // Closing the connection also ends the monitor.
      closeConnection(device);
    }
  }

  device.monitorCharacteristicForService(
    HEART_RATE_SERVICE,
    MEASUREMENT_CHARACTERISTIC,
    (error, characteristic) => {
      if (!isConnected) {
        return;
      }
      // A dropped link and a powered-off adapter both arrive as an error of the monitor.
      if (error) {
        disconnect();
        listener.onDisconnect();
        return;
      }
      const reading = parseHeartRateMeasurement(
        toByteArray(characteristic?.value ?? ''),
      );
      if (reading) {
        listener.onReading(reading);
      }
    },
  );
  return disconnect;
}

export function createHeartRateSensor(): HeartRateSensor {
  // Created on first use, because constructing it shows the Bluetooth prompt on iOS.
  let manager: BleManager | undefined;
  const getManager = () => (manager ??= new BleManager());

  return {
    ...createPermissionGate(listPermissions()),
    subscribeToState(listener) {
      const subscription = getManager().onStateChange(libraryState => {
        const state = STATES[libraryState];
        if (state) {
          listener(state);
        }
      }, true);
      return () => subscription.remove();
    },
    startScan(onDevice, onError) {
      getManager()
        .startDeviceScan([HEART_RATE_SERVICE], null, (error, device) => {
          if (error) {
            onError(error);
          } else if (device) {
            onDevice({ id: device.id, name: device.name ?? device.localName });
          }
        })
        .catch(onError);
      return () => {
        getManager().stopDeviceScan();
      };
    },
    async connect(deviceId, listener) {
      const device = await getManager().connectToDevice(deviceId, {
        timeout: CONNECT_TIMEOUT_MS,
      });
      try {
        await device.discoverAllServicesAndCharacteristics();
      } catch (error) {
        await closeConnection(device);
        throw error;
      }
      return monitorHeartRate(device, listener);
    },
  };
}
