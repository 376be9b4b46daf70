import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '../libs/units';
import type { StorageService } from '../services/storage.service';
import { createChunkedStorage } from './chunkedStorage';
import { PERSISTED_ROOT } from './queryKeys';

/** Increment when a persisted response changes incompatibly. */
const FORMAT_VERSION = 1;
const MAX_AGE_MS = 30 * DAY_MS;

/** Includes queries whose last refetch failed, which the default leaves out. */
function shouldPersistQuery({ queryKey, state }: Query) {
  return (
    queryKey[0] === PERSISTED_ROOT &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < MAX_AGE_MS
  );
}

/** Saves data without errors, and marked stale because live events are missed while closed. */
function serializeCache(client: PersistedClient) {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** The library delays writes, so one could otherwise follow a sign-out and restore its data. */
export function createCachePersister(storage: StorageService): Persister {
  const chunkedStorage = createChunkedStorage(storage);
  let isRemoved = false;
  const persister = createAsyncStoragePersister({
    storage: {
      ...chunkedStorage,
      setItem: (key, value) =>
        isRemoved ? undefined : chunkedStorage.setItem(key, value),
    },
    key: 'queryCache',
    serialize: serializeCache,
  });

  return {
    restoreClient: persister.restoreClient,
    persistClient(client) {
      isRemoved = false;
      return persister.persistClient(client);
    },
    removeClient() {
      isRemoved = true;
      return persister.removeClient();
    },
  };
}

/** A cache that was saved for another user or format is discarded on restore. */
export function createPersistOptions(persister: Persister, userId: string) {
  return {
    persister,
    buster: `${FORMAT_VERSION}:${userId}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
