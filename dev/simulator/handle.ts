import type { LocalNotification } from '../../src/platform';
import type { SimulatorSettings } from './settings';

/** A feels-like temperature in °C for every hour, the dev server's usual forecast, or an outage. */
export type SimulatedForecast = number | 'default' | 'failing';

/** What the app sent to the device. */
export interface DeviceOutput {
  nowMs: number;
  spokenTexts: string[];
  hapticPatterns: string[];
  notifications: LocalNotification[];
  scheduledNotifications: {
    notification: LocalNotification;
    fireAtMs: number;
  }[];
  trackingNotice: { title: string; body: string } | null;
  isListening: boolean;
  sharedTexts: string[];
  sharedFiles: { fileName: string; text: string }[];
  calledNumbers: string[];
}

/** The preview's `window.simulator`. Arguments and results are plain JSON, so Playwright can pass them. */
export interface SimulatorHandle {
  getSettings(): SimulatorSettings;
  configure(changes: Partial<SimulatorSettings>): void;
  /** Runs `durationS` of simulated time as fast as possible. */
  advance(durationS: number): Promise<void>;
  setTime(timeMs: number): Promise<void>;
  /** Walks away from the active route, and resolves when standing `offsetM` from it. */
  leaveRoute(offsetM: number): Promise<void>;
  /** Sets the dev server's forecast, which every client of that server shares. */
  setForecast(forecast: SimulatedForecast): Promise<void>;
  /** Speaks into the microphone. Throws unless the app is listening. */
  sayPhrase(phrase: string): void;
  pressNotification(notificationId: string, actionId?: string): void;
  /** Signs the app in through the dev server's test login, without a mail. */
  signIn(email: string): Promise<void>;
  openLink(url: string): void;
  runBackgroundRefresh(): Promise<void>;
  getOutput(): DeviceOutput;
}

declare global {
  interface Window {
    simulator: SimulatorHandle;
  }
}
