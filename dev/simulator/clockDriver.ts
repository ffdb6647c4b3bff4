import type { FakeClock } from '../fakes/platform';
import type { Simulator } from './simulator';

const FRAME_INTERVAL_MS = 50;
// Between slices the browser runs, so rendering, storage and requests keep up with simulated time.
const SLICE_MS = 5000;

/** Advances `clock` with real time, multiplied by the simulator's `timeScale`. */
export function startClockDriver(
  clock: FakeClock,
  settings: Simulator['settings'],
) {
  let queue = Promise.resolve();

  function enqueue(task: () => Promise<void> | void): Promise<void> {
    const result = queue.then(task);
    queue = result.catch(reportError);
    return result;
  }

  async function advanceInSlices(durationMs: number) {
    for (
      let remainingMs = durationMs;
      remainingMs > 0;
      remainingMs -= SLICE_MS
    ) {
      await clock.advance(Math.min(remainingMs, SLICE_MS));
      await new Promise(resolve => setTimeout(resolve));
    }
  }

  function scheduleFrame(previousRealTimeMs: number) {
    setTimeout(() => {
      const realTimeMs = Date.now();
      const durationMs =
        (realTimeMs - previousRealTimeMs) * settings.getState().timeScale;
      enqueue(() => advanceInSlices(durationMs)).finally(() =>
        scheduleFrame(realTimeMs),
      );
    }, FRAME_INTERVAL_MS);
  }

  clock.setTime(Date.now() + settings.getState().timeOffsetMs);
  scheduleFrame(Date.now());
  window.addEventListener('pagehide', () =>
    settings.setState({ timeOffsetMs: clock.now() - Date.now() }),
  );

  return {
    advance: (durationMs: number) => enqueue(() => advanceInSlices(durationMs)),
    setTime: (timeMs: number) => enqueue(() => clock.setTime(timeMs)),
  };
}
