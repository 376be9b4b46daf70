import type { StorageService } from '../../src/services/storage.service';

export function createMemoryStorage(): StorageService {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}
