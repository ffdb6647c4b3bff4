import { getApiErrorCode, type ApiErrorCode, type Shares } from '../../api';
import { memoizePerServices, type Services } from '../../services';
import { callWithSession } from '../auth';
import { getNextWrite, type ShareWrite } from './core/shareMachine';
import {
  dispatchShareAction,
  getShareState,
  getShareStore,
} from './shareStore';

/** `forbidden` follows a sign-in to another account, which can never write to the share. */
const SHARE_GONE_CODES: ApiErrorCode[] = [
  'not_found',
  'share_ended',
  'forbidden',
];
/** A retry would fail again and block the writes behind it. */
const WRITE_REFUSED_CODES: ApiErrorCode[] = [
  'invalid_request',
  'body_too_large',
];

function sendWrite(
  shares: Shares,
  sessionToken: string,
  write: ShareWrite,
): Promise<void> {
  switch (write.type) {
    case 'ping':
      return shares.addPing(sessionToken, write.shareId, write.ping);
    case 'route':
      return shares.replaceRoute(sessionToken, write.shareId, write.polyline);
    case 'end':
      return write.reason === 'revoked'
        ? shares.revokeShare(sessionToken, write.shareId)
        : shares.endShare(sessionToken, write.shareId, write.reason);
  }
}

/** Without this, a walker who signed in with another address would take the link for closed. */
function recordForbiddenEnd(services: Services, shareId: string): void {
  const end = getShareState(services).queuedEnds.find(
    queued => queued.shareId === shareId,
  );
  if (end) {
    getShareStore(services).setState({ forbiddenEnd: end });
  }
}

/** Resolves to false when `write` must be retried. */
async function deliverWrite(
  services: Services,
  write: ShareWrite,
): Promise<boolean> {
  try {
    await callWithSession(services, sessionToken =>
      sendWrite(services.shares, sessionToken, write),
    );
  } catch (error) {
    const code = getApiErrorCode(error);
    if (code === 'forbidden') {
      recordForbiddenEnd(services, write.shareId);
    }
    if (SHARE_GONE_CODES.includes(code)) {
      dispatchShareAction(services, {
        type: 'shareGone',
        shareId: write.shareId,
      });
      return true;
    }
    if (!WRITE_REFUSED_CODES.includes(code)) {
      return false;
    }
  }
  dispatchShareAction(services, { type: 'writeSettled', write });
  return true;
}

const getDelivery = memoizePerServices(() => ({
  run: null as Promise<boolean> | null,
}));

async function drainWrites(
  services: Services,
  firstWrite: ShareWrite,
): Promise<boolean> {
  let write: ShareWrite | null = firstWrite;
  let isDelivered = true;
  while (write && isDelivered) {
    isDelivered = await deliverWrite(services, write);
    getShareStore(services).setState({ hasDeliveryFailed: !isDelivered });
    write = getNextWrite(getShareState(services));
  }
  getDelivery(services).run = null;
  return isDelivered;
}

/** Sends the queued writes one at a time. Resolves to false at the first that must be retried; never rejects. */
export async function deliverWrites(services: Services): Promise<boolean> {
  const write = getNextWrite(getShareState(services));
  if (!write) {
    return true;
  }
  const delivery = getDelivery(services);
  delivery.run ??= drainWrites(services, write);
  return delivery.run;
}
