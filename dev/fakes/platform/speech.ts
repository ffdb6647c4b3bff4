import { createEmitter } from '../../../src/lib/emitter';
import type {
  Clock,
  RecognitionErrorCode,
  RecognitionListener,
  SpeechRecognizer,
  SpeechSynthesizer,
} from '../../../src/platform';
import {
  createFakePermissionGate,
  type FakePermissionGate,
} from './permission';

export interface FakeSpeech extends SpeechSynthesizer {
  spokenTexts: string[];
  stopCount: number;
  /** Clock time that an utterance takes. At 0, the default, it finishes at once. */
  utteranceDurationMs: number;
}

export function createFakeSpeech(clock: Clock): FakeSpeech {
  const stops = createEmitter();
  const speech: FakeSpeech = {
    spokenTexts: [],
    stopCount: 0,
    utteranceDurationMs: 0,
    async speak(text) {
      speech.spokenTexts.push(text);
      if (speech.utteranceDurationMs === 0) {
        return;
      }
      await new Promise<void>(resolve => {
        const cancelTimer = clock.setTimeout(
          finish,
          speech.utteranceDurationMs,
        );
        const unsubscribe = stops.subscribe(finish);
        function finish() {
          cancelTimer();
          unsubscribe();
          resolve();
        }
      });
    },
    async stop() {
      speech.stopCount += 1;
      stops.emit();
    },
  };
  return speech;
}

/** The `emit` methods do nothing unless the app is listening. */
export interface FakeSpeechRecognizer
  extends SpeechRecognizer, FakePermissionGate {
  isListening(): boolean;
  emitPartial(transcript: string): void;
  emitResult(...transcripts: string[]): void;
  emitError(code: RecognitionErrorCode): void;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  const gate = createFakePermissionGate();
  let activeListener: RecognitionListener | null = null;

  function endSession(): RecognitionListener | null {
    const listener = activeListener;
    activeListener = null;
    return listener;
  }

  return {
    ...gate,
    startListening(listener) {
      if (gate.permission.status === 'granted') {
        activeListener = listener;
      } else {
        listener.onError('permission_denied');
      }
      return () => {
        if (activeListener === listener) {
          endSession();
        }
      };
    },
    isListening: () => activeListener !== null,
    emitPartial: transcript => activeListener?.onPartial(transcript),
    emitResult: (...transcripts) => endSession()?.onResult(transcripts),
    emitError: code => endSession()?.onError(code),
  };
}
