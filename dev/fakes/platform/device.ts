import { createObservableFlag } from '../../../src/lib/observableFlag';
import type {
  AppVisibility,
  BackgroundRefresh,
  Connectivity,
  HapticPattern,
  Haptics,
  KeepAwake,
} from '../../../src/platform';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const { subscribe, getValue, setValue } = createObservableFlag(true);
  return { subscribe, isOnline: getValue, setOnline: setValue };
}

export interface FakeAppVisibility extends AppVisibility {
  setVisible(isVisible: boolean): void;
}

export function createFakeAppVisibility(): FakeAppVisibility {
  const { subscribe, getValue, setValue } = createObservableFlag(true);
  return { subscribe, isVisible: getValue, setVisible: setValue };
}

export interface FakeHaptics extends Haptics {
  playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return {
    playedPatterns,
    play(pattern) {
      playedPatterns.push(pattern);
    },
  };
}

export interface FakeKeepAwake extends KeepAwake {
  isActive(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const holders = new Set<symbol>();
  return {
    isActive: () => holders.size > 0,
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      return () => {
        holders.delete(holder);
      };
    },
  };
}

export interface FakeBackgroundRefresh extends BackgroundRefresh {
  /** Runs the registered task, as the system would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundRefresh(): FakeBackgroundRefresh {
  let registeredTask: (() => Promise<void>) | null = null;
  return {
    async register(task) {
      registeredTask = task;
    },
    runTask: async () => registeredTask?.(),
  };
}
