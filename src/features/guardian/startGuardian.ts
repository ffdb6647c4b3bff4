import type { Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import { getProfile } from '../profile';
import { getWalkController, getWalkStore, type ActiveWalk } from '../walk';
import {
  clearSession,
  getGuardianStore,
  loadSession,
  saveSession,
} from './guardianStore';
import {
  acquireHeartRateSensor,
  getHeartRateStore,
  loadPairedSensor,
} from './heartRate/heartRateStore';
import { announceReturnPrompt, cancelPromptNotification } from './returnPrompt';
import { getMaxHeartRateBpm } from './strain/effortStrain';
import {
  advanceGuardianSession,
  createGuardianSession,
  getAverageBpm,
} from './strain/guardianSession';

function updateGuardian(services: Services, walk: ActiveWalk): void {
  const store = getGuardianStore(services);
  const stored = store.getState().session;
  const previous =
    stored?.walkId === walk.id
      ? stored
      : createGuardianSession(walk.id, walk.startedAtMs);
  const { session, strain, shouldAnnouncePrompt } = advanceGuardianSession(
    previous,
    {
      nowMs: walk.updatedAtMs,
      persona: walk.persona,
      hours: walk.forecastHours,
      exposure: walk.segment?.exposure ?? null,
      isReturning: walk.returnTarget !== null,
      heartRateSamples: getHeartRateStore(services).getState().samples,
      maxHeartRateBpm: getMaxHeartRateBpm(
        getProfile(services),
        walk.updatedAtMs,
      ),
    },
  );
  store.setState({ session, strain });

  if (shouldAnnouncePrompt) announceReturnPrompt(services, strain);
  if (previous.isPromptOpen && !session.isPromptOpen)
    cancelPromptNotification(services);

  // Time since the last save is integrated again after a restart, so a save on each of these changes is enough.
  const hasNewFigures =
    session.series !== previous.series ||
    session.maxStrain !== previous.maxStrain ||
    getAverageBpm(session) !== getAverageBpm(previous);
  if (hasNewFigures || shouldAnnouncePrompt) saveSession(services, session);
  if (hasNewFigures) {
    const vitals = {
      avgHr: getAverageBpm(session),
      maxStrain: session.maxStrain,
      strainSeries: session.series,
    };
    // This publishes the walk again at the same time, which changes no figure.
    getWalkController(services).setDetails({ vitals });
  }
}

/** Tracks strain during every walk, with or without a mounted screen. Must resolve before a walk is restored. */
export async function startGuardian(services: Services): Promise<void> {
  await Promise.all([loadSession(services), loadPairedSensor(services)]);
  let releaseSensor: Unsubscribe | undefined;

  getWalkStore(services).subscribe(({ walk }) => {
    if (walk) {
      releaseSensor ??= acquireHeartRateSensor(services);
      updateGuardian(services, walk);
    } else {
      releaseSensor?.();
      releaseSensor = undefined;
      clearSession(services);
      cancelPromptNotification(services);
    }
  });
}
