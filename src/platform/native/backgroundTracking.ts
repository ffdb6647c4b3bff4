import notifee, {
  type AndroidForegroundServiceType,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { BackgroundTracking } from '../location';
import { escapeHtml, prepareAndroidOptions } from './notificationChannels';

const NOTIFICATION_ID = 'tracking';

/** `serviceType` must match the `foregroundServiceType` in the app's manifest. */
export function createBackgroundTracking(
  serviceType: AndroidForegroundServiceType,
): BackgroundTracking {
  if (Platform.OS === 'ios') {
    // The `location` background mode keeps the app running for as long as it watches fixes.
    return { start: async () => {}, stop: async () => {} };
  }

  // While this task is pending, React Native keeps JavaScript timers running in the background.
  let finishTask = () => {};
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  let isStarted = false;
  return {
    async start({ title, body }) {
      // Android would refuse later, inside the service, and that crashes the app.
      if (!isStarted && AppState.currentState !== 'active') {
        throw new Error(
          'A foreground service cannot start while the app is hidden',
        );
      }
      isStarted = true;
      const sharedOptions = await prepareAndroidOptions('tracking');
      if (!isStarted) {
        return;
      }
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title: escapeHtml(title),
        body: escapeHtml(body),
        android: {
          ...sharedOptions,
          asForegroundService: true,
          foregroundServiceTypes: [serviceType],
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
        },
      });
    },
    async stop() {
      if (isStarted) {
        isStarted = false;
        finishTask();
        await notifee.stopForegroundService();
      }
    },
  };
}
