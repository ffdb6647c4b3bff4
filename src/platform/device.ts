import type { Unsubscribe } from './common';

/** `turn` and `alert` are strong enough to feel in a pocket and work with the screen locked. */
export type HapticPattern = 'selection' | 'success' | 'turn' | 'alert';

export interface Haptics {
  play(pattern: HapticPattern): void;
}

export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppVisibility {
  /** False while the app is in the background or the screen is locked. */
  isVisible(): boolean;
  /** Calls `listener` on each change. */
  subscribe(listener: (isVisible: boolean) => void): Unsubscribe;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface BackgroundRefresh {
  /** Runs `task` when the system allows, at most hourly. A later call replaces the task. */
  register(task: () => Promise<void>): Promise<void>;
}
