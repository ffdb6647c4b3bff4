import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform';
import { memoizePerServices } from '../services';
import { decodeRecord, encodeRecord, type RecordFormat } from './recordFormat';
import { createWriteQueue } from './writeQueue';

/** An invalid record is copied under this prefix, so that a later write to its key cannot destroy it. */
const QUARANTINE_PREFIX = 'quarantine/';

/** Versioned, validated records on the device. Writes never reject: they resolve to false and stay pending. */
export interface RecordStorage {
  /** Returns null when the record is missing or invalid. Rejects when the device cannot be read. */
  readRecord<Value>(
    key: string,
    format: RecordFormat<Value>,
  ): Promise<Value | null>;
  /** Returns every valid record whose key starts with `prefix`. An unreadable record hides no other. */
  readRecords<Value>(
    prefix: string,
    format: RecordFormat<Value>,
  ): Promise<Value[]>;
  listKeys(prefix: string): Promise<string[]>;
  writeRecord<Value>(
    key: string,
    format: RecordFormat<Value>,
    value: Value,
  ): Promise<boolean>;
  removeRecord(key: string): Promise<boolean>;
  retryFailedWrites(): Promise<void>;
  status: StoreApi<{ hasFailedWrites: boolean }>;
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const queue = createWriteQueue(storage);

  async function readRecord<Value>(
    key: string,
    format: RecordFormat<Value>,
  ): Promise<Value | null> {
    const text = await queue.readText(key);
    if (text === null) {
      return null;
    }
    const value = decodeRecord(format, text);
    if (value === null) {
      await queue.writeText(QUARANTINE_PREFIX + key, text);
    }
    return value;
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await queue.listKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  return {
    readRecord,
    listKeys,
    async readRecords(prefix, format) {
      const keys = await listKeys(prefix);
      const results = await Promise.allSettled(
        keys.map(key => readRecord(key, format)),
      );
      return results.flatMap(result =>
        result.status === 'fulfilled' && result.value !== null
          ? [result.value]
          : [],
      );
    },
    writeRecord: (key, format, value) =>
      queue.writeText(key, encodeRecord(format, value)),
    removeRecord: key => queue.writeText(key, null),
    retryFailedWrites: queue.retryFailedWrites,
    status: queue.status,
  };
}

export const getRecordStorage = memoizePerServices(services =>
  createRecordStorage(services.storage),
);
