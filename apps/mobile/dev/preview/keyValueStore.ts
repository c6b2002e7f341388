import type { KeyValueStore } from '../../src/services/keyValueStore';

/** Uses the localStorage keys that start with `prefix`. */
export function createPreviewKeyValueStore(prefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    async clear() {
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => localStorage.removeItem(key));
    },
  };
}
