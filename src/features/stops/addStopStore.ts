import { createStore } from 'zustand';
import type { Place } from '../../api';
import { t } from '../../i18n';
import type { RecognitionErrorCode } from '../../platform';
import { memoizePerServices, type Services } from '../../services';
import { getWalkController, getWalkStore } from '../walk';
import {
  replaceStop,
  requestStop,
  type ChosenStop,
  type StopOutcome,
} from './addStop';
import {
  parseSpokenRequest,
  parseTypedRequest,
  type StopRequest,
} from './request/parseStopRequest';
import { describeFailure, type Failure } from './stopText';

export type Phase =
  | { type: 'idle'; failure?: Failure }
  | { type: 'listening'; transcript: string }
  | { type: 'searching'; request: StopRequest }
  | {
      type: 'added';
      chosen: ChosenStop;
      /** The stop is being swapped or removed. */
      isChanging?: boolean;
      failure?: Failure;
    };

export interface AddStopState {
  isOpen: boolean;
  phase: Phase;
  open(): void;
  close(): void;
  startListening(): Promise<void>;
  /** Stops listening or searching, and leaves the sheet open. */
  cancel(): void;
  submitText(text: string): Promise<void>;
  submitRequest(request: StopRequest): Promise<void>;
  choosePlace(place: Place): Promise<void>;
  undo(): Promise<void>;
}

type RestingPhase = Extract<Phase, { type: 'idle' | 'added' }>;

const IDLE: RestingPhase = { type: 'idle' };

const RECOGNITION_FAILURES: Record<RecognitionErrorCode, Failure> = {
  permission_denied: { type: 'microphone_denied' },
  no_speech: { type: 'no_speech' },
  network: { type: 'offline' },
  unavailable: { type: 'speech_unavailable' },
};

function createAddStopStore(services: Services) {
  const { speechRecognizer, haptics } = services;
  const walkController = getWalkController(services);
  let task = new AbortController();

  /** Aborts whatever the sheet was doing, so that a late result cannot replace a newer one. */
  function startTask(): AbortSignal {
    task.abort();
    task = new AbortController();
    return task.signal;
  }

  const store = createStore<AddStopState>((set, get) => {
    /** A failure is shown on `previous`. */
    function showOutcome(
      outcome: StopOutcome,
      previous: RestingPhase = IDLE,
    ): void {
      if (outcome.type === 'added') {
        haptics.play('success');
        set({ phase: { type: 'added', chosen: outcome } });
      } else if (outcome.type === 'returning' || outcome.type === 'cancelled') {
        get().close();
      } else {
        set({ phase: { ...previous, failure: outcome } });
      }
    }

    function failListening(failure: Failure): void {
      walkController.speak(describeFailure(failure).title);
      set({ phase: { type: 'idle', failure } });
    }

    function handleTranscripts(transcripts: string[]): void {
      const request = transcripts.map(parseSpokenRequest).find(Boolean);
      if (request) {
        get().submitRequest(request);
      } else {
        failListening({ type: 'not_understood', text: transcripts[0] });
      }
    }

    return {
      isOpen: false,
      phase: IDLE,

      open() {
        startTask();
        set({ isOpen: true, phase: IDLE });
      },

      close() {
        task.abort();
        set({ isOpen: false });
      },

      cancel() {
        task.abort();
        set({ phase: IDLE });
      },

      async startListening() {
        const signal = startTask();
        const permission = await speechRecognizer.requestPermission();
        if (signal.aborted) {
          return;
        }
        if (permission !== 'granted') {
          failListening({ type: 'microphone_denied' });
          return;
        }
        walkController.stopSpeaking();
        haptics.play('selection');
        set({ phase: { type: 'listening', transcript: '' } });
        const stopListening = speechRecognizer.startListening({
          onPartial: transcript =>
            set({ phase: { type: 'listening', transcript } }),
          onResult: handleTranscripts,
          onError: code => failListening(RECOGNITION_FAILURES[code]),
        });
        signal.addEventListener('abort', stopListening);
      },

      async submitText(text) {
        const request = parseTypedRequest(text);
        if (request) {
          await get().submitRequest(request);
        }
      },

      async submitRequest(request) {
        const signal = startTask();
        set({ phase: { type: 'searching', request } });
        const outcome = await requestStop(services, request, signal);
        // A stop that was already being inserted is shown despite Cancel, so that it can be undone.
        const isLatest = signal === task.signal;
        if (!signal.aborted || (isLatest && outcome.type === 'added')) {
          showOutcome(outcome);
        }
      },

      async choosePlace(place) {
        const { phase } = get();
        if (phase.type !== 'added' || phase.isChanging) {
          return;
        }
        const signal = startTask();
        set({ phase: { ...phase, isChanging: true } });
        const outcome = await replaceStop(services, phase.chosen, place);
        if (!signal.aborted) {
          showOutcome(outcome, phase);
        }
      },

      async undo() {
        const { phase } = get();
        if (phase.type !== 'added' || phase.isChanging) {
          return;
        }
        const signal = startTask();
        set({ phase: { ...phase, isChanging: true } });
        const isRemoved = await walkController.removeStop(phase.chosen.stop.id);
        if (isRemoved) {
          walkController.speak(t('stops:spoken.removed'), 'high');
        }
        if (!signal.aborted) {
          set(
            isRemoved
              ? { isOpen: false }
              : { phase: { ...phase, failure: { type: 'undo_failed' } } },
          );
        }
      },
    };
  });

  // A walker who spoke a request may never touch the phone again, so the sheet also closes by itself.
  getWalkStore(services).subscribe(({ walk }) => {
    const { isOpen, phase, close } = store.getState();
    const hasReachedStop =
      phase.type === 'added' &&
      phase.chosen.stop.reachedAtMs === null &&
      walk?.stops.some(
        ({ id, reachedAtMs }) =>
          id === phase.chosen.stop.id && reachedAtMs !== null,
      );
    if (isOpen && (walk === null || hasReachedStop)) {
      close();
    }
  });
  return store;
}

/** The state of the Add stop sheet. */
export const getAddStopStore = memoizePerServices(createAddStopStore);
