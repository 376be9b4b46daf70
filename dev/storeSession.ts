import type { components } from '../src/api/schema.gen';
import { restoreStores } from '../src/stores/stores';

/** Replaces the stored session. The app reads it when it is mounted again. */
export async function storeSession(
  storages: Parameters<typeof restoreStores>[0],
  session: components['schemas']['Session'],
) {
  const stores = await restoreStores(storages);
  stores.session.getState().endSession();
  stores.session.getState().startSession(session);
}
