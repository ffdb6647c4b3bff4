import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';
import type { Clock } from '../clock';
import type {
  RecognitionErrorCode,
  RecognitionListener,
  SpeechRecognizer,
} from '../speech';
import { createPermissionGate } from './permissions';

// iOS listens until it is told to stop, so the end of the utterance is detected here.
const SILENCE_TIMEOUT_MS = 1800;
const NO_SPEECH_TIMEOUT_MS = 8000;

// Constants of android.speech.SpeechRecognizer, and the "No speech detected" code of iOS.
const ERROR_CODES: Record<string, RecognitionErrorCode> = {
  1: 'network',
  2: 'network',
  6: 'no_speech',
  7: 'no_speech',
  9: 'permission_denied',
  1110: 'no_speech',
};
// ERROR_LANGUAGE_NOT_SUPPORTED and ERROR_LANGUAGE_UNAVAILABLE: the on-device model lacks the language.
const MISSING_MODEL_CODES = ['12', '13'];

/** Requests are parsed in English, so only an English device locale selects the accent. */
function getRecognitionLocale(): string {
  const match = /^en-[A-Z]{2}/.exec(
    Intl.DateTimeFormat().resolvedOptions().locale,
  );
  return match?.[0] ?? 'en-GB';
}

interface Session {
  listener: RecognitionListener;
  isOnDevice: boolean;
  cancelTimeout: () => void;
}

export function createSpeechRecognizer(clock: Clock): SpeechRecognizer {
  let session: Session | null = null;
  // `Voice.destroy` removes the library's event listeners, so it must finish before the next start.
  let engineQueue: Promise<unknown> = Promise.resolve();

  function startEngine(isOnDevice: boolean) {
    const options = {
      RECOGNIZER_ENGINE: isOnDevice ? 'ON_DEVICE' : 'DEFAULT',
      REQUEST_PERMISSIONS_AUTO: false,
    };
    engineQueue = engineQueue
      .then(() => Voice.start(getRecognitionLocale(), options))
      .catch(() => endSession()?.onError('unavailable'));
  }

  function endSession(): RecognitionListener | undefined {
    const ended = session;
    if (ended) {
      session = null;
      ended.cancelTimeout();
      engineQueue = engineQueue.then(() => Voice.destroy()).catch(() => {});
    }
    return ended?.listener;
  }

  function finishSession(transcripts: string[]) {
    const listener = endSession();
    if (transcripts.length > 0) {
      listener?.onResult(transcripts);
    } else {
      listener?.onError('no_speech');
    }
  }

  Voice.onSpeechPartialResults = ({ value = [] }) => {
    if (session && value[0]) {
      session.cancelTimeout();
      session.cancelTimeout = clock.setTimeout(
        () => finishSession(value),
        SILENCE_TIMEOUT_MS,
      );
      session.listener.onPartial(value[0]);
    }
  };
  Voice.onSpeechResults = ({ value = [] }) => {
    // On iOS this event repeats with each partial result.
    if (Platform.OS === 'android') {
      finishSession(value);
    }
  };
  Voice.onSpeechError = ({ error }) => {
    // Both platforms format the message as "<code>/<description>".
    const code = error?.message?.split('/')[0] ?? '';
    if (session?.isOnDevice && MISSING_MODEL_CODES.includes(code)) {
      session.isOnDevice = false;
      startEngine(false);
    } else {
      endSession()?.onError(ERROR_CODES[code] ?? 'unavailable');
    }
  };

  return {
    ...createPermissionGate(
      Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
        : [PERMISSIONS.ANDROID.RECORD_AUDIO],
    ),
    startListening(listener) {
      endSession();
      const cancelTimeout = clock.setTimeout(
        () => finishSession([]),
        NO_SPEECH_TIMEOUT_MS,
      );
      const started = { listener, isOnDevice: true, cancelTimeout };
      session = started;
      startEngine(true);
      return () => {
        if (session === started) {
          endSession();
        }
      };
    },
  };
}
