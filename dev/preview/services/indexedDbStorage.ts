import {clear, createStore, getMany, keys, setMany} from 'idb-keyval';

import type {KeyValueStorage} from '../../../src/services/types';

export function createIndexedDbStorage(): KeyValueStorage {
  const store = createStore('tallyjar', 'values');
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    clear: () => clear(store),
  };
}
