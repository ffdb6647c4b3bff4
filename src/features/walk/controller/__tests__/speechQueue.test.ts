import { createFakeClock } from '../../../../../dev/fakes/platform/clock';
import { createFakeSpeech } from '../../../../../dev/fakes/platform/speech';
import { createSpeechQueue } from '../speechQueue';

/** Returns a queue that is speaking "first". */
function createBusyQueue(utteranceDurationMs = 3000) {
  const clock = createFakeClock();
  const speech = Object.assign(createFakeSpeech(clock), {
    utteranceDurationMs,
  });
  const queue = createSpeechQueue(speech, clock);
  queue.enqueue({ text: 'first', priority: 'guidance' });
  return { clock, speech, queue };
}

it('speaks one utterance at a time', async () => {
  const { clock, speech, queue } = createBusyQueue();
  queue.enqueue({ text: 'second', priority: 'normal' });
  await clock.advance(2999);
  expect(speech.spokenTexts).toEqual(['first']);
});

it('speaks a high priority before those that are waiting', async () => {
  const { clock, speech, queue } = createBusyQueue();
  queue.enqueue({ text: 'normal', priority: 'normal' });
  queue.enqueue({ text: 'high', priority: 'high' });
  await clock.advance(10_000);
  expect(speech.spokenTexts).toEqual(['first', 'high', 'normal']);
});

it('replaces a waiting cue with a newer one on the same topic', async () => {
  const { clock, speech, queue } = createBusyQueue();
  queue.enqueue({ text: 'in 60 metres', priority: 'guidance', topic: 'turn' });
  queue.enqueue({ text: 'turn now', priority: 'guidance', topic: 'turn' });
  await clock.advance(10_000);
  expect(speech.spokenTexts).toEqual(['first', 'turn now']);
});

it('drops guidance that has waited over 15 s', async () => {
  const { clock, speech, queue } = createBusyQueue(16_000);
  queue.enqueue({ text: 'outdated', priority: 'guidance' });
  await clock.advance(20_000);
  expect(speech.spokenTexts).toEqual(['first']);
});

it('keeps other speech when it drops guidance', async () => {
  const { clock, speech, queue } = createBusyQueue();
  queue.enqueue({ text: 'turn', priority: 'guidance' });
  queue.enqueue({ text: 'advisory', priority: 'normal' });
  queue.dropGuidance();
  await clock.advance(0);
  expect(speech.spokenTexts).toEqual(['first', 'advisory']);
});

it('stops an utterance that never finishes, which releases the audio', async () => {
  const { clock, speech } = createBusyQueue(Infinity);
  await clock.advance(30_000);
  expect(speech.stopCount).toBe(1);
});

it('continues after the engine fails', async () => {
  const { clock, speech, queue } = createBusyQueue();
  jest
    .spyOn(speech, 'speak')
    .mockRejectedValueOnce(new Error('engine failure'));
  queue.enqueue({ text: 'failing', priority: 'normal' });
  queue.enqueue({ text: 'next', priority: 'normal' });
  await clock.advance(10_000);
  expect(speech.spokenTexts).toEqual(['first', 'next']);
});
