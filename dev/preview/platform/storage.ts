import type { KeyValueStorage } from '../../../src/platform';

/** Stores each item in `localStorage` under `prefix` + key. */
export function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** Stores items with the Cache API, for values too large for `localStorage`. */
export function createCacheStorage(cacheName: string): KeyValueStorage {
  const openCache = () => caches.open(cacheName);
  const getUrl = (key: string) => `/${encodeURIComponent(key)}`;
  return {
    async getItem(key) {
      const response = await (await openCache()).match(getUrl(key));
      return response ? response.text() : null;
    },
    async setItem(key, value) {
      await (await openCache()).put(getUrl(key), new Response(value));
    },
    async removeItem(key) {
      await (await openCache()).delete(getUrl(key));
    },
    async getAllKeys() {
      const requests = await (await openCache()).keys();
      return requests.map(request =>
        decodeURIComponent(new URL(request.url).pathname.slice(1)),
      );
    },
  };
}
