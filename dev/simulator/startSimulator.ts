import { startClockDriver } from './clockDriver';
import type { SimulatedForecast, SimulatorHandle } from './handle';
import { SETTINGS_STORAGE_KEY } from './settings';
import {
  createSimulator,
  type SimulatedPlatform,
  type Simulator,
} from './simulator';
import type { ActiveRoute } from './walker';

export interface SimulatorHost {
  getActiveRoute(): ActiveRoute | null;
  setForecast(forecast: SimulatedForecast): Promise<void>;
  signIn(email: string): Promise<void>;
}

/** Runs the simulator in the browser and publishes `window.simulator`. Call it before starting the app. */
export function startSimulator(
  platform: SimulatedPlatform,
  host: SimulatorHost,
): Simulator {
  const storedSettings = JSON.parse(
    localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}',
  );
  const simulator = createSimulator(
    platform,
    host.getActiveRoute,
    storedSettings,
  );
  const { settings, configure } = simulator;
  settings.subscribe(state =>
    localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(state)),
  );
  const clockDriver = startClockDriver(platform.clock, settings);

  // Cutting the browser's network, in DevTools or Playwright, is airplane mode too.
  window.addEventListener('online', () => configure({ isOnline: true }));
  window.addEventListener('offline', () => configure({ isOnline: false }));

  const handle: SimulatorHandle = {
    configure,
    getSettings: settings.getState,
    advance: durationS => clockDriver.advance(durationS * 1000),
    setTime: clockDriver.setTime,
    leaveRoute: offsetM => handle.advance(simulator.leaveRoute(offsetM)),
    setForecast: host.setForecast,
    sayPhrase(phrase) {
      if (!platform.speechRecognizer.isListening()) {
        throw new Error('sayPhrase requires the app to be listening');
      }
      platform.speechRecognizer.emitPartial(phrase);
      platform.speechRecognizer.emitResult(phrase);
    },
    pressNotification(notificationId, actionId) {
      if (actionId === undefined) {
        configure({ isScreenLocked: false });
      }
      platform.notifications.press(notificationId, actionId);
    },
    signIn: host.signIn,
    openLink: platform.links.emitUrl,
    runBackgroundRefresh: platform.backgroundRefresh.runTask,
    getOutput: () => ({
      nowMs: platform.clock.now(),
      spokenTexts: platform.speech.spokenTexts,
      hapticPatterns: platform.haptics.playedPatterns,
      notifications: [...platform.notifications.displayed.values()],
      scheduledNotifications: [...platform.notifications.scheduled.values()],
      trackingNotice: platform.backgroundTracking.notice,
      isListening: platform.speechRecognizer.isListening(),
      sharedTexts: platform.shareSheet.sharedTexts,
      sharedFiles: platform.shareSheet.sharedFiles,
      calledNumbers: platform.links.calledNumbers,
    }),
  };
  window.simulator = handle;
  return simulator;
}
