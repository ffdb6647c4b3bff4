import { BleManager } from 'react-native-ble-plx';
import { createHeartRateSensor } from '../heartRateSensor';

const mockDevice = {
  discoverAllServicesAndCharacteristics: jest.fn(),
  monitorCharacteristicForService: jest.fn(),
  cancelConnection: jest.fn(async () => {}),
};
const mockManager = {
  onStateChange: jest.fn(),
  startDeviceScan: jest.fn().mockResolvedValue(undefined),
  connectToDevice: jest.fn(async () => mockDevice),
};

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-ble-plx', () => ({
  State: jest.requireActual('react-native-ble-plx/src/TypeDefinition').State,
  BleManager: jest.fn(() => mockManager),
}));

async function connectSensor() {
  const listener = { onReading: jest.fn(), onDisconnect: jest.fn() };
  const disconnect = await createHeartRateSensor().connect('strap', listener);
  return {
    listener,
    disconnect,
    notify: mockDevice.monitorCharacteristicForService.mock.lastCall[2],
  };
}

beforeEach(() => jest.clearAllMocks());

test('creates no BleManager before first use, because that prompts on iOS', () => {
  createHeartRateSensor();
  expect(BleManager).not.toHaveBeenCalled();
});

test('reports adapter states and skips transient ones', () => {
  const listener = jest.fn();
  createHeartRateSensor().subscribeToState(listener);
  ['Unknown', 'PoweredOff', 'Resetting', 'PoweredOn'].forEach(
    mockManager.onStateChange.mock.lastCall[0],
  );
  expect(listener.mock.calls).toEqual([['off'], ['on']]);
});

test('scans for the Heart Rate service only', () => {
  createHeartRateSensor().startScan(jest.fn(), jest.fn());
  expect(mockManager.startDeviceScan.mock.lastCall[0]).toEqual([
    '0000180d-0000-1000-8000-00805f9b34fb',
  ]);
});

test('decodes a base64 measurement', async () => {
  const { listener, notify } = await connectSensor();
  notify(null, { value: 'FkgABA==' });
  expect(listener.onReading).toHaveBeenCalledWith({
    bpm: 72,
    hasContact: true,
  });
});

test('reports a dropped link once', async () => {
  const { listener, notify } = await connectSensor();
  notify(new Error('Device was disconnected'), null);
  notify(new Error('Operation was cancelled'), null);
  expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
});

test('does not report a disconnection that the caller asked for', async () => {
  const { listener, disconnect, notify } = await connectSensor();
  disconnect();
  notify(new Error('Device was disconnected'), null);
  expect(listener.onDisconnect).not.toHaveBeenCalled();
});

test('closes the connection when service discovery fails', async () => {
  mockDevice.discoverAllServicesAndCharacteristics.mockRejectedValueOnce(
    new Error('GATT 133'),
  );
  await expect(connectSensor()).rejects.toThrow('GATT 133');
  expect(mockDevice.cancelConnection).toHaveBeenCalled();
});
