import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { createFakeClock } from '../../../../dev/fakes/platform';
import { createSpeechRecognizer } from '../speechRecognizer';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-voice/voice', () => ({
  __esModule: true,
  default: { start: jest.fn(), destroy: jest.fn() },
}));

async function startListening(os: 'ios' | 'android') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  const clock = createFakeClock();
  const listener = {
    onPartial: jest.fn(),
    onResult: jest.fn(),
    onError: jest.fn(),
  };
  const cancel = createSpeechRecognizer(clock).startListening(listener);
  await clock.advance(0);
  return { clock, listener, cancel };
}

function emitIosTranscript(transcript: string) {
  Voice.onSpeechResults?.({ value: [transcript] });
  Voice.onSpeechPartialResults?.({ value: [transcript] });
}

test('returns the final alternatives on Android', async () => {
  const { listener } = await startListening('android');
  Voice.onSpeechResults?.({ value: ['water', 'walter'] });
  expect(listener.onResult).toHaveBeenCalledWith(['water', 'walter']);
});

test('ends the utterance after a silence on iOS', async () => {
  const { clock, listener } = await startListening('ios');
  emitIosTranscript('route me');
  await clock.advance(1000);
  emitIosTranscript('route me to a café');
  await clock.advance(1800);
  expect(listener.onResult.mock.calls).toEqual([[['route me to a café']]]);
});

test('reports no_speech after 8 s without a word', async () => {
  const { clock, listener } = await startListening('ios');
  await clock.advance(8000);
  expect(listener.onError).toHaveBeenCalledWith('no_speech');
});

test.each([
  ['7/No match', 'no_speech'],
  ['2/Network error', 'network'],
  ['9/Insufficient permissions', 'permission_denied'],
  ['8/RecognitionService busy', 'unavailable'],
])('reports the error "%s" as %s', async (message, expected) => {
  const { listener } = await startListening('android');
  Voice.onSpeechError?.({ error: { message } });
  expect(listener.onError).toHaveBeenCalledWith(expected);
});

test('uses the default engine when the on-device one lacks the language', async () => {
  const { clock } = await startListening('android');
  Voice.onSpeechError?.({ error: { message: '13/Language unavailable' } });
  await clock.advance(0);
  expect(
    jest.mocked(Voice.start).mock.calls.map(([, options]) => options),
  ).toMatchObject([
    { RECOGNIZER_ENGINE: 'ON_DEVICE' },
    { RECOGNIZER_ENGINE: 'DEFAULT' },
  ]);
});

test('cancelling releases the microphone and drops a late result', async () => {
  const { clock, listener, cancel } = await startListening('android');
  cancel();
  Voice.onSpeechResults?.({ value: ['water'] });
  await clock.advance(0);
  expect(Voice.destroy).toHaveBeenCalledTimes(1);
  expect(listener.onResult).not.toHaveBeenCalled();
});
