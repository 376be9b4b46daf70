import { createStorageServices } from '../../dev/preview/services/storage';
import { restoreStores } from '../../src/stores/stores';
import type { Schemas } from './api';

/** Returns the `localStorage` items of an app that has been signed in to `session`. */
export async function createSignedInStorage(
  session: Schemas['Session'],
  hasSeenNotices: boolean,
) {
  const items = new Map<string, string>();
  const stores = await restoreStores(
    createStorageServices({
      getItem: key => items.get(key) ?? null,
      setItem: (key, value) => items.set(key, value),
      removeItem: key => items.delete(key),
    }),
  );
  stores.session.getState().startSession(session);
  if (hasSeenNotices) {
    stores.preferences.getState().markPermissionsSeen();
    stores.preferences.getState().markSafetyNoticeSeen();
  }
  return Object.fromEntries(items);
}
