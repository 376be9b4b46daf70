import { createJSONStorage, type PersistOptions } from 'zustand/middleware';
import type { StorageService } from '../services/storage.service';

/**
 * Options for zustand's `persist`. Increment `version` and add a `migrate`
 * option when the stored shape changes. `restoreStores` loads the stored state.
 */
export function createStorePersistOptions<State>(
  storage: StorageService,
  name: string,
  version: number,
): PersistOptions<State> {
  return {
    name,
    version,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  };
}
