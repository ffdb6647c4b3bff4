import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { createWristSensor } from '../wristSensor';

NativeModules.WristHeartRate = { start: jest.fn(), stop: jest.fn() };

test.each([
  [34, 'android.permission.BODY_SENSORS'],
  [36, 'android.permission.health.READ_HEART_RATE'],
])('on API level %i it requests %s', async (apiLevel, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const request = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('granted');
  await createWristSensor().requestPermission();
  expect(request).toHaveBeenLastCalledWith(expected);
});

test('reports an unreliable reading as null', () => {
  const listener = jest.fn();
  createWristSensor().watchHeartRate(listener);
  DeviceEventEmitter.emit('wristHeartRate', 71.6);
  DeviceEventEmitter.emit('wristHeartRate', 0);
  expect(listener.mock.calls).toEqual([[72], [null]]);
});

test('unsubscribing stops the sensor', () => {
  createWristSensor().watchHeartRate(jest.fn())();
  expect(NativeModules.WristHeartRate.stop).toHaveBeenCalled();
});
