import { t } from '../../../i18n';
import { describeManeuver } from '../../../lib/guide';
import type { LocationErrorCode } from '../../../platform';
import type { Services } from '../../../services';
import { getRecordStorage } from '../../../storage';
import { getProfile } from '../../profile';
import { getGoal } from '../core/legs';
import { reduceNavigation } from '../core/navigation';
import { getUpcomingManeuver } from '../core/progress';
import type {
  Cue,
  Ending,
  NavigationEffect,
  NavigationInput,
} from '../core/types';
import { buildActiveWalk, getConditions, type ActiveWalk } from './activeWalk';
import { formatCue } from './cueText';
import type { SpeechQueue } from './speechQueue';
import type { WalkData } from './walkData';
import { createWalkWriter } from './walkStorage';

// Without fixes, this keeps the clock, the GPS status and the abandonment check going.
const TICK_INTERVAL_MS = 5_000;
// These announce a change of state, so a later turn does not make them outdated.
const STATUS_CUE_TYPES: Cue['type'][] = [
  'arrived',
  'stopReached',
  'earlyReturn',
];

export interface SessionListener {
  onUpdate(walk: ActiveWalk): void;
  onRerouteNeeded(): void;
  onEnd(data: WalkData, ending: Ending): void;
}

/** One running walk: it feeds the navigation core and performs its effects. */
export interface WalkSession {
  getData(): WalkData;
  isRunning(): boolean;
  start(): void;
  /** Stops tracking without ending the walk. */
  stop(): void;
  dispatch(input: NavigationInput): void;
  update(changes: Partial<Pick<WalkData, 'planned' | 'details'>>): void;
  speakCue(cue: Cue): void;
}

/** A warning has no topic, so that one hazard never replaces another in the speech queue. */
function getTopic(cue: Cue): string | undefined {
  if (cue.type === 'maneuver') {
    return cue.maneuver.type === 'depart' ? 'depart' : 'turn';
  }
  return cue.type === 'hazard' ? undefined : cue.type;
}

function getNoticeBody({ state, isOffRoute, navigation }: ActiveWalk): string {
  if (state === 'paused' || isOffRoute) {
    return t(
      state === 'paused'
        ? 'walk:status.paused.title'
        : 'walk:status.offRoute.title',
    );
  }
  const { maneuver } = getUpcomingManeuver(navigation);
  return t('walk:notice.next', {
    instruction: describeManeuver(maneuver, getGoal(navigation)),
  });
}

export function createWalkSession(
  services: Services,
  speechQueue: SpeechQueue,
  initialData: WalkData,
  listener: SessionListener,
): WalkSession {
  const { clock, location, haptics, backgroundTracking } = services;
  const writeWalk = createWalkWriter(getRecordStorage(services));
  let data = initialData;
  let locationError: LocationErrorCode | null = null;
  let subscriptions: (() => void)[] = [];
  let noticeBody: string | null = null;

  const isRunning = () => subscriptions.length > 0;
  const getWalk = () => buildActiveWalk(data, clock.now(), locationError);

  function speakCue(cue: Cue): void {
    speechQueue.enqueue({
      text: formatCue(
        cue,
        getConditions(getWalk(), getProfile(services).units),
      ),
      priority: STATUS_CUE_TYPES.includes(cue.type) ? 'normal' : 'guidance',
      topic: getTopic(cue),
    });
  }

  function performEffect(effect: NavigationEffect): void {
    switch (effect.type) {
      case 'speak':
        return getProfile(services).voiceOn ? speakCue(effect.cue) : undefined;
      case 'dropCues':
        return speechQueue.dropGuidance();
      case 'vibrate':
        return haptics.play(effect.pattern);
      case 'reroute':
        return listener.onRerouteNeeded();
      case 'appendTrack':
        data.track.push(effect.point);
    }
  }

  function updateNotice(walk: ActiveWalk): void {
    const body = getNoticeBody(walk);
    if (body !== noticeBody) {
      noticeBody = body;
      // Android refuses to start the service while the app is hidden, so the next update tries again.
      backgroundTracking.start({ title: data.planned.name, body }).catch(() => {
        noticeBody = null;
      });
    }
  }

  function stop(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
    backgroundTracking.stop().catch(() => {});
  }

  function publish(): void {
    writeWalk(data, clock.now());
    const { ending } = data.navigation;
    if (ending) {
      stop();
      listener.onEnd(data, ending);
    } else {
      const walk = getWalk();
      updateNotice(walk);
      listener.onUpdate(walk);
    }
  }

  function dispatch(input: NavigationInput): void {
    if (isRunning()) {
      const { state, effects } = reduceNavigation(data.navigation, {
        ...input,
        nowMs: clock.now(),
      });
      data = { ...data, navigation: state };
      effects.forEach(performEffect);
      publish();
    }
  }

  function watchLocation() {
    return location.watchFixes(
      fix => {
        locationError = null;
        dispatch({ type: 'fix', fix });
      },
      error => {
        locationError = error.code;
        dispatch({ type: 'tick' });
      },
    );
  }

  return {
    getData: () => data,
    isRunning,
    stop,
    dispatch,
    speakCue,
    start() {
      let stopWatching = watchLocation();
      subscriptions = [
        () => stopWatching(),
        clock.setInterval(() => dispatch({ type: 'tick' }), TICK_INTERVAL_MS),
        // A watch that failed stays dead, and the user may be back from granting the permission.
        services.appVisibility.subscribe(isVisible => {
          if (isVisible && locationError !== null) {
            stopWatching();
            stopWatching = watchLocation();
          }
        }),
      ];
      dispatch({ type: 'tick' });
    },
    update(changes) {
      if (isRunning()) {
        data = { ...data, ...changes };
        publish();
      }
    },
  };
}
