import fc from 'fast-check';
import { decodePoll, decodeState } from '../messages';
import { createProtocolFixture } from './protocolFixture';

const NEWER_MESSAGE = JSON.stringify({ version: 2, body: {} });

async function startWalking() {
  const fixture = createProtocolFixture();
  fixture.actOnPhone('start');
  await fixture.deliverAll();
  return fixture;
}

test('a lost command is repeated until the phone runs it', async () => {
  const { wearable, inFlight, runReliably, model } = await startWalking();
  wearable.sendAction({ type: 'end' });
  inFlight.length = 0;
  await runReliably(2);
  expect(model.getSnapshot().walk).toBeNull();
});

test('a command whose reply is lost runs once', async () => {
  const { wearable, inFlight, deliver, runReliably, executedActions } =
    await startWalking();
  wearable.sendAction({ type: 'addStop', choice: 'water' });
  await deliver(inFlight[0]);
  inFlight.length = 0;
  await runReliably(6);
  expect(executedActions).toHaveLength(1);
});

test('a late End does not end the next walk', async () => {
  const { wearable, actOnPhone, deliverAll, model } = await startWalking();
  wearable.sendAction({ type: 'end' });
  actOnPhone('end');
  actOnPhone('start');
  await deliverAll();
  expect(model.getSnapshot().walk?.id).toBe('walk-2');
});

test('a command that the wearable has given up on does not run later', async () => {
  const { wearable, clock, deliverAll, executedActions, results } =
    await startWalking();
  wearable.sendAction({ type: 'end' });
  await clock.advance(20_000);
  await deliverAll();
  expect(results).toEqual([{ status: 'failed' }]);
  expect(executedActions).toEqual([]);
});

test('a slow command does not time out while the phone reports it running', async () => {
  const { wearable, clock, runAction, runReliably, results } =
    await startWalking();
  runAction.mockImplementation(
    () =>
      new Promise(resolve =>
        clock.setTimeout(() => resolve({ status: 'done' }), 25_000),
      ),
  );
  wearable.sendAction({ type: 'acceptReturn' });
  await runReliably(30);
  expect(results).toEqual([{ status: 'done' }]);
});

test('a late state does not replace a newer one', async () => {
  const { wearable, actOnPhone, inFlight, deliverAll } = await startWalking();
  actOnPhone('pause');
  actOnPhone('end');
  inFlight.reverse();
  await deliverAll();
  expect(wearable.store.getState().snapshot?.walk).toBeNull();
});

test('a duplicated poll reports its heart rate once', async () => {
  const { wearable, inFlight, deliver, onHeartRate } = await startWalking();
  wearable.refreshState();
  await deliver(inFlight[0]);
  await deliver(inFlight[0]);
  expect(onHeartRate.mock.calls).toEqual([[90]]);
});

test('the wearable follows a phone that restarted with its clock set back', async () => {
  const { wearable, clock, restartPhone, actOnPhone, runReliably } =
    await startWalking();
  clock.setTime(clock.now() - 3_600_000);
  restartPhone();
  actOnPhone('end');
  await runReliably(12);
  expect(wearable.store.getState().snapshot?.walk).toBeNull();
});

test('the wearable is disconnected after 10 s of silence', async () => {
  const { wearable, clock } = await startWalking();
  await clock.advance(10_000);
  expect(wearable.store.getState().connection).toBe('disconnected');
});

test('the wearable reports a phone with another protocol version', async () => {
  const { wearable, deliver } = await startWalking();
  await deliver({ recipient: 'wearable', text: NEWER_MESSAGE });
  expect(wearable.store.getState().connection).toBe('incompatible');
});

test('the phone answers another protocol version with its own', async () => {
  const { inFlight, deliver } = await startWalking();
  await deliver({ recipient: 'phone', text: NEWER_MESSAGE });
  expect(JSON.parse(inFlight[0].text).version).toBe(1);
});

test('arbitrary text is malformed, and never throws', () => {
  const envelope = fc
    .jsonValue()
    .map(body => JSON.stringify({ version: 1, body }));
  fc.assert(
    fc.property(fc.oneof(fc.string(), envelope), text => {
      expect([decodeState(text), decodePoll(text)]).toEqual([
        'malformed',
        'malformed',
      ]);
    }),
    { seed: 8 },
  );
});
