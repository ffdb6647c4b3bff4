import { t } from '../../i18n';
import { formatTime } from '../../lib/format';
import type { Unsubscribe } from '../../platform';
import { subscribeToBackgroundRefresh, type Services } from '../../services';
import { subscribeToLocalDataDeletion } from '../../storage';
import { getSession, getSessionStore, subscribeToAccount } from '../auth';
import {
  encodeWayAhead,
  getActiveWalk,
  getWalkController,
  getWalkStore,
  type ActiveWalk,
} from '../walk';
import { reduceShareState } from './core/shareMachine';
import { INITIAL_SHARE_STATE } from './core/shareState';
import { deliverWrites } from './delivery';
import { stopSharing } from './shareActions';
import {
  dispatchShareAction,
  getBlockedEnd,
  getShareState,
  getShareStore,
  loadShareState,
  setShareState,
} from './shareStore';

const RETRY_INTERVAL_MS = 15_000;
const EXPIRY_NOTIFICATION_ID = 'share-expiry';
const UNCLOSED_LINK_NOTIFICATION_ID = 'share-unclosed';

/** Feeds the walk's positions, reroutes and end to the share. */
function followWalk(services: Services): void {
  const controller = getWalkController(services);
  let sharedLegs: ActiveWalk['navigation']['legs'] | null = null;

  function handleWalkUpdate() {
    const walk = getActiveWalk(services);
    if (!walk) {
      return;
    }
    dispatchShareAction(services, {
      type: 'walkUpdated',
      walk,
      plannedPolyline: walk.planned.route.polyline,
    });
    const { share } = getShareState(services);
    if (!share) {
      return;
    }
    const isNewShare = walk.shareId !== share.id;
    if (isNewShare || walk.navigation.legs !== sharedLegs) {
      sharedLegs = walk.navigation.legs;
      dispatchShareAction(services, {
        type: 'routeChanged',
        polyline: encodeWayAhead(walk),
      });
    }
    if (isNewShare) {
      controller.setDetails({ shareId: share.id });
    }
  }

  getWalkStore(services).subscribe(handleWalkUpdate);
  getShareStore(services).subscribe(({ state }, previous) => {
    if (state.share && state.share.id !== previous.state.share?.id) {
      handleWalkUpdate();
    }
  });
  controller.subscribe(event => {
    if (event.type === 'finished') {
      dispatchShareAction(services, {
        type: 'walkFinished',
        reason: event.record.endReason,
      });
    }
  });
}

/** Delivers each write at once, and retries on a timer, on reconnection, after a sign-in and in a background refresh. */
function scheduleDelivery(services: Services): void {
  let cancelTimer: Unsubscribe | null = null;

  async function retryDelivery() {
    dispatchShareAction(services, {
      type: 'timePassed',
      nowMs: services.clock.now(),
    });
    await deliverWrites(services);
  }

  function updateTimer() {
    const { share, queuedEnds } = getShareState(services);
    if (share || queuedEnds.length > 0) {
      cancelTimer ??= services.clock.setInterval(
        retryDelivery,
        RETRY_INTERVAL_MS,
      );
    } else {
      cancelTimer?.();
      cancelTimer = null;
    }
  }

  getShareStore(services).subscribe(({ state }, previous) => {
    if (state !== previous.state) {
      updateTimer();
      deliverWrites(services);
    }
  });
  services.connectivity.subscribe(isOnline => isOnline && retryDelivery());
  services.appVisibility.subscribe(isVisible => isVisible && retryDelivery());
  getSessionStore(services).subscribe(
    ({ session }) => session && retryDelivery(),
  );
  subscribeToBackgroundRefresh(services, retryDelivery);
  updateTimer();
  retryDelivery();
}

/** The phone is usually in a pocket, so the banner is not enough. */
function announceExpiry(services: Services): void {
  const { notifications } = services;
  getShareStore(services).subscribe(({ state: { share } }, previous) => {
    const wasExpiring = previous.state.share?.isExpiring;
    if (share?.isExpiring && !wasExpiring && share.walkId !== null) {
      getWalkController(services).speak(t('sharing:notices.expiringSpoken'));
      notifications
        .show({
          id: EXPIRY_NOTIFICATION_ID,
          channel: 'alert',
          title: t('sharing:notices.expiringTitle', {
            time: formatTime(share.expiresAtMs),
          }),
          body: t('sharing:notices.expiringMessage'),
        })
        .catch(() => {});
    } else if (wasExpiring && !share?.isExpiring) {
      notifications.cancel(EXPIRY_NOTIFICATION_ID).catch(() => {});
    }
  });
}

/** A walk can end by itself, with the phone in a pocket. */
function announceUnclosedLink(services: Services): void {
  const { notifications } = services;
  const findBlockedEnd = () =>
    getBlockedEnd(getShareState(services), getSession(services));
  // An end that was restored from storage was announced before the restart.
  let announcedShareId = findBlockedEnd()?.shareId;

  function updateNotification() {
    const end = findBlockedEnd();
    if (end?.shareId === announcedShareId) {
      return;
    }
    announcedShareId = end?.shareId;
    if (!end) {
      notifications.cancel(UNCLOSED_LINK_NOTIFICATION_ID).catch(() => {});
    } else if (end.reason !== 'revoked') {
      // A revocation follows a tap, and has its own message on screen.
      notifications
        .show({
          id: UNCLOSED_LINK_NOTIFICATION_ID,
          channel: 'alert',
          title: t('sharing:unclosedLink.title'),
          body: t('sharing:unclosedLink.signedOut', {
            time: formatTime(end.expiresAtMs),
          }),
        })
        .catch(() => {});
    }
  }

  getShareStore(services).subscribe(updateNotification);
  getSessionStore(services).subscribe(updateNotification);
}

/** Run it after `loadSession` and before `loadWalks`, which can finish a restored walk at once. */
export async function startSharing(services: Services): Promise<void> {
  await loadShareState(services);
  followWalk(services);
  announceUnclosedLink(services);
  scheduleDelivery(services);
  announceExpiry(services);
  subscribeToAccount(services, {
    prepareSignOut: () => stopSharing(services),
    onAccountDeleted: () => setShareState(services, INITIAL_SHARE_STATE),
  });
  subscribeToLocalDataDeletion(services, () => {
    // Queued ends are kept, or their links would stay open.
    const { queuedEnds } = reduceShareState(getShareState(services), {
      type: 'stopped',
    });
    setShareState(
      services,
      queuedEnds.length > 0
        ? { ...INITIAL_SHARE_STATE, queuedEnds }
        : INITIAL_SHARE_STATE,
    );
  });
}
