import type { Unsubscribe } from './common';

/**
 * The app's only source of time. Timers can fire late while the screen is locked,
 * so compute durations from `now()` and never by counting ticks.
 */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
