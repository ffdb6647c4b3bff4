import { showToast } from '../../components/ui';
import { t } from '../../i18n';
import type { Services } from '../../services';
import { callWithSession } from '../auth';
import { encodeWayAhead, getActiveWalk, getWalkController } from '../walk';
import type { Audience } from './core/shareState';
import { deliverWrites } from './delivery';
import { dispatchShareAction, getShareState } from './shareStore';

/**
 * Shares the walk in progress, or else the next walk if it follows `plannedPolyline`.
 * Any earlier link is revoked. Rejects with an `ApiError`.
 */
export async function createShare(
  services: Services,
  audience: Audience,
  plannedPolyline = '',
): Promise<void> {
  const controller = getWalkController(services);
  const walk = getActiveWalk(services);
  const walkId = controller.getWalkId();
  const polyline = walk ? encodeWayAhead(walk) : plannedPolyline;
  const nowMs = services.clock.now();
  const { id, url } = await callWithSession(services, sessionToken =>
    services.shares.createShare(sessionToken, {
      ...audience,
      walkId,
      polyline,
    }),
  );
  dispatchShareAction(services, {
    type: 'created',
    id,
    url,
    plannedPolyline: walk?.planned.route.polyline ?? plannedPolyline,
    audience,
    nowMs,
  });
  // The walk finished during the request, and its share must not pass to the next walk.
  if (controller.getWalkId() !== walkId) {
    dispatchShareAction(services, { type: 'walkFinished', reason: 'ended' });
  }
}

/** No further position is sent. Resolves to false while the revocation is still queued. */
export function stopSharing(services: Services): Promise<boolean> {
  dispatchShareAction(services, { type: 'stopped' });
  return deliverWrites(services);
}

/** Ends the share of a walk that `loadWalks` did not restore, as when the app was killed while the walk ended. */
export function endOrphanedShare(services: Services): void {
  const isAwaitingWalk = getShareState(services).share?.walkId === null;
  if (!isAwaitingWalk && !getActiveWalk(services)) {
    dispatchShareAction(services, { type: 'walkFinished', reason: 'ended' });
  }
}

/** Opens the system share sheet with the current link. */
export function sendShareLink(services: Services): void {
  const { share } = getShareState(services);
  if (share) {
    services.shareSheet
      .shareText(t('sharing:invitation', { url: share.url }))
      .catch(() =>
        showToast({ message: t('sharing:failures.shareSheet'), isError: true }),
      );
  }
}
