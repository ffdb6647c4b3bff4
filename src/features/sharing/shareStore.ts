import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import type { Session } from '../../api';
import {
  memoizePerServices,
  useIsOnline,
  useServices,
  type Services,
} from '../../services';
import { getRecordStorage } from '../../storage';
import { useSession } from '../auth';
import { isSameRoute } from './core/isSameRoute';
import { reduceShareState, type ShareAction } from './core/shareMachine';
import {
  INITIAL_SHARE_STATE,
  SHARE_STATE_FORMAT,
  type QueuedEnd,
  type ShareState,
} from './core/shareState';

const SHARE_STATE_KEY = 'sharing';

export type ShareStatus = 'off' | 'waiting' | 'live' | 'paused' | 'signedOut';

export const getShareStore = memoizePerServices(() =>
  createStore(() => ({
    state: INITIAL_SHARE_STATE,
    hasDeliveryFailed: false,
    /** An end that the server refused because another account is signed in. */
    forbiddenEnd: null as QueuedEnd | null,
  })),
);

export function getShareState(services: Services): ShareState {
  return getShareStore(services).getState().state;
}

export function setShareState(services: Services, state: ShareState): void {
  if (state !== getShareState(services)) {
    getRecordStorage(services).writeRecord(
      SHARE_STATE_KEY,
      SHARE_STATE_FORMAT,
      state,
    );
    getShareStore(services).setState({ state });
  }
}

export function dispatchShareAction(
  services: Services,
  action: ShareAction,
): void {
  setShareState(services, reduceShareState(getShareState(services), action));
}

export async function loadShareState(services: Services): Promise<void> {
  const state = await getRecordStorage(services).readRecord(
    SHARE_STATE_KEY,
    SHARE_STATE_FORMAT,
  );
  getShareStore(services).setState({ state: state ?? INITIAL_SHARE_STATE });
}

/** Returns the newest end that cannot be delivered because there is no `session`. */
export function getBlockedEnd(
  { queuedEnds }: ShareState,
  session: Session | null,
): QueuedEnd | null {
  return session ? null : (queuedEnds.at(-1) ?? null);
}

export function useShareState<Value>(
  select: (state: ShareState) => Value,
): Value {
  return useStore(getShareStore(useServices()), ({ state }) => select(state));
}

/** True when the open link awaits a walk on a route other than `plannedPolyline`. */
export function useHasLinkForOtherRoute(plannedPolyline?: string): boolean {
  const sharedPolyline = useShareState(({ share }) =>
    share?.walkId === null ? share.plannedPolyline : undefined,
  );
  return useMemo(
    () =>
      sharedPolyline !== undefined &&
      plannedPolyline !== undefined &&
      !isSameRoute(sharedPolyline, plannedPolyline),
    [sharedPolyline, plannedPolyline],
  );
}

export function useShareStatus(): ShareStatus {
  const isOnline = useIsOnline();
  const session = useSession();
  return useStore(
    getShareStore(useServices()),
    ({ state: { share }, hasDeliveryFailed }) => {
      if (!share) {
        return 'off';
      }
      if (!session) {
        return 'signedOut';
      }
      if (share.walkId === null) {
        return 'waiting';
      }
      return isOnline && !hasDeliveryFailed ? 'live' : 'paused';
    },
  );
}
