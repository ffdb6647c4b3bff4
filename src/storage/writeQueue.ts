import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform';

/** A null `text` removes the key. */
interface PendingWrite {
  text: string | null;
}

/**
 * Applies writes to `storage` one at a time, in order. A write stays pending, and readable,
 * until it succeeds or a later write to its key replaces it.
 */
export function createWriteQueue(storage: KeyValueStorage) {
  const pendingWrites = new Map<string, PendingWrite>();
  const failedKeys = new Set<string>();
  const status = createStore(() => ({ hasFailedWrites: false }));
  let lastAttempt: Promise<unknown> = Promise.resolve();

  async function applyWrite(key: string): Promise<boolean> {
    const write = pendingWrites.get(key);
    if (!write) {
      return true;
    }
    try {
      await (write.text === null
        ? storage.removeItem(key)
        : storage.setItem(key, write.text));
      if (pendingWrites.get(key) === write) {
        pendingWrites.delete(key);
      }
      failedKeys.delete(key);
    } catch {
      failedKeys.add(key);
    }
    status.setState({ hasFailedWrites: failedKeys.size > 0 });
    return !failedKeys.has(key);
  }

  function enqueueAttempt(key: string): Promise<boolean> {
    const attempt = lastAttempt.then(() => applyWrite(key));
    lastAttempt = attempt;
    return attempt;
  }

  return {
    status,

    writeText(key: string, text: string | null): Promise<boolean> {
      pendingWrites.set(key, { text });
      return enqueueAttempt(key);
    },

    async readText(key: string): Promise<string | null> {
      const write = pendingWrites.get(key);
      return write ? write.text : storage.getItem(key);
    },

    /** Includes the keys of pending writes, and so also keys whose removal is pending. */
    async listKeys(): Promise<string[]> {
      const pendingKeys = [...pendingWrites.keys()];
      return [...new Set([...pendingKeys, ...(await storage.getAllKeys())])];
    },

    async retryFailedWrites(): Promise<void> {
      await Promise.all([...failedKeys].map(enqueueAttempt));
    },
  };
}
