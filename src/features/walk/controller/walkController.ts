import { createId } from '../../../lib/createId';
import { createEmitter } from '../../../lib/emitter';
import type { Unsubscribe } from '../../../platform';
import {
  memoizePerServices,
  useServices,
  type Services,
} from '../../../services';
import {
  getRecordStorage,
  subscribeToLocalDataDeletion,
} from '../../../storage';
import { getProfile, getProfileStore } from '../../profile';
import type { PlannedRoute } from '../../routes';
import { listRepeatedCues } from '../core/cues';
import type { Ending } from '../core/types';
import { buildWalkRecord } from '../history/buildWalkRecord';
import { getHistoryStore } from '../history/historyStore';
import type { WalkRecord } from '../history/walkRecord';
import { getOfflineCache } from '../offline/offlineCache';
import type { ActiveWalk } from './activeWalk';
import { createForkFinder } from './forkFinder';
import { createSpeechQueue } from './speechQueue';
import type { WalkData, WalkDetails } from './walkData';
import { createWalkRefresh, type WalkRefresh } from './walkRefresh';
import { createWalkRouting, type WalkRouting } from './walkRouting';
import { createWalkSession, type WalkSession } from './walkSession';
import {
  createWalkData,
  readStoredWalks,
  removeStoredWalk,
} from './walkStorage';
import { getWalkStore } from './walkStore';

export type StartResult =
  'started' | 'already_active' | 'permission_denied' | 'permission_blocked';

export type WalkEvent =
  /** `isRestored` is true for a walk that continues after the app was killed. */
  | { type: 'started'; walk: ActiveWalk; isRestored: boolean }
  /** Emitted once the walk is in the history and the active walk is null. */
  | { type: 'finished'; record: WalkRecord };

/** With no walk in progress, a command does nothing and a query finds nothing. */
export interface WalkController extends WalkRouting {
  /** Asks for the location permission if needed. Does not wait for the offline download. */
  start(planned: PlannedRoute): Promise<StartResult>;
  pause(): void;
  resume(): void;
  end(): void;
  dismissEarlyReturn(): void;
  /** Speaks the current instruction, even when the voice is off. */
  repeatCue(): void;
  /** Speaks through the one queue, unless the voice is off. */
  speak(text: string, priority?: 'normal' | 'high'): void;
  /** Interrupts and drops all speech, as before listening to the microphone. */
  stopSpeaking(): void;
  /** Stored with the walk and copied to its record. Each call is a write. */
  setDetails(changes: Partial<Pick<WalkDetails, 'vitals' | 'shareId'>>): void;
  /** Rejects when the forecast cannot be fetched. */
  refreshForecast(): Promise<void>;
  /** The id of the active walk, or the id that the next walk will have. */
  getWalkId(): string;
  subscribe(listener: (event: WalkEvent) => void): Unsubscribe;
  /** Continues the walk that was in progress when the app was killed. Needs the history loaded. */
  restore(): Promise<void>;
}

interface RunningWalk {
  session: WalkSession;
  routing: WalkRouting;
  refresh: WalkRefresh;
}

function createWalkController(services: Services): WalkController {
  const { clock, connectivity, location, notifications } = services;
  const store = getWalkStore(services);
  const records = getRecordStorage(services);
  const speechQueue = createSpeechQueue(services.speech, clock);
  const events = createEmitter<WalkEvent>();
  let running: RunningWalk | null = null;
  let walkId = createId();

  function clearWalk(): void {
    running = null;
    walkId = createId();
    getOfflineCache(services).release();
    store.setState({ walk: null });
  }

  /** The stored walk is removed only after its record is written, so a failed write loses nothing. */
  async function archiveWalk(record: WalkRecord): Promise<void> {
    if (await getHistoryStore(services).getState().saveWalk(record)) {
      // If the keys cannot be listed, the next start archives the walk again.
      await removeStoredWalk(records, record.id).catch(() => {});
    }
  }

  function finishWalk(data: WalkData, ending: Ending): void {
    const record = buildWalkRecord(data, ending);
    archiveWalk(record);
    clearWalk();
    events.emit({ type: 'finished', record });
  }

  function runWalk(data: WalkData, isRestored: boolean): void {
    const session = createWalkSession(services, speechQueue, data, {
      onUpdate(walk) {
        refresh.refreshIfDue();
        addMissingForks();
        store.setState({ walk });
      },
      onRerouteNeeded: () => reroute(),
      onEnd: finishWalk,
    });
    const { routing, reroute } = createWalkRouting(services, session);
    const refresh = createWalkRefresh(services, session);
    const addMissingForks = createForkFinder(services, session);
    running = { session, routing, refresh };
    walkId = data.id;
    session.start();
    const { walk } = store.getState();
    if (walk) {
      events.emit({ type: 'started', walk, isRestored });
    }
  }

  connectivity.subscribe(() => running?.refresh.resetRetryDelay());
  getProfileStore(services).subscribe((profile, previous) => {
    if (previous.voiceOn && !profile.voiceOn) {
      speechQueue.clear();
    }
  });
  subscribeToLocalDataDeletion(services, () => {
    running?.session.stop();
    clearWalk();
  });

  return {
    async start(planned) {
      const permission = await location.requestPermission();
      if (permission !== 'granted') {
        return permission === 'blocked'
          ? 'permission_blocked'
          : 'permission_denied';
      }
      if (running) {
        return 'already_active';
      }
      runWalk(createWalkData(walkId, planned, clock.now()), false);
      // The ongoing notice and alerts on a locked screen need this, but the walk does not wait for it.
      notifications.requestPermission().catch(() => {});
      return 'started';
    },

    async restore() {
      for (const data of await readStoredWalks(records)) {
        running?.session.dispatch({ type: 'end' });
        runWalk(data, true);
      }
    },

    pause: () => running?.session.dispatch({ type: 'pause' }),
    resume: () => running?.session.dispatch({ type: 'resume' }),
    end: () => running?.session.dispatch({ type: 'end' }),
    dismissEarlyReturn: () =>
      running?.session.dispatch({ type: 'dismissEarlyReturn' }),
    repeatCue() {
      speechQueue.dropGuidance();
      if (running) {
        const { getData, speakCue } = running.session;
        listRepeatedCues(getData().navigation).forEach(speakCue);
      }
    },
    speak(text, priority = 'normal') {
      if (getProfile(services).voiceOn) {
        speechQueue.enqueue({ text, priority });
      }
    },
    stopSpeaking: speechQueue.clear,
    setDetails: changes =>
      running?.session.update({
        details: { ...running.session.getData().details, ...changes },
      }),
    refreshForecast: async () => running?.refresh.refreshForecast(),
    getWalkId: () => walkId,
    subscribe: events.subscribe,

    addStop: async (target, options) =>
      running?.routing.addStop(target, options) ?? null,
    removeStop: async stopId => running?.routing.removeStop(stopId) ?? false,
    returnTo: async target => running?.routing.returnTo(target) ?? false,
    previewReturn: async () =>
      running?.routing.previewReturn() ?? {
        toStart: null,
        toDestination: null,
        shadedBench: null,
        water: null,
      },
    findNearest: need => running?.routing.findNearest(need) ?? null,
  };
}

export const getWalkController = memoizePerServices(createWalkController);

export function useWalkController(): WalkController {
  return getWalkController(useServices());
}

/** Loads the history, and continues a walk that was in progress when the app was killed. */
export async function loadWalks(services: Services): Promise<void> {
  await getHistoryStore(services).getState().load();
  await getWalkController(services).restore();
}
