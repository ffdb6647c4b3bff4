import type { PermissionGate, Unsubscribe } from './common';

/** `daily` is quiet. `alert` sounds, vibrates and shows on the lock screen. */
export type NotificationChannel = 'daily' | 'alert';

export interface NotificationAction {
  id: string;
  title: string;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Buttons that run without unlocking the phone or opening the app. */
  actions?: NotificationAction[];
}

export interface NotificationPress {
  notificationId: string;
  /** Null when the notification itself was pressed, which opens the app. */
  actionId: string | null;
}

export interface Notifications extends PermissionGate {
  show(notification: LocalNotification): Promise<void>;
  /** Shows `notification` once at `fireAtMs`, which must be in the future, even if the app is closed. */
  schedule(notification: LocalNotification, fireAtMs: number): Promise<void>;
  /** Removes a shown or scheduled notification. An unknown id is not an error. */
  cancel(notificationId: string): Promise<void>;
  /** A press that launched the app is also delivered to listeners that subscribe during start-up. */
  subscribeToPresses(listener: (press: NotificationPress) => void): Unsubscribe;
}

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  fireAtMs: number;
}

/** Remote delivery of notices. Any call can reject; local notifications never depend on it. */
export interface PushGateway {
  register(): Promise<void>;
  schedule(message: PushMessage): Promise<void>;
  cancel(messageId: string): Promise<void>;
}
