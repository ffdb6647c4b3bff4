import { t } from '../../../i18n';
import type { Unsubscribe, WearablePlatform } from '../../../platform';

// A reading is repeated in each poll until the next one arrives, but not for longer than this.
const READING_LIFETIME_MS = 10_000;

/** Runs the sensor and the foreground service for as long as a walk is in progress. */
export function createWalkMonitor(platform: WearablePlatform) {
  const { appVisibility, backgroundTracking, clock, wristSensor } = platform;
  let isWalking = false;
  let stopSensor: Unsubscribe | null = null;
  let reading: { bpm: number | null; timeMs: number } | null = null;

  // Both the permission prompt and a foreground service need a visible app.
  function startIfVisible(): void {
    if (!isWalking || stopSensor || !appVisibility.isVisible()) {
      return;
    }
    let unsubscribe: Unsubscribe | undefined;
    const stop = () => unsubscribe?.();
    stopSensor = stop;
    backgroundTracking
      .start({
        title: t('wearable:tracking.title'),
        body: t('wearable:tracking.body'),
      })
      // Without the service, the app still works while its screen is on.
      .catch(() => {});
    wristSensor.requestPermission().then(status => {
      if (status === 'granted' && stopSensor === stop) {
        unsubscribe = wristSensor.watchHeartRate(bpm => {
          reading = { bpm, timeMs: clock.now() };
        });
      }
    });
  }

  appVisibility.subscribe(startIfVisible);

  return {
    getHeartRateBpm: () =>
      reading && clock.now() - reading.timeMs < READING_LIFETIME_MS
        ? reading.bpm
        : null,
    setWalking(value: boolean): void {
      isWalking = value;
      startIfVisible();
      if (!isWalking && stopSensor) {
        stopSensor();
        stopSensor = null;
        reading = null;
        backgroundTracking.stop().catch(() => {});
      }
    },
  };
}
