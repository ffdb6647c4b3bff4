import Speech from '@mhpdev/react-native-speech';
import type { SpeechSynthesizer } from '../speech';

const VOICE_OPTIONS = {
  language: 'en-GB',
  ducking: true,
  silentMode: 'ignore',
} as const;

export function createSpeechSynthesizer(): SpeechSynthesizer {
  // `Speech.speak` resolves as soon as the utterance is queued; its end is an event.
  let current: { id: Promise<string>; settle(error?: Error): void } | null =
    null;

  async function handleEnd(utteranceId: string, error?: Error) {
    const utterance = current;
    if ((await utterance?.id.catch(() => null)) === utteranceId) {
      utterance?.settle(error);
    }
  }
  Speech.onFinish(({ id }) => handleEnd(id));
  Speech.onStopped(({ id }) => handleEnd(id));
  Speech.onError(({ id }) =>
    handleEnd(id, new Error(`Speech engine failed on utterance ${id}`)),
  );

  return {
    speak: text =>
      new Promise((resolve, reject) => {
        const id = Speech.speak(text, VOICE_OPTIONS);
        id.catch(reject);
        current?.settle();
        current = { id, settle: error => (error ? reject(error) : resolve()) };
      }),
    async stop() {
      // An utterance that has not started yet gets no event.
      const utterance = current;
      await Speech.stop();
      utterance?.settle();
    },
  };
}
