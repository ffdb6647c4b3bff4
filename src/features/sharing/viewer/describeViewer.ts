import type { LocationPing, ShareEndReason } from '../../../api';
import { t } from '../../../i18n';
import { formatTime, formatTimeAgo } from '../../../lib/format';
import type { Tone } from '../../../theme/tokens';
import type { LiveViewerState, ViewerState } from './followShare';

/** How often a viewer redraws the age of the last update. */
export const VIEWER_REFRESH_INTERVAL_MS = 5_000;

/** Four missed pings while moving, and two otherwise. */
const MOVING_SIGNAL_TIMEOUT_MS = 65_000;
const STATIONARY_SIGNAL_TIMEOUT_MS = 150_000;

export type WalkerStatus =
  LocationPing['status'] | 'notStarted' | 'noSignal' | 'outdated';

const STATUS_TONES: Record<WalkerStatus, Tone> = {
  notStarted: 'neutral',
  moving: 'success',
  stationary: 'primary',
  paused: 'primary',
  returning: 'primary',
  noSignal: 'warning',
  outdated: 'warning',
};

const END_TONES: Record<ShareEndReason, Tone> = {
  arrived: 'success',
  ended: 'primary',
  revoked: 'primary',
  expired: 'primary',
  abandoned: 'warning',
};

export type ViewerOutcome =
  Exclude<ViewerState['phase'], 'live' | 'ended'> | ShareEndReason;

function getWalkerStatus(
  { share: { lastPing }, updatedAtMs, isConnected }: LiveViewerState,
  nowMs: number,
): WalkerStatus {
  if (!lastPing || updatedAtMs === null) {
    return 'notStarted';
  }
  const timeoutMs =
    lastPing.status === 'moving'
      ? MOVING_SIGNAL_TIMEOUT_MS
      : STATIONARY_SIGNAL_TIMEOUT_MS;
  if (nowMs - updatedAtMs <= timeoutMs) {
    return lastPing.status;
  }
  // A disconnected viewer knows nothing about the walker's phone.
  return isConnected ? 'noSignal' : 'outdated';
}

/** The text beside the map. `title` contains the walker's own text: never render it as markup. */
export function describeLiveWalk(state: LiveViewerState, nowMs: number) {
  const { share, updatedAtMs } = state;
  const status = getWalkerStatus(state, nowMs);
  return {
    status,
    tone: STATUS_TONES[status],
    isPositionStale: status === 'noSignal' || status === 'outdated',
    title: share.displayName
      ? t('sharing:viewer.namedTitle', { name: share.displayName })
      : t('sharing:viewer.title'),
    label: t(`sharing:viewer.statuses.${status}.label`),
    message: t(`sharing:viewer.statuses.${status}.message`),
    updateText:
      updatedAtMs === null
        ? null
        : t('sharing:viewer.updated', {
            ago: formatTimeAgo(updatedAtMs, nowMs),
            time: formatTime(updatedAtMs),
          }),
    connectionText: state.isConnected ? null : t('sharing:viewer.reconnecting'),
  };
}

/** The text of a state that has no map. */
export function describeOutcome(state: Exclude<ViewerState, LiveViewerState>): {
  outcome: ViewerOutcome;
  tone: Tone;
  title: string;
  message?: string;
} {
  switch (state.phase) {
    case 'loading':
      return {
        outcome: 'loading',
        tone: 'primary',
        title: t('sharing:viewer.loading'),
      };
    case 'ended':
      return {
        outcome: state.reason,
        tone: END_TONES[state.reason],
        title: t('sharing:viewer.ended'),
        message: t(`sharing:viewer.endReasons.${state.reason}`),
      };
    default:
      return {
        outcome: state.phase,
        tone: 'warning',
        title: t(`sharing:viewer.${state.phase}Title`),
        message: t(`sharing:viewer.${state.phase}Message`),
      };
  }
}
