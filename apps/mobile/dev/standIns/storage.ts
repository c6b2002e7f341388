import type { KeychainService } from '../../src/services/keychain';
import type { KeyValueStore } from '../../src/services/keyValueStore';

const TOKEN_KEY = 'token';

export function createStandInKeyValueStore() {
  const entries = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    clear: async () => entries.clear(),
  };

  return { ...store, entries };
}

/** `store` must not be the app's own store, because a keychain outlives clearing that. */
export function createStandInKeychain(store: KeyValueStore): KeychainService {
  return {
    getToken: () => store.getItem(TOKEN_KEY),
    setToken: token => store.setItem(TOKEN_KEY, token),
    removeToken: () => store.removeItem(TOKEN_KEY),
  };
}
