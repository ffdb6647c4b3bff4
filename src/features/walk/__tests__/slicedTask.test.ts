import { createFakeClock } from '../../../../dev/fakes/platform/clock';
import { runInSlices, type Task } from '../slicedTask';

/** Starts a task of ten steps that take 5 ms each. */
function startTask(signal?: AbortSignal) {
  const clock = createFakeClock();
  const onStep = jest.fn(() => clock.setTime(clock.now() + 5));
  function* runSteps(): Task<string> {
    for (let index = 0; index < 10; index++) {
      onStep();
      yield;
    }
    return 'result';
  }
  return { clock, onStep, result: runInSlices(clock, runSteps(), signal) };
}

describe('runInSlices', () => {
  it('suspends the task once a slice is used up', () => {
    expect(startTask().onStep).toHaveBeenCalledTimes(3);
  });

  it('resolves to the result of the task', async () => {
    const { clock, result } = startTask();
    await clock.advance(100);
    expect(await result).toBe('result');
  });

  it('rejects when the signal aborts', async () => {
    const controller = new AbortController();
    const { clock, result } = startTask(controller.signal);
    controller.abort();
    await expect(Promise.all([result, clock.advance(100)])).rejects.toThrow(
      'signal aborted',
    );
  });
});
