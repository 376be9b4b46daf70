import type { Services } from '../services/services';
import { createCompletionQueueStore } from './completionQueueStore';
import { createPreferencesStore } from './preferencesStore';
import { createServerClockStore } from './serverClockStore';
import { createSessionStore, subscribeToUserExit } from './sessionStore';

type StorageServices = Pick<Services, 'storage' | 'secureStorage'>;

function createStores({ storage, secureStorage }: StorageServices) {
  return {
    session: createSessionStore(secureStorage),
    preferences: createPreferencesStore(storage),
    serverClock: createServerClockStore(storage),
    completionQueue: createCompletionQueueStore(storage),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Creates the stores of one app instance and loads their persisted state. */
export async function restoreStores(
  services: StorageServices,
): Promise<Stores> {
  const stores = createStores(services);
  const { completionQueue, ...persistedStores } = stores;
  // An unreadable store must not keep the app from starting.
  await Promise.allSettled([
    completionQueue.getState().load(),
    ...Object.values(persistedStores).map(store => store.persist.rehydrate()),
  ]);

  subscribeToUserExit(stores.session, stores.preferences.getState().forgetUser);
  return stores;
}
