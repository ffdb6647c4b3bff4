import fc from 'fast-check';
import type { Action } from '../messages';
import { createProtocolFixture } from './protocolFixture';

type Fixture = ReturnType<typeof createProtocolFixture>;

const wearableAction = fc.constantFrom<Action>(
  { type: 'start' },
  { type: 'end' },
  { type: 'resume' },
  { type: 'addStop', choice: 'water' },
);

const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('wearable'),
      action: wearableAction,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('phone'),
      type: fc.constantFrom('start', 'end', 'pause', 'resume'),
    }),
  },
  {
    weight: 10,
    arbitrary: fc.record({
      kind: fc.constantFrom('deliver', 'duplicate', 'lose'),
      index: fc.nat(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('wait'),
      durationMs: fc.nat(12_000),
    }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('restartPhone') }) },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const steps = fc.array(step, { maxLength: 80, size: 'max' });
const clockOffsetMs = fc.integer({ min: -3_600_000, max: 3_600_000 });
const OPTIONS = { seed: 8, numRuns: 500 };

/** Runs the steps, then delivers the remaining messages in reverse. Each command's action is logged by id. */
async function runSteps(
  fixture: Fixture,
  scenario: Step[],
): Promise<Map<number, Action>> {
  const { inFlight, wearable } = fixture;
  const commands = new Map<number, Action>();
  wearable.store.subscribe(
    ({ pendingCommand }) =>
      pendingCommand && commands.set(pendingCommand.id, pendingCommand.action),
  );
  await fixture.runReliably(2);

  for (const current of scenario) {
    if (current.kind === 'wearable') {
      wearable.sendAction(current.action);
    } else if (current.kind === 'phone') {
      fixture.actOnPhone(current.type);
    } else if (current.kind === 'wait') {
      await fixture.clock.advance(current.durationMs);
    } else if (current.kind === 'restartPhone') {
      await fixture.clock.advance(1000);
      fixture.restartPhone();
    } else if (inFlight.length > 0) {
      const index = current.index % inFlight.length;
      const [message] =
        current.kind === 'duplicate'
          ? [inFlight[index]]
          : inFlight.splice(index, 1);
      if (current.kind !== 'lose') {
        await fixture.deliver(message);
      }
    }
  }
  inFlight.reverse();
  await fixture.deliverAll();
  return commands;
}

test('phone and wearable agree within two polls, after any order of deliveries', async () => {
  await fc.assert(
    fc.asyncProperty(steps, clockOffsetMs, async (scenario, offsetMs) => {
      const fixture = createProtocolFixture(offsetMs);
      await runSteps(fixture, scenario);
      await fixture.runReliably(4);
      expect(fixture.wearable.store.getState()).toEqual({
        connection: 'connected',
        snapshot: fixture.model.getSnapshot(),
        pendingCommand: null,
      });
    }),
    OPTIONS,
  );
});

test('the phone never adds more stops than the user asked for', async () => {
  const countStops = (actions: Action[]) =>
    actions.filter(({ type }) => type === 'addStop').length;
  await fc.assert(
    fc.asyncProperty(steps, clockOffsetMs, async (scenario, offsetMs) => {
      const fixture = createProtocolFixture(offsetMs);
      fixture.actOnPhone('start');
      const commands = await runSteps(fixture, scenario);
      expect(countStops(fixture.executedActions)).toBeLessThanOrEqual(
        countStops([...commands.values()]),
      );
    }),
    OPTIONS,
  );
});
