import { AndroidForegroundServiceType } from '@notifee/react-native';
import type { WearablePlatform } from '../wearablePlatform';
import { createBackgroundTracking } from './backgroundTracking';
import { systemClock } from './clock';
import { createAppVisibility } from './deviceState';
import { deviceHaptics } from './haptics';
import { wearDataLayerLink } from './wearableLink';
import { createWristSensor } from './wristSensor';

export function createNativeWearablePlatform(): WearablePlatform {
  return {
    clock: systemClock,
    wearableLink: wearDataLayerLink,
    haptics: deviceHaptics,
    appVisibility: createAppVisibility(),
    backgroundTracking: createBackgroundTracking(
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_HEALTH,
    ),
    wristSensor: createWristSensor(),
  };
}
