import type { Clock, WearableLink } from '../../../platform';
import {
  decodePoll,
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
} from './revisions';

export interface PhoneHandlers {
  getSnapshot(): Snapshot;
  runAction(action: Action): Promise<CommandResult>;
  onHeartRate(bpm: number): void;
}

/** The phone's side of the protocol. It owns the state, and runs each command at most once. */
export function startPhoneEndpoint(
  link: WearableLink,
  clock: Clock,
  handlers: PhoneHandlers,
) {
  const getNextRevision = createRevisionCounter(clock);
  const polls = createRevisionFilter(clock);
  const startRevision = getNextRevision();
  const handledCommandIds = new Set<number>();
  let lastCommand: StateMessage['lastCommand'] = null;

  function sendState(): void {
    const state = {
      revision: getNextRevision(),
      snapshot: handlers.getSnapshot(),
      lastCommand,
    };
    // A failed send needs no retry: the wearable's next poll asks again.
    link.send(encodeMessage(state)).catch(() => {});
  }

  function isApplicable({ action, walkId, stateRevision }: Command): boolean {
    const snapshot = handlers.getSnapshot();
    return (
      // A command from before a restart may already have run.
      stateRevision >= startRevision &&
      clock.now() - stateRevision < COMMAND_TIMEOUT_MS &&
      walkId === getTargetWalkId(snapshot) &&
      (action.type === 'start') === (snapshot.walk === null)
    );
  }

  async function runCommand(command: Command): Promise<void> {
    handledCommandIds.add(command.id);
    lastCommand = { id: command.id, result: null };
    const failure = { status: 'failed' } as const;
    const result = isApplicable(command)
      ? await handlers.runAction(command.action).catch(() => failure)
      : failure;
    if (lastCommand.id === command.id) {
      lastCommand = { id: command.id, result };
    }
  }

  link.subscribe(async text => {
    const poll = decodePoll(text);
    if (poll === 'incompatible') {
      // The reply carries this side's version, which makes the wearable ask for an update.
      sendState();
    } else if (poll !== 'malformed' && polls.acceptRevision(poll.revision)) {
      if (poll.heartRateBpm !== null) {
        handlers.onHeartRate(poll.heartRateBpm);
      }
      if (poll.command && !handledCommandIds.has(poll.command.id)) {
        await runCommand(poll.command);
      }
      sendState();
    }
  });

  return { sendState };
}
