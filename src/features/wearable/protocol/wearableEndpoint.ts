import { createStore } from 'zustand';
import type { Clock, Unsubscribe, WearableLink } from '../../../platform';
import {
  decodeState,
  encodeMessage,
  getTargetWalkId,
  type Action,
  type Command,
  type CommandResult,
  type Snapshot,
  type StateMessage,
} from './messages';
import {
  COMMAND_TIMEOUT_MS,
  createRevisionCounter,
  createRevisionFilter,
  PEER_TIMEOUT_MS,
} from './revisions';

const POLL_INTERVAL_MS = 2000;

export type Connection =
  'connecting' | 'connected' | 'disconnected' | 'incompatible';

export interface EndpointState {
  connection: Connection;
  /** The newest state from the phone. The wearable never changes it. */
  snapshot: Snapshot | null;
  pendingCommand: Command | null;
}

export interface WearableHandlers {
  getHeartRateBpm(): number | null;
  /** False saves the battery while nothing is shown and no walk is in progress. */
  shouldPoll(): boolean;
  onResult(result: CommandResult): void;
}

/** The wearable's side of the protocol. It mirrors the phone's state, and sends one command at a time. */
export function startWearableEndpoint(
  link: WearableLink,
  clock: Clock,
  handlers: WearableHandlers,
) {
  const store = createStore<EndpointState>(() => ({
    connection: 'connecting',
    snapshot: null,
    pendingCommand: null,
  }));
  const getNextRevision = createRevisionCounter(clock);
  const states = createRevisionFilter(clock);
  let stateRevision = 0;
  let cancelCommandTimeout: Unsubscribe | undefined;
  let cancelPeerTimeout: Unsubscribe | undefined;

  function setConnection(connection: Connection): void {
    cancelPeerTimeout?.();
    cancelPeerTimeout = clock.setTimeout(
      () => store.setState({ connection: 'disconnected' }),
      PEER_TIMEOUT_MS,
    );
    store.setState({ connection });
  }

  function sendPoll(): void {
    const poll = {
      revision: getNextRevision(),
      heartRateBpm: handlers.getHeartRateBpm(),
      command: store.getState().pendingCommand,
    };
    // A failed send needs no retry: the next poll carries the same command.
    link.send(encodeMessage(poll)).catch(() => {});
  }

  function finishCommand(result: CommandResult): void {
    cancelCommandTimeout?.();
    store.setState({ pendingCommand: null });
    handlers.onResult(result);
  }

  function restartCommandTimeout(): void {
    cancelCommandTimeout?.();
    cancelCommandTimeout = clock.setTimeout(
      () => finishCommand({ status: 'failed' }),
      COMMAND_TIMEOUT_MS,
    );
  }

  function applyState({ revision, snapshot, lastCommand }: StateMessage): void {
    stateRevision = revision;
    store.setState({ snapshot });
    setConnection('connected');
    const { pendingCommand } = store.getState();
    if (pendingCommand && pendingCommand.id === lastCommand?.id) {
      if (lastCommand.result) {
        finishCommand(lastCommand.result);
      } else {
        restartCommandTimeout();
      }
    }
  }

  link.subscribe(text => {
    const state = decodeState(text);
    if (state === 'incompatible') {
      setConnection('incompatible');
    } else if (state !== 'malformed' && states.acceptRevision(state.revision)) {
      applyState(state);
    }
  });
  clock.setInterval(
    () => handlers.shouldPoll() && sendPoll(),
    POLL_INTERVAL_MS,
  );

  return {
    store,
    /** Asks for the state now. Call it when the screen turns on. */
    refreshState(): void {
      if (!states.isPeerConnected()) {
        setConnection('connecting');
      }
      sendPoll();
    },
    /** Does nothing while another command is pending, or when the phone has named no walk. */
    sendAction(action: Action): void {
      const { snapshot, pendingCommand } = store.getState();
      const walkId = snapshot && getTargetWalkId(snapshot);
      if (walkId && !pendingCommand) {
        const command = {
          id: getNextRevision(),
          action,
          walkId,
          stateRevision,
        };
        store.setState({ pendingCommand: command });
        restartCommandTimeout();
        sendPoll();
      }
    },
  };
}
