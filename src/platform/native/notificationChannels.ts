import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { t } from '../../i18n';
import { lightTheme } from '../../theme';
import type { NotificationChannel } from '../notifications';

const CHANNEL_IMPORTANCES = {
  daily: AndroidImportance.DEFAULT,
  alert: AndroidImportance.HIGH,
  tracking: AndroidImportance.LOW,
};

/** Creates the Android channel if needed, and returns the options that all its notifications share. */
export async function prepareAndroidOptions(
  channel: NotificationChannel | 'tracking',
) {
  const channelId = await notifee.createChannel({
    id: channel,
    name: t(`platform:channel.${channel}`),
    importance: CHANNEL_IMPORTANCES[channel],
    vibration: channel === 'alert',
    ...(channel === 'alert' && { sound: 'default' }),
  });
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: lightTheme.colors.primary,
    visibility: AndroidVisibility.PUBLIC,
    // The id `default` opens the app.
    pressAction: { id: 'default' },
  };
}

/** On Android, notifee renders titles and bodies as HTML, and they can contain a route's name. */
export function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}
