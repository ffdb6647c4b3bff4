import { createFakeClock } from '../../../../../dev/fakes/platform/clock';
import {
  buildSnapshot,
  buildWalk,
  NEXT_WALK,
} from '../../../../../test/fixtures/wearable';
import { createEmitter } from '../../../../lib/emitter';
import type {
  Action,
  CommandResult,
  Snapshot,
  WalkSnapshot,
} from '../messages';
import { startPhoneEndpoint } from '../phoneEndpoint';
import { startWearableEndpoint } from '../wearableEndpoint';

type Device = 'phone' | 'wearable';

/** A minimal phone: one walk at a time, each with a new id. */
function createPhoneModel() {
  let walkNumber = 1;
  let walk: WalkSnapshot | null = null;
  return {
    getSnapshot: (): Snapshot =>
      buildSnapshot({
        walk,
        nextWalk: walk ? null : { ...NEXT_WALK, id: `walk-${walkNumber}` },
      }),
    apply(type: Action['type'] | 'pause') {
      if (type === 'start') {
        walk ??= buildWalk({ id: `walk-${walkNumber++}` });
      } else if (type === 'end') {
        walk = null;
      } else if (walk && (type === 'pause' || type === 'resume')) {
        walk = { ...walk, state: type === 'pause' ? 'paused' : 'active' };
      }
    },
  };
}

/** Both endpoints, joined by a network whose every delivery the test decides. */
export function createProtocolFixture(wearableClockOffsetMs = 0) {
  const clock = createFakeClock();
  const model = createPhoneModel();
  const inboxes = {
    phone: createEmitter<string>(),
    wearable: createEmitter<string>(),
  };
  const inFlight: { recipient: Device; text: string }[] = [];
  const executedActions: Action[] = [];
  const results: CommandResult[] = [];
  const onHeartRate = jest.fn();

  const createLink = (owner: Device, recipient: Device) => ({
    subscribe: inboxes[owner].subscribe,
    async send(text: string) {
      inFlight.push({ recipient, text });
    },
  });

  const runAction = jest.fn(async (action: Action): Promise<CommandResult> => {
    executedActions.push(action);
    model.apply(action.type);
    return { status: 'done' };
  });

  function startPhone() {
    inboxes.phone = createEmitter();
    const handlers = { getSnapshot: model.getSnapshot, runAction, onHeartRate };
    return startPhoneEndpoint(createLink('phone', 'wearable'), clock, handlers);
  }

  let phone = startPhone();
  const wearable = startWearableEndpoint(
    createLink('wearable', 'phone'),
    { ...clock, now: () => clock.now() + wearableClockOffsetMs },
    {
      getHeartRateBpm: () => 90,
      shouldPoll: () => true,
      onResult: result => results.push(result),
    },
  );

  async function deliver({ recipient, text }: (typeof inFlight)[number]) {
    inboxes[recipient].emit(text);
    await clock.advance(1);
  }

  async function deliverAll() {
    for (let message = inFlight.shift(); message; message = inFlight.shift()) {
      await deliver(message);
    }
  }

  return {
    clock,
    model,
    wearable,
    inFlight,
    executedActions,
    results,
    runAction,
    onHeartRate,
    deliver,
    deliverAll,
    /** Delivers every message promptly for `durationS`. */
    async runReliably(durationS: number) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        await clock.advance(1000);
        await deliverAll();
      }
    },
    actOnPhone(type: Parameters<typeof model.apply>[0]) {
      model.apply(type);
      phone.sendState();
    },
    restartPhone() {
      phone = startPhone();
    },
  };
}
