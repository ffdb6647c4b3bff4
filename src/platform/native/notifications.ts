import notifee, {
  AlarmType,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createEmitter } from '../../lib/emitter';
import type { Clock } from '../clock';
import type {
  LocalNotification,
  NotificationPress,
  Notifications,
  PushGateway,
} from '../notifications';
import { escapeHtml, prepareAndroidOptions } from './notificationChannels';
import { createNotificationPermissionGate } from './permissions';

// The press that launches the app arrives before its features have subscribed.
const STARTUP_DURATION_MS = 10_000;

async function prepareAndroidNotification(
  source: LocalNotification,
): Promise<Notification> {
  const body = escapeHtml(source.body);
  return {
    id: source.id,
    title: escapeHtml(source.title),
    body,
    android: {
      ...(await prepareAndroidOptions(source.channel)),
      style: { type: AndroidStyle.BIGTEXT, text: body },
      actions: (source.actions ?? []).map(({ id, title }) => ({
        title,
        pressAction: { id },
      })),
    },
  };
}

export function createNotifications(clock: Clock): Notifications {
  const presses = createEmitter<NotificationPress>();
  const startupPresses: NotificationPress[] = [];
  const startupEndMs = clock.now() + STARTUP_DURATION_MS;
  const isStartingUp = () => clock.now() < startupEndMs;
  const iosCategories = new Map<string, IOSNotificationCategory>();

  // iOS attaches actions to a category, and each call replaces all of the app's categories.
  async function prepareIosNotification(
    source: LocalNotification,
  ): Promise<Notification> {
    const { id, title, body, actions = [] } = source;
    iosCategories.set(id, { id, actions });
    await notifee.setNotificationCategories([...iosCategories.values()]);
    const alertOptions = {
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    } as const;
    return {
      id,
      title,
      body,
      ios: { categoryId: id, ...(source.channel === 'alert' && alertOptions) },
    };
  }

  const prepareNotification =
    Platform.OS === 'ios' ? prepareIosNotification : prepareAndroidNotification;

  async function handleEvent({ type, detail }: Event) {
    const notificationId = detail.notification?.id;
    if (
      notificationId &&
      (type === EventType.PRESS || type === EventType.ACTION_PRESS)
    ) {
      const actionId =
        type === EventType.ACTION_PRESS
          ? (detail.pressAction?.id ?? null)
          : null;
      const press = { notificationId, actionId };
      if (isStartingUp()) {
        startupPresses.push(press);
      }
      presses.emit(press);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createNotificationPermissionGate(),
    async show(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async schedule(notification, fireAtMs) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAtMs,
          // Fires in Doze mode, and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancel: notificationId => notifee.cancelNotification(notificationId),
    subscribeToPresses(listener) {
      if (isStartingUp()) {
        startupPresses.forEach(press => listener(press));
      }
      return presses.subscribe(listener);
    },
  };
}

/** Dapple uses no push vendor, so its gateway delivers nothing and notices are local only. */
export const nullPushGateway: PushGateway = {
  register: async () => {},
  schedule: async () => {},
  cancel: async () => {},
};
