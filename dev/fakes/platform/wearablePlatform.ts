import { createEmitter } from '../../../src/lib/emitter';
import type { WearablePlatform } from '../../../src/platform';
import type { FakePlatform } from '.';
import { createFakeAppVisibility, createFakeHaptics } from './device';
import { createFakeBackgroundTracking } from './location';
import { createFakePermissionGate } from './permission';

function createFakeWristSensor() {
  const readings = createEmitter<number | null>();
  return {
    ...createFakePermissionGate(),
    watchHeartRate: readings.subscribe,
    emitHeartRate: readings.emit,
    isMeasuring: () => readings.getListenerCount() > 0,
  };
}

/** The fakes of a wearable that is paired with `phone` and shares its clock. */
export function createFakeWearablePlatform(
  phone: Pick<FakePlatform, 'clock' | 'wearableLink'>,
) {
  return {
    clock: phone.clock,
    wearableLink: phone.wearableLink.peer,
    haptics: createFakeHaptics(),
    appVisibility: createFakeAppVisibility(),
    backgroundTracking: createFakeBackgroundTracking(),
    wristSensor: createFakeWristSensor(),
  } satisfies WearablePlatform;
}
