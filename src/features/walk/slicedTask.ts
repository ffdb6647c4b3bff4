import type { Clock } from '../../platform';

// Less than one frame, so that gestures and location updates are handled between slices.
const SLICE_DURATION_MS = 12;

/** A long computation that yields wherever it may be suspended. */
export type Task<Result> = Generator<void, Result, void>;

/** Runs `task` without blocking the JavaScript thread. Rejects when `signal` aborts. */
export async function runInSlices<Result>(
  clock: Clock,
  task: Task<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStartMs = clock.now();
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) {
      return step.value;
    }
    if (clock.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => clock.setTimeout(resolve, 0));
      sliceStartMs = clock.now();
    }
  }
  throw new Error('signal aborted before task completed');
}
