import { memoizePerServices } from './memoizePerServices';
import type { Services } from './services';

type BackgroundTask = () => Promise<void>;

const getBackgroundTasks = memoizePerServices(() => new Set<BackgroundTask>());

export function subscribeToBackgroundRefresh(
  services: Services,
  task: BackgroundTask,
): void {
  getBackgroundTasks(services).add(task);
}

/** Run it after every subscription: when the system launched the app for a refresh, the tasks run at once. */
export function startBackgroundRefresh(services: Services): void {
  async function runTasks() {
    await Promise.allSettled(
      [...getBackgroundTasks(services)].map(task => task()),
    );
  }
  // The user can turn background refresh off; the tasks then run only while the app is open.
  services.backgroundRefresh.register(runTasks).catch(() => {});
}
