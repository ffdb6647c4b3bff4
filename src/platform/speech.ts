import type { PermissionGate, Unsubscribe } from './common';

/** Text to speech. It has no queue: callers await one utterance before starting the next. */
export interface SpeechSynthesizer {
  /**
   * Ducks other audio while speaking. Resolves when the utterance finishes or is stopped,
   * and rejects when the engine fails; the audio session is released in each case.
   */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export type RecognitionErrorCode =
  'permission_denied' | 'no_speech' | 'network' | 'unavailable';

export interface RecognitionListener {
  onPartial(transcript: string): void;
  /** Alternative transcripts, most likely first. Ends the session. */
  onResult(transcripts: string[]): void;
  /** Ends the session. */
  onError(code: RecognitionErrorCode): void;
}

/** Speech to text. The permission covers the microphone and, on iOS, speech recognition. */
export interface SpeechRecognizer extends PermissionGate {
  /** Listens for one utterance. The returned function cancels the session. */
  startListening(listener: RecognitionListener): Unsubscribe;
}
