import { t } from '../../i18n';
import type { LocalNotification } from '../../platform';
import type { Services } from '../../services';
import {
  getAmenityStop,
  getWalkController,
  type NearestAmenity,
  type ReturnTarget,
} from '../walk';
import {
  getGuardianStore,
  saveSession,
  selectIsPromptOpen,
} from './guardianStore';
import type { Strain } from './strain/strain';
import { findMainCause } from './strainParts';

const NOTIFICATION_ID = 'guardian-return';

/** The sheet, the voice and the vibration still reach the user when notifications are refused. */
function showNotificationIfHidden(
  services: Services,
  content: Pick<LocalNotification, 'title' | 'body' | 'actions'>,
): void {
  if (services.appVisibility.isVisible()) return;
  services.notifications
    .show({ id: NOTIFICATION_ID, channel: 'alert', ...content })
    .catch(() => {});
}

export function cancelPromptNotification({ notifications }: Services): void {
  notifications.cancel(NOTIFICATION_ID).catch(() => {});
}

export function announceReturnPrompt(services: Services, strain: Strain): void {
  const texts = {
    cause: t(`guardian:prompt.causes.${findMainCause(strain)}`),
    question: t('guardian:prompt.title'),
    disclaimer: t('ui:disclaimer'),
  };
  services.haptics.play('alert');
  getWalkController(services).speak(t('guardian:prompt.spoken', texts), 'high');
  showNotificationIfHidden(services, {
    title: texts.question,
    body: t('guardian:prompt.notificationBody', texts),
    actions: [
      { id: 'accept', title: t('guardian:prompt.accept') },
      { id: 'dismiss', title: t('guardian:prompt.dismiss') },
    ],
  });
}

function setPromptOpen(services: Services, isPromptOpen: boolean): void {
  const store = getGuardianStore(services);
  const current = store.getState().session;
  if (!current) return;
  const session = { ...current, isPromptOpen };
  store.setState({ session, hasRoutingFailed: false });
  saveSession(services, session);
}

/** Opens the prompt at the user's request. It does not move the threshold of the automatic prompt. */
export function openReturnPrompt(services: Services): void {
  setPromptOpen(services, true);
}

export function dismissReturnPrompt(services: Services): void {
  setPromptOpen(services, false);
  cancelPromptNotification(services);
}

function handleRoutingResult(services: Services, isRouted: boolean): void {
  if (isRouted) {
    dismissReturnPrompt(services);
    return;
  }
  getGuardianStore(services).setState({ hasRoutingFailed: true });
  getWalkController(services).speak(t('guardian:prompt.noRoute'), 'high');
  showNotificationIfHidden(services, {
    title: t('guardian:name'),
    body: t('guardian:prompt.noRoute'),
  });
}

export async function acceptReturnPrompt(
  services: Services,
  target: ReturnTarget = 'start',
): Promise<void> {
  handleRoutingResult(
    services,
    await getWalkController(services).returnTo(target),
  );
}

export async function goToAmenity(
  services: Services,
  nearest: NearestAmenity,
): Promise<void> {
  handleRoutingResult(
    services,
    (await getWalkController(services).addStop(getAmenityStop(nearest))) !==
      null,
  );
}

/** Runs after the walk is restored, because the press may be what launched the app. */
export function startPromptActions(services: Services): void {
  services.notifications.subscribeToPresses(({ notificationId, actionId }) => {
    if (
      notificationId !== NOTIFICATION_ID ||
      !selectIsPromptOpen(getGuardianStore(services).getState())
    )
      return;
    if (actionId === 'accept') acceptReturnPrompt(services);
    if (actionId === 'dismiss') dismissReturnPrompt(services);
  });
}
