import { t } from '../../../i18n';
import type { Services } from '../../../services';
import { evaluatePlannedRoute } from '../../routes';
import { getWalkController } from '../../walk';
import type { CommandResult } from '../protocol/messages';
import { findNextRoute } from './snapshot';

const NOTIFICATION_ID = 'wearable-start';

async function startNextWalk(services: Services): Promise<CommandResult> {
  const stored = findNextRoute(services);
  if (!stored) {
    return { status: 'failed' };
  }
  // Offline, the walk starts with the stored figures, as a repeat on the phone does.
  const planned = await evaluatePlannedRoute(
    services,
    stored,
    services.clock.now(),
  ).catch(() => stored);
  const result = await getWalkController(services).start(planned);
  return {
    status:
      result === 'started' || result === 'already_active'
        ? 'done'
        : 'needs_phone',
  };
}

/** Android cannot start location tracking while the app is hidden, so a hidden app asks for a tap. */
export async function requestStart(services: Services): Promise<CommandResult> {
  if (services.appVisibility.isVisible()) {
    return startNextWalk(services);
  }
  await services.notifications.show({
    id: NOTIFICATION_ID,
    channel: 'alert',
    title: t('wearable:tapToStart'),
    body: findNextRoute(services)?.name ?? '',
  });
  return { status: 'needs_phone' };
}

export function handleStartNotification(services: Services): void {
  const { appVisibility, notifications } = services;
  let isStartRequested = false;

  // The press arrives before the app that it opens is visible.
  function startIfReady() {
    if (isStartRequested && appVisibility.isVisible()) {
      isStartRequested = false;
      startNextWalk(services);
    }
  }

  appVisibility.subscribe(startIfReady);
  notifications.subscribeToPresses(({ notificationId }) => {
    isStartRequested ||= notificationId === NOTIFICATION_ID;
    startIfReady();
  });
  getWalkController(services).subscribe(event => {
    if (event.type === 'started') {
      notifications.cancel(NOTIFICATION_ID).catch(() => {});
    }
  });
}
