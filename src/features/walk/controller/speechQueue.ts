import type { Clock, SpeechSynthesizer } from '../../../platform';

// A turn cue that waited this long describes a place that the walker has passed.
const MAX_GUIDANCE_WAIT_MS = 15_000;
// Some engines never report the end of an utterance, which would keep music ducked.
const UTTERANCE_TIMEOUT_MS = 30_000;

/**
 * `guidance` is dropped when it becomes outdated. `normal` waits for its turn.
 * `high` goes before everything that is waiting.
 */
export type SpeechPriority = 'guidance' | 'normal' | 'high';

interface Utterance {
  text: string;
  priority: SpeechPriority;
  /** An utterance replaces a waiting one with the same topic. */
  topic?: string;
}

export interface SpeechQueue {
  enqueue(utterance: Utterance): void;
  /** Drops the waiting guidance and interrupts the guidance being spoken. */
  dropGuidance(): void;
  /** Drops everything and interrupts the current utterance. */
  clear(): void;
}

export function createSpeechQueue(
  speech: SpeechSynthesizer,
  clock: Clock,
): SpeechQueue {
  let waiting: (Utterance & { queuedAtMs: number })[] = [];
  let current: Utterance | null = null;

  // A failing speech engine must not stop navigation, and the screen shows the same cue.
  const ignoreSpeechError = () => {};

  async function speakNext(): Promise<void> {
    waiting = waiting.filter(
      ({ priority, queuedAtMs }) =>
        priority !== 'guidance' ||
        clock.now() - queuedAtMs <= MAX_GUIDANCE_WAIT_MS,
    );
    const utterance =
      waiting.find(({ priority }) => priority === 'high') ?? waiting[0];
    if (current !== null || utterance === undefined) {
      return;
    }
    waiting = waiting.filter(other => other !== utterance);
    current = utterance;
    const cancelTimeout = clock.setTimeout(
      () => speech.stop().catch(ignoreSpeechError),
      UTTERANCE_TIMEOUT_MS,
    );
    await speech.speak(utterance.text).catch(ignoreSpeechError);
    cancelTimeout();
    current = null;
    speakNext();
  }

  function drop(isDropped: (utterance: Utterance) => boolean): void {
    waiting = waiting.filter(utterance => !isDropped(utterance));
    if (current && isDropped(current)) {
      speech.stop().catch(ignoreSpeechError);
    }
  }

  return {
    enqueue(utterance) {
      waiting = waiting.filter(
        ({ topic }) => topic === undefined || topic !== utterance.topic,
      );
      waiting.push({ ...utterance, queuedAtMs: clock.now() });
      speakNext();
    },
    dropGuidance: () => drop(({ priority }) => priority === 'guidance'),
    clear: () => drop(() => true),
  };
}
