import { expect, type Page } from '@playwright/test';
import type { DeviceOutput } from '../../dev/simulator/handle';
import {
  SETTINGS_STORAGE_KEY,
  type SimulatorSettings,
} from '../../dev/simulator/settings';
import {
  DEFAULT_PROFILE_SETTINGS,
  PROFILE_FORMAT,
  PROFILE_KEY,
  type ProfileChanges,
} from '../../src/features/profile/profile';
import type { TabName } from '../../src/navigation/types';
import { encodeRecord } from '../../src/storage/recordFormat';

/** A named forecast of the dev server, or one temperature in °C for every hour. */
export type Weather = 'hot' | 'mild' | 'cold' | 'failing' | 'stale' | number;

export interface LaunchOptions {
  /** Changes to the profile of a user who has completed onboarding. Null is a fresh install. */
  profile?: ProfileChanges | null;
  weather?: Weather;
  startTimeMs?: number;
  simulator?: Partial<SimulatorSettings>;
  /** The initial contents of the device's key-value storage. */
  storageItems?: Record<string, string>;
}

/** A summer afternoon in the sample town, so that no test depends on when it runs. */
export const DEFAULT_START_TIME_MS = Date.parse('2027-07-15T14:00:00+01:00');

function encodeProfile(changes: ProfileChanges): string {
  const profile = {
    id: 'e2e-profile',
    ...DEFAULT_PROFILE_SETTINGS,
    hasCompletedOnboarding: true,
    ...changes,
  };
  return encodeRecord(PROFILE_FORMAT, profile);
}

/** Drives the preview's phone page and the simulated world around it. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Installs and opens the app. `page.reload()` then stands for killing and reopening it. */
  async launch({
    profile = {},
    weather = 'hot',
    startTimeMs = DEFAULT_START_TIME_MS,
    simulator,
    storageItems,
  }: LaunchOptions = {}) {
    const items = {
      ...(profile && { [PROFILE_KEY]: encodeProfile(profile) }),
      ...storageItems,
    };
    const entries = [
      [
        SETTINGS_STORAGE_KEY,
        JSON.stringify({
          timeOffsetMs: startTimeMs - Date.now(),
          ...simulator,
        }),
      ],
      ...Object.entries(items).map(([key, text]) => [`storage:${key}`, text]),
    ];
    await this.page.addInitScript(initialEntries => {
      if (localStorage.length === 0) {
        initialEntries.forEach(([key, text]) =>
          localStorage.setItem(key, text),
        );
      }
    }, entries);
    await this.setWeather(weather);
    await this.page.goto('/phone.html');
  }

  /** Sets the forecast for this test's later requests only. */
  async setWeather(weather: Weather) {
    await this.page
      .context()
      .setExtraHTTPHeaders({ 'X-Dev-Weather': String(weather) });
  }

  async openTab(name: TabName) {
    await this.page.getByRole('tab', { name }).click();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async configureSimulator(changes: Partial<SimulatorSettings>) {
    await this.page.evaluate(
      settings => window.simulator.configure(settings),
      changes,
    );
  }

  /** Runs `durationS` of simulated time as fast as possible. */
  async advanceTime(durationS: number) {
    await this.page.evaluate(
      seconds => window.simulator.advance(seconds),
      durationS,
    );
  }

  getDeviceOutput(): Promise<DeviceOutput> {
    return this.page.evaluate(() => window.simulator.getOutput());
  }

  /** Waits until the app has said something that matches `pattern`. */
  async expectSpoken(pattern: RegExp) {
    await expect
      .poll(async () => (await this.getDeviceOutput()).spokenTexts)
      .toContainEqual(expect.stringMatching(pattern));
  }
}
