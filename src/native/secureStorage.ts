import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createTaskQueue } from '../libs/createTaskQueue';
import type { StorageService } from '../services/storage.service';

function getMarkerKey(key: string) {
  return `secureStorage.${key}`;
}

/**
 * The iOS keychain survives uninstalling and `storage` does not. Each item
 * therefore has a marker in `storage`, and an item without one is discarded.
 */
export function createSecureStorage(storage: StorageService): StorageService {
  // A read between the two steps of a write would discard the new item.
  const enqueueTask = createTaskQueue();

  async function readItem(key: string) {
    if ((await storage.getItem(getMarkerKey(key))) === null) {
      await resetGenericPassword({ service: key });
      return null;
    }
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  }

  async function writeItem(key: string, value: string) {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await storage.setItem(getMarkerKey(key), 'present');
  }

  async function deleteItem(key: string) {
    await storage.removeItem(getMarkerKey(key));
    await resetGenericPassword({ service: key });
  }

  return {
    getItem: key => enqueueTask(() => readItem(key)),
    setItem: (key, value) => enqueueTask(() => writeItem(key, value)),
    removeItem: key => enqueueTask(() => deleteItem(key)),
  };
}
