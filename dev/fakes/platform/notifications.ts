import { createEmitter } from '../../../src/lib/emitter';
import type {
  Clock,
  LocalNotification,
  NotificationPress,
  Notifications,
  PushGateway,
  PushMessage,
  Unsubscribe,
} from '../../../src/platform';
import {
  createFakePermissionGate,
  type FakePermissionGate,
} from './permission';

export interface ScheduledNotification {
  notification: LocalNotification;
  fireAtMs: number;
}

export interface FakeNotifications extends Notifications, FakePermissionGate {
  /** The notification tray, by id. */
  displayed: Map<string, LocalNotification>;
  /** Pending notifications, by id. Each moves to `displayed` when the clock reaches its time. */
  scheduled: Map<string, ScheduledNotification>;
  /** Every notification that was displayed, in order. */
  history: LocalNotification[];
  /** Presses a notification or one of its actions, and removes it from the tray. */
  press(notificationId: string, actionId?: string): void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const presses = createEmitter<NotificationPress>();
  const timers = new Map<string, Unsubscribe>();

  function unschedule(notificationId: string) {
    timers.get(notificationId)?.();
    timers.delete(notificationId);
    notifications.scheduled.delete(notificationId);
  }

  function display(notification: LocalNotification) {
    if (notifications.permission.status === 'granted') {
      notifications.displayed.set(notification.id, notification);
      notifications.history.push(notification);
    }
  }

  const notifications: FakeNotifications = {
    ...createFakePermissionGate(),
    displayed: new Map(),
    scheduled: new Map(),
    history: [],
    show: async notification => display(notification),
    async schedule(notification, fireAtMs) {
      const delayMs = fireAtMs - clock.now();
      if (delayMs <= 0) {
        throw new Error(`fireAtMs ${fireAtMs} is not in the future`);
      }
      unschedule(notification.id);
      notifications.scheduled.set(notification.id, { notification, fireAtMs });
      const cancelTimer = clock.setTimeout(() => {
        unschedule(notification.id);
        display(notification);
      }, delayMs);
      timers.set(notification.id, cancelTimer);
    },
    async cancel(notificationId) {
      unschedule(notificationId);
      notifications.displayed.delete(notificationId);
    },
    subscribeToPresses: presses.subscribe,
    press(notificationId, actionId) {
      notifications.displayed.delete(notificationId);
      presses.emit({ notificationId, actionId: actionId ?? null });
    },
  };
  return notifications;
}

export type PushGatewayCall =
  | { method: 'register' }
  | { method: 'schedule'; message: PushMessage }
  | { method: 'cancel'; messageId: string };

export interface FakePushGateway extends PushGateway {
  calls: PushGatewayCall[];
  /** While false, each call is recorded and then rejects. */
  isReachable: boolean;
}

export function createFakePushGateway(): FakePushGateway {
  async function recordCall(call: PushGatewayCall) {
    gateway.calls.push(call);
    if (!gateway.isReachable) {
      throw new Error(
        `PushGateway.${call.method} failed: the gateway is unreachable`,
      );
    }
  }

  const gateway: FakePushGateway = {
    calls: [],
    isReachable: true,
    register: () => recordCall({ method: 'register' }),
    schedule: message => recordCall({ method: 'schedule', message }),
    cancel: messageId => recordCall({ method: 'cancel', messageId }),
  };
  return gateway;
}
