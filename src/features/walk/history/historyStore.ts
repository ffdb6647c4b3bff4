import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import {
  memoizePerServices,
  useServices,
  type Services,
} from '../../../services';
import {
  getRecordStorage,
  subscribeToLocalDataDeletion,
  type RecordFormat,
} from '../../../storage';
import {
  WALK_RECORD_FORMAT,
  walkEntrySchema,
  type WalkEntry,
  type WalkRecord,
} from './walkRecord';

const WALK_PREFIX = 'walk/';
const INDEX_PREFIX = 'walkIndex/';

// An invalid entry is read again from its walk, so it does not invalidate the others.
const INDEX_FORMAT: RecordFormat<(WalkEntry | null)[]> = {
  version: 1,
  schema: z.array(walkEntrySchema.nullable().catch(null)),
};

export interface WalkHistory {
  /** Newest first. */
  entries: WalkEntry[];
  isLoaded: boolean;
  load(): Promise<void>;
  /** Resolves to null when the walk is missing or its record is corrupt. */
  readWalk(id: string): Promise<WalkRecord | null>;
  /** Adds or replaces a walk, which also undoes `removeWalk`. Resolves to whether it was written. */
  saveWalk(record: WalkRecord): Promise<boolean>;
  renameWalk(id: string, name: string): Promise<void>;
  /** Resolves to the removed record, or null when it was unreadable. */
  removeWalk(id: string): Promise<WalkRecord | null>;
}

/** The index is split by the first character of the id, which keeps each part far below the row limit. */
function getIndexKey(walkId: string): string {
  return INDEX_PREFIX + walkId[0];
}

function sortEntries(entries: WalkEntry[]): WalkEntry[] {
  return entries.sort(
    (first, second) => second.startedAtMs - first.startedAtMs,
  );
}

function createHistoryStore(services: Services) {
  const records = getRecordStorage(services);
  const readWalk = (id: string) =>
    records.readRecord(WALK_PREFIX + id, WALK_RECORD_FORMAT);

  return createStore<WalkHistory>((set, get) => {
    function writeIndex(key: string): Promise<boolean> {
      const entries = get().entries.filter(
        entry => getIndexKey(entry.id) === key,
      );
      return records.writeRecord(key, INDEX_FORMAT, entries);
    }

    function listEntriesExcept(id: string): WalkEntry[] {
      return get().entries.filter(entry => entry.id !== id);
    }

    return {
      entries: [],
      isLoaded: false,
      readWalk,

      // The walk records are the truth. The index spares reading them, and is repaired from them.
      async load() {
        const [indexParts, walkKeys] = await Promise.all([
          records.readRecords(INDEX_PREFIX, INDEX_FORMAT),
          records.listKeys(WALK_PREFIX),
        ]);
        const indexed = new Map(
          indexParts.flat().map(entry => [entry?.id, entry]),
        );
        const entries: WalkEntry[] = [];
        const repairedKeys = new Set<string>();
        for (const id of walkKeys.map(key => key.slice(WALK_PREFIX.length))) {
          const entry = indexed.get(id);
          const record = entry ? null : await readWalk(id).catch(() => null);
          if (entry) {
            entries.push(entry);
          } else if (record) {
            entries.push(walkEntrySchema.parse(record));
            repairedKeys.add(getIndexKey(id));
          }
        }
        set({ entries: sortEntries(entries), isLoaded: true });
        await Promise.all([...repairedKeys].map(writeIndex));
      },

      async saveWalk(record) {
        const written = records.writeRecord(
          WALK_PREFIX + record.id,
          WALK_RECORD_FORMAT,
          record,
        );
        set({
          entries: sortEntries([
            walkEntrySchema.parse(record),
            ...listEntriesExcept(record.id),
          ]),
        });
        await writeIndex(getIndexKey(record.id));
        return written;
      },

      async renameWalk(id, name) {
        const record = await readWalk(id);
        if (record) {
          await get().saveWalk({ ...record, name });
        }
      },

      async removeWalk(id) {
        const record = await readWalk(id).catch(() => null);
        set({ entries: listEntriesExcept(id) });
        await Promise.all([
          records.removeRecord(WALK_PREFIX + id),
          writeIndex(getIndexKey(id)),
        ]);
        return record;
      },
    };
  });
}

export const getHistoryStore = memoizePerServices(services => {
  const store = createHistoryStore(services);
  subscribeToLocalDataDeletion(services, () => store.setState({ entries: [] }));
  return store;
});

/** Every finished walk, newest first. */
export function useWalkEntries(): WalkEntry[] {
  return useStore(getHistoryStore(useServices()), history => history.entries);
}
