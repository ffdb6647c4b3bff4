import {
  ApiError,
  getApiErrorCode,
  type LiveShare,
  type ShareEndReason,
  type ShareEvent,
  type Shares,
} from '../../../api';
import type { AppVisibility, Clock, Unsubscribe } from '../../../platform';

// This directory imports no React Native module: the browser page in web/ uses it too.

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;
/** All viewers of a server lose their sockets in the same instant, so each waits a random part of this. */
const MAX_RECONNECT_JITTER_MS = 5_000;
const HANDSHAKE_TIMEOUT_MS = 8_000;
/** A dead connection looks like an idle one, so it is replaced after a missed ping and before "No signal" is due. */
const MOVING_IDLE_TIMEOUT_MS = 40_000;
const STATIONARY_IDLE_TIMEOUT_MS = 75_000;

export interface LiveViewerState {
  phase: 'live';
  share: LiveShare;
  /** When `share.lastPing` was taken, on the viewer's clock. */
  updatedAtMs: number | null;
  isConnected: boolean;
}

export type ViewerState =
  | { phase: 'loading' | 'unreachable' | 'unknown' }
  | { phase: 'ended'; reason: ShareEndReason }
  | LiveViewerState;

interface ViewerServices {
  shares: Shares;
  clock: Clock;
  appVisibility: Pick<AppVisibility, 'subscribe'>;
}

export const INITIAL_VIEWER_STATE: ViewerState = { phase: 'loading' };

/** `ts` is on the walker's clock, so it dates only a ping whose arrival the viewer did not see. */
function getSnapshotTimeMs(
  state: ViewerState,
  { lastPing }: LiveShare,
  nowMs: number,
): number | null {
  if (!lastPing) {
    return null;
  }
  const knownPing = state.phase === 'live' ? state.share.lastPing : null;
  const timeMs = Date.parse(lastPing.ts);
  return state.phase === 'live' &&
    knownPing &&
    Date.parse(knownPing.ts) === timeMs
    ? state.updatedAtMs
    : Math.min(timeMs, nowMs);
}

function applyEvent(
  state: ViewerState,
  { share, ping, endReason }: ShareEvent,
  nowMs: number,
): ViewerState {
  if (endReason) {
    return { phase: 'ended', reason: endReason };
  }
  if (share) {
    return {
      phase: 'live',
      share,
      updatedAtMs: getSnapshotTimeMs(state, share, nowMs),
      isConnected: true,
    };
  }
  return ping && state.phase === 'live'
    ? {
        ...state,
        share: { ...state.share, lastPing: ping },
        updatedAtMs: nowMs,
      }
    : state;
}

function applyError(state: ViewerState, error: unknown): ViewerState {
  if (error instanceof ApiError && error.problem?.endReason) {
    return { phase: 'ended', reason: error.problem.endReason };
  }
  const code = getApiErrorCode(error);
  if (code === 'not_found' || code === 'invalid_request') {
    return { phase: 'unknown' };
  }
  return state.phase === 'live'
    ? { ...state, isConnected: false }
    : { phase: 'unreachable' };
}

function getIdleTimeoutMs(state: ViewerState): number {
  return state.phase === 'live' && state.share.lastPing?.status === 'moving'
    ? MOVING_IDLE_TIMEOUT_MS
    : STATIONARY_IDLE_TIMEOUT_MS;
}

/**
 * Reports each state of a share until it ends. When the WebSocket fails, a plain request gives the cause or
 * the current state before the next attempt, so a network that blocks WebSockets still gets updates.
 * `getRandom` returns a number from 0 to 1.
 */
export function followShare(
  { shares, clock, appVisibility }: ViewerServices,
  shareId: string,
  onChange: (state: ViewerState) => void,
  getRandom: () => number = Math.random,
): Unsubscribe {
  let state = INITIAL_VIEWER_STATE;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let lastEventAtMs = clock.now();
  let closeStream: Unsubscribe | undefined;
  let cancelTimer: Unsubscribe | undefined;

  function disconnect() {
    closeStream?.();
    cancelTimer?.();
  }

  function stopFollowing() {
    isStopped = true;
    unsubscribeFromVisibility();
    disconnect();
  }

  function startTimer(callback: () => void, delayMs: number) {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(callback, delayMs);
  }

  function publishState(nextState: ViewerState) {
    state = nextState;
    if (state.phase === 'ended' || state.phase === 'unknown') {
      stopFollowing();
    }
    onChange(state);
  }

  async function recoverConnection() {
    disconnect();
    const nextState = await shares.getShare(shareId).then(
      share => applyEvent(state, { type: 'snapshot', share }, clock.now()),
      error => applyError(state, error),
    );
    if (!isStopped) {
      startTimer(openStream, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      publishState(nextState);
    }
  }

  /** A sleeping phone runs no timers and loses its socket, which says nothing about the walker's signal. */
  function handleVisibilityChange(isVisible: boolean) {
    const idleMs = clock.now() - lastEventAtMs;
    if (
      isVisible &&
      state.phase === 'live' &&
      idleMs > getIdleTimeoutMs(state)
    ) {
      publishState({ ...state, isConnected: false });
      recoverConnection();
    }
  }

  function handleClose() {
    // A viewer with nothing on screen yet must not wait.
    const jitterMs =
      state.phase === 'live' ? getRandom() * MAX_RECONNECT_JITTER_MS : 0;
    startTimer(recoverConnection, jitterMs);
  }

  function openStream() {
    disconnect();
    startTimer(recoverConnection, HANDSHAKE_TIMEOUT_MS);
    closeStream = shares.streamShare(shareId, {
      onEvent(event) {
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        lastEventAtMs = clock.now();
        const nextState = applyEvent(state, event, lastEventAtMs);
        startTimer(recoverConnection, getIdleTimeoutMs(nextState));
        publishState(nextState);
      },
      onClose: handleClose,
    });
  }

  const unsubscribeFromVisibility = appVisibility.subscribe(
    handleVisibilityChange,
  );
  openStream();
  return stopFollowing;
}
