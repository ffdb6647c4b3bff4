import type {
  FileStore,
  KeyValueStorage,
  SecureStorage,
} from '../../../src/platform';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Keys passed to `getItem`, in order. */
  readKeys: string[];
  /** While set, writes reject with this error. */
  writeError: Error | null;
}

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    items: new Map(),
    readKeys: [],
    writeError: null,
    async getItem(key) {
      storage.readKeys.push(key);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.writeError) {
        throw storage.writeError;
      }
      storage.items.set(key, value);
    },
    async removeItem(key) {
      storage.items.delete(key);
    },
    getAllKeys: async () => [...storage.items.keys()],
  };
  return storage;
}

export function createFakeSecureStorage(
  backend: KeyValueStorage,
): SecureStorage {
  return {
    getSecret: key => backend.getItem(key),
    setSecret: (key, value) => backend.setItem(key, value),
    removeSecret: key => backend.removeItem(key),
  };
}

/** Stores each file in `backend`, with its path as the key. */
export function createFakeFileStore(backend: KeyValueStorage): FileStore {
  const getPrefix = (directory: string) =>
    directory === '' ? '' : `${directory}/`;

  async function listDescendants(directory: string): Promise<string[]> {
    return (await backend.getAllKeys()).filter(key =>
      key.startsWith(getPrefix(directory)),
    );
  }

  return {
    readText: path => backend.getItem(path),
    writeText: (path, text) => backend.setItem(path, text),
    async remove(path) {
      const paths = [path, ...(await listDescendants(path))];
      await Promise.all(paths.map(key => backend.removeItem(key)));
    },
    async listNames(directory) {
      const paths = await listDescendants(directory);
      return [
        ...new Set(
          paths.map(path =>
            path.slice(getPrefix(directory).length).replace(/\/.*/, ''),
          ),
        ),
      ];
    },
  };
}
