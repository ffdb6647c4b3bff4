import type { LocationPing, WalkEndReason } from '../../../api';
import { isSameRoute } from './isSameRoute';
import { getDuePing, type WalkSample } from './pings';
import type {
  ActiveShare,
  Audience,
  QueuedEnd,
  ShareState,
} from './shareState';

const SHARE_LIFETIME_MS = 6 * 3_600_000;
const EXPIRY_WARNING_MS = 15 * 60_000;
const MAX_QUEUED_PING_COUNT = 50;

/** One write that the server has yet to acknowledge. */
export type ShareWrite = { shareId: string } & (
  | { type: 'end'; reason: QueuedEnd['reason'] }
  | { type: 'route'; polyline: string }
  | { type: 'ping'; ping: LocationPing }
);

export type ShareAction =
  | {
      type: 'created';
      id: string;
      url: string;
      plannedPolyline: string;
      audience: Audience;
      nowMs: number;
    }
  | { type: 'walkUpdated'; walk: WalkSample; plannedPolyline: string }
  | { type: 'routeChanged'; polyline: string }
  | { type: 'walkFinished'; reason: WalkEndReason }
  | { type: 'stopped' }
  | { type: 'timePassed'; nowMs: number }
  /** The server stored `write`, or will never accept it. */
  | { type: 'writeSettled'; write: ShareWrite }
  /** The server no longer accepts any write to this share. */
  | { type: 'shareGone'; shareId: string };

function updateShare(
  state: ShareState,
  changes: Partial<ActiveShare>,
): ShareState {
  return state.share
    ? { ...state, share: { ...state.share, ...changes } }
    : state;
}

/** Drops the queued pings with the share: no position leaves the device after the end. */
function endShare(state: ShareState, reason: QueuedEnd['reason']): ShareState {
  const { share, queuedEnds, lapseReason } = state;
  if (!share) {
    return lapseReason ? { ...state, lapseReason: null } : state;
  }
  const end = { shareId: share.id, reason, expiresAtMs: share.expiresAtMs };
  return {
    ...state,
    share: null,
    lapseReason: null,
    queuedEnds: [...queuedEnds, end],
  };
}

function dropShare(state: ShareState, share: ActiveShare): ShareState {
  return {
    ...state,
    share: null,
    lapseReason: share.walkId === null ? null : 'linkClosed',
  };
}

function removeEnds(
  state: ShareState,
  isObsolete: (end: QueuedEnd) => boolean,
): ShareState {
  return state.queuedEnds.some(isObsolete)
    ? { ...state, queuedEnds: state.queuedEnds.filter(end => !isObsolete(end)) }
    : state;
}

function applyExpiry(state: ShareState, nowMs: number): ShareState {
  const { share } = state;
  if (share && nowMs >= share.expiresAtMs) {
    return dropShare(state, share);
  }
  return share &&
    !share.isExpiring &&
    nowMs >= share.expiresAtMs - EXPIRY_WARNING_MS
    ? updateShare(state, { isExpiring: true })
    : state;
}

/** Binds a share that has no walk yet to `walkId`, or revokes it if that walk takes another route. */
function bindWalk(
  state: ShareState,
  walkId: string,
  plannedPolyline: string,
): ShareState {
  const { share } = state;
  if (!share || share.walkId !== null) {
    return state;
  }
  return isSameRoute(share.plannedPolyline, plannedPolyline)
    ? updateShare(state, { walkId })
    : { ...endShare(state, 'revoked'), lapseReason: 'otherRoute' };
}

function applyWalk(state: ShareState, walk: WalkSample): ShareState {
  const { share } = state;
  if (!share) {
    return state;
  }
  if (share.walkId !== walk.id) {
    return endShare(state, 'ended');
  }
  const ping = getDuePing(walk, share.lastPing);
  return ping
    ? updateShare(state, {
        lastPing: ping,
        queuedPings: [...share.queuedPings, ping].slice(-MAX_QUEUED_PING_COUNT),
      })
    : state;
}

function removeWrite(state: ShareState, write: ShareWrite): ShareState {
  const { share } = state;
  if (write.type === 'end') {
    return removeEnds(state, end => end.shareId === write.shareId);
  }
  if (share?.id !== write.shareId) {
    return state;
  }
  if (write.type === 'ping') {
    return updateShare(state, {
      queuedPings: share.queuedPings.filter(ping => ping.ts !== write.ping.ts),
    });
  }
  // The route can change again while its request is in flight.
  return share.queuedPolyline === write.polyline
    ? updateShare(state, { queuedPolyline: null })
    : state;
}

/** Returns `state` itself when `action` changes nothing. */
export function reduceShareState(
  state: ShareState,
  action: ShareAction,
): ShareState {
  switch (action.type) {
    case 'created':
      return {
        ...endShare(state, 'revoked'),
        audience: action.audience,
        share: {
          id: action.id,
          url: action.url,
          plannedPolyline: action.plannedPolyline,
          walkId: null,
          expiresAtMs: action.nowMs + SHARE_LIFETIME_MS,
          isExpiring: false,
          lastPing: null,
          queuedPings: [],
          queuedPolyline: null,
        },
      };
    case 'walkUpdated':
      return applyWalk(
        bindWalk(
          applyExpiry(state, action.walk.updatedAtMs),
          action.walk.id,
          action.plannedPolyline,
        ),
        action.walk,
      );
    case 'routeChanged':
      return updateShare(state, { queuedPolyline: action.polyline });
    case 'walkFinished':
      return endShare(state, action.reason);
    case 'stopped':
      return endShare(state, 'revoked');
    case 'timePassed':
      return removeEnds(
        applyExpiry(state, action.nowMs),
        end => action.nowMs >= end.expiresAtMs,
      );
    case 'writeSettled':
      return removeWrite(state, action.write);
    case 'shareGone':
      return state.share?.id === action.shareId
        ? dropShare(state, state.share)
        : removeEnds(state, end => end.shareId === action.shareId);
  }
}

/** Ends go first, then the route, then pings from the newest, so that a viewer is current after one request. */
export function getNextWrite({
  share,
  queuedEnds,
}: ShareState): ShareWrite | null {
  if (queuedEnds.length > 0) {
    const { shareId, reason } = queuedEnds[0];
    return { type: 'end', shareId, reason };
  }
  if (share?.queuedPolyline) {
    return { type: 'route', shareId: share.id, polyline: share.queuedPolyline };
  }
  const ping = share?.queuedPings.at(-1);
  return share && ping ? { type: 'ping', shareId: share.id, ping } : null;
}
