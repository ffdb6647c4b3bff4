import { createStore, type StoreApi } from 'zustand';
import type { Unsubscribe, WearablePlatform } from '../../../platform';
import type { Action, CommandResult, WalkSnapshot } from '../protocol/messages';
import {
  startWearableEndpoint,
  type EndpointState,
} from '../protocol/wearableEndpoint';
import { createWalkMonitor } from './walkMonitor';

// A walk whose phone has gone, as with a flat battery, must not drain the wearable too.
const ABANDON_TIMEOUT_MS = 10 * 60_000;

/** Shown until the user acknowledges it. */
export type Notice =
  | Exclude<CommandResult, { status: 'done' }>
  | { status: 'walk_ended'; walk: WalkSnapshot };

export interface WristState extends EndpointState {
  notice: Notice | null;
}

export interface WristController {
  store: StoreApi<WristState>;
  sendAction(action: Action): void;
  dismissNotice(): void;
}

export function startWristController(
  platform: WearablePlatform,
): WristController {
  const { appVisibility, clock, haptics, wearableLink } = platform;
  const monitor = createWalkMonitor(platform);
  let isWalking = false;
  let cancelAbandonTimeout: Unsubscribe | undefined;

  function setWalking(value: boolean): void {
    isWalking = value;
    monitor.setWalking(value);
    cancelAbandonTimeout?.();
    if (value) {
      cancelAbandonTimeout = clock.setTimeout(
        () => setWalking(false),
        ABANDON_TIMEOUT_MS,
      );
    }
  }

  const endpoint = startWearableEndpoint(wearableLink, clock, {
    getHeartRateBpm: monitor.getHeartRateBpm,
    shouldPoll: () => appVisibility.isVisible() || isWalking,
    onResult(result) {
      if (result.status !== 'done') {
        haptics.play(result.status === 'stop_added' ? 'success' : 'turn');
        store.setState({ notice: result });
      }
    },
  });
  const store = createStore<WristState>(() => ({
    ...endpoint.store.getState(),
    notice: null,
  }));

  function announceChange(
    walk: WalkSnapshot | null,
    previous: WalkSnapshot | null,
  ): void {
    if (walk?.id !== previous?.id) {
      haptics.play('turn');
      store.setState({
        notice:
          previous && !walk ? { status: 'walk_ended', walk: previous } : null,
      });
    }
    if (walk?.isPromptOpen && !previous?.isPromptOpen) {
      haptics.play('alert');
    }
  }

  endpoint.store.subscribe((state, previous) => {
    store.setState(state);
    if (state.snapshot !== previous.snapshot) {
      setWalking(Boolean(state.snapshot?.walk));
      announceChange(
        state.snapshot?.walk ?? null,
        previous.snapshot?.walk ?? null,
      );
    }
  });
  appVisibility.subscribe(isVisible => isVisible && endpoint.refreshState());
  endpoint.refreshState();

  return {
    store,
    sendAction(action) {
      haptics.play('selection');
      endpoint.sendAction(action);
    },
    dismissNotice: () => store.setState({ notice: null }),
  };
}
