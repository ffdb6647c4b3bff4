import type { Clock, Unsubscribe } from '../../../src/platform';

/** A clock that moves only when told to. */
export interface FakeClock extends Clock {
  /** Moves time forward, running each due timer at its own time and settling promises after each. */
  advance(durationMs: number): Promise<void>;
  /** Sets the time without running timers, which keep their remaining delays. */
  setTime(timeMs: number): void;
}

interface Timer {
  dueAtMs: number;
  intervalMs: number | null;
  callback: () => void;
}

export const DEFAULT_START_TIME_MS = Date.UTC(2026, 6, 15, 13);

// Deep enough for the promise chains of a storage write, and independent of Jest's timer mode.
const MICROTASK_FLUSH_COUNT = 50;

async function flushMicrotasks(): Promise<void> {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index++) {
    await Promise.resolve();
  }
}

export function createFakeClock(
  startTimeMs = DEFAULT_START_TIME_MS,
): FakeClock {
  const timers = new Set<Timer>();
  let nowMs = startTimeMs;

  function addTimer(
    callback: () => void,
    delayMs: number,
    intervalMs: number | null,
  ): Unsubscribe {
    const timer = {
      dueAtMs: nowMs + Math.max(delayMs, 0),
      intervalMs,
      callback,
    };
    timers.add(timer);
    return () => {
      timers.delete(timer);
    };
  }

  function findDueTimer(endMs: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueAtMs <= endMs)
      .sort((a, b) => a.dueAtMs - b.dueAtMs)[0];
  }

  return {
    now: () => nowMs,
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) =>
      addTimer(callback, intervalMs, Math.max(intervalMs, 1)),
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      await flushMicrotasks();
      for (
        let timer = findDueTimer(endMs);
        timer;
        timer = findDueTimer(endMs)
      ) {
        nowMs = Math.max(nowMs, timer.dueAtMs);
        if (timer.intervalMs === null) {
          timers.delete(timer);
        } else {
          timer.dueAtMs += timer.intervalMs;
        }
        timer.callback();
        await flushMicrotasks();
      }
      nowMs = Math.max(nowMs, endMs);
    },
    setTime(timeMs) {
      timers.forEach(timer => {
        timer.dueAtMs += timeMs - nowMs;
      });
      nowMs = timeMs;
    },
  };
}
