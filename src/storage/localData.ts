import { getQueryClient, memoizePerServices, type Services } from '../services';
import { getRecordStorage } from './recordStorage';

type DeletionListener = () => void | Promise<void>;

const getDeletionListeners = memoizePerServices(
  () => new Set<DeletionListener>(),
);

/** Calls `listener` after the stored data is deleted. A store uses it to reset its state in memory. */
export function subscribeToLocalDataDeletion(
  services: Services,
  listener: DeletionListener,
): void {
  getDeletionListeners(services).add(listener);
}

/** Deletes every record, file, export and cached tile. Resolves to false when something could not be deleted. */
export async function deleteLocalData(services: Services): Promise<boolean> {
  const { files, shareSheet, tileCache } = services;
  const records = getRecordStorage(services);
  try {
    const fileNames = await files.listNames('');
    await Promise.all([
      tileCache.clear(),
      shareSheet.removeSharedFiles(),
      ...fileNames.map(name => files.remove(name)),
    ]);
    const keys = await records.listKeys('');
    const results = await Promise.all(keys.map(records.removeRecord));
    getQueryClient(services).clear();
    await Promise.all(
      [...getDeletionListeners(services)].map(listener => listener()),
    );
    return results.every(Boolean);
  } catch {
    return false;
  }
}
