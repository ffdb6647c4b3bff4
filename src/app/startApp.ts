import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { startAchievements } from '../features/achievements';
import { loadSession } from '../features/auth';
import { startGuardian, startPromptActions } from '../features/guardian';
import { startPetAdvisories } from '../features/pets';
import { startDailyNotice } from '../features/planner';
import { loadProfile } from '../features/profile';
import { loadSavedRoutes } from '../features/routes';
import { endOrphanedShare, startSharing } from '../features/sharing';
import { loadWalks } from '../features/walk';
import { startWearableSync } from '../features/wearable';
import { startDeepLinks } from '../navigation/deepLinks';
import { startNoticeNavigation } from '../navigation/noticeNavigation';
import { startWalkNavigation } from '../navigation/walkNavigation';
import {
  memoizePerServices,
  startBackgroundRefresh,
  type Services,
} from '../services';
import { startFailedWriteAlerts } from './failedWriteAlerts';

type StartupStep = (services: Services) => void | Promise<void>;

function startQueryRefetching({ appVisibility, connectivity }: Services): void {
  appVisibility.subscribe(isVisible => focusManager.setFocused(isVisible));
  onlineManager.setOnline(connectivity.isOnline());
  connectivity.subscribe(isOnline => onlineManager.setOnline(isOnline));
}

/** Run in order before the first screen. A step may wait for the device's storage, never for the network. */
const STARTUP_STEPS: StartupStep[] = [
  startFailedWriteAlerts,
  startQueryRefetching,
  loadProfile,
  loadSavedRoutes,
  startWalkNavigation,
  startGuardian,
  loadSession,
  startSharing,
  loadWalks,
  endOrphanedShare,
  startAchievements,
  startPetAdvisories,
  startPromptActions,
  startWearableSync,
  startDailyNotice,
  startNoticeNavigation,
  startDeepLinks,
  startBackgroundRefresh,
];

export type StartupStatus = 'idle' | 'starting' | 'ready' | 'failed';

export const getStartupStore = memoizePerServices(() =>
  createStore(() => ({
    status: 'idle' as StartupStatus,
    completedStepCount: 0,
  })),
);

/**
 * Loads the stored data and starts the background work, with or without a mounted screen.
 * After a failure, a further call resumes at the step that failed.
 */
export async function startApp(services: Services): Promise<void> {
  const store = getStartupStore(services);
  if (['starting', 'ready'].includes(store.getState().status)) {
    return;
  }
  store.setState({ status: 'starting' });
  try {
    for (const runStep of STARTUP_STEPS.slice(
      store.getState().completedStepCount,
    )) {
      await runStep(services);
      store.setState(state => ({
        completedStepCount: state.completedStepCount + 1,
      }));
    }
    store.setState({ status: 'ready' });
  } catch (error) {
    console.error('A start-up step failed', error);
    store.setState({ status: 'failed' });
    // A background launch can fail while the device is locked, which the user need not see.
    const unsubscribe = services.appVisibility.subscribe(isVisible => {
      if (isVisible) {
        unsubscribe();
        startApp(services);
      }
    });
  }
}
