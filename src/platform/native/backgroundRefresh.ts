import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from '../device';

const MINIMUM_INTERVAL_MINUTES = 60;

export function createBackgroundRefresh(): BackgroundRefresh {
  let task: () => Promise<void>;
  let markRegistered = () => {};
  // Android can start the app just for a refresh, and delivers it before `register` has run.
  const registration = new Promise<void>(resolve => {
    markRegistered = resolve;
  });

  // The system throttles an app that does not finish each event.
  async function runTask(taskId: string) {
    try {
      await registration;
      await task();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  return {
    async register(newTask) {
      task = newTask;
      markRegistered();
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        runTask,
        taskId => BackgroundFetch.finish(taskId),
      );
    },
  };
}
