import Speech from '@mhpdev/react-native-speech';
import { createSpeechSynthesizer } from '../speechSynthesizer';

jest.mock('@mhpdev/react-native-speech', () => ({
  speak: jest.fn(async () => 'utterance-1'),
  stop: jest.fn(),
  onFinish: jest.fn(),
  onStopped: jest.fn(),
  onError: jest.fn(),
}));

const emitEvent = (subscribe: typeof Speech.onFinish, id: string) =>
  jest.mocked(subscribe).mock.lastCall?.[0]({ id });

test('ducks other audio and speaks with the mute switch on', () => {
  createSpeechSynthesizer().speak('Turn left');
  expect(Speech.speak).toHaveBeenCalledWith('Turn left', {
    language: 'en-GB',
    ducking: true,
    silentMode: 'ignore',
  });
});

test('resolves when its own utterance finishes', async () => {
  const onResolve = jest.fn();
  const speaking = createSpeechSynthesizer().speak('Turn left').then(onResolve);
  await emitEvent(Speech.onFinish, 'utterance-0');
  expect(onResolve).not.toHaveBeenCalled();
  await emitEvent(Speech.onFinish, 'utterance-1');
  await speaking;
  expect(onResolve).toHaveBeenCalled();
});

test('resolves on stop even when the engine sends no event', async () => {
  const synthesizer = createSpeechSynthesizer();
  const speaking = synthesizer.speak('Turn left');
  await synthesizer.stop();
  await expect(speaking).resolves.toBeUndefined();
});

test('rejects when the engine fails', async () => {
  const speaking = createSpeechSynthesizer().speak('Turn left');
  emitEvent(Speech.onError, 'utterance-1');
  await expect(speaking).rejects.toThrow('utterance-1');
});
