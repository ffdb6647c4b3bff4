import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
  type Permission,
} from 'react-native';
import type { WristSensor } from '../wearablePlatform';

const ANDROID_16_API_LEVEL = 36;

/** The JavaScript side of HeartRateModule.kt in the Wear OS module. */
export function createWristSensor(): WristSensor {
  const nativeModule: { start(): void; stop(): void } =
    NativeModules.WristHeartRate;
  // React Native's types do not list the permission that replaces BODY_SENSORS.
  const permission = (
    Number(Platform.Version) >= ANDROID_16_API_LEVEL
      ? 'android.permission.health.READ_HEART_RATE'
      : 'android.permission.BODY_SENSORS'
  ) as Permission;

  return {
    getPermission: async () =>
      (await PermissionsAndroid.check(permission)) ? 'granted' : 'undetermined',
    async requestPermission() {
      const result = await PermissionsAndroid.request(permission);
      return result === 'never_ask_again' ? 'blocked' : result;
    },
    watchHeartRate(listener) {
      const subscription = DeviceEventEmitter.addListener(
        'wristHeartRate',
        (bpm: number) => listener(bpm > 0 ? Math.round(bpm) : null),
      );
      nativeModule.start();
      return () => {
        nativeModule.stop();
        subscription.remove();
      };
    },
  };
}
