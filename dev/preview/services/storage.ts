import type { StorageService } from '../../../src/services/storage.service';

type WebStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

function createPrefixedStorage(
  webStorage: WebStorage,
  prefix: string,
): StorageService {
  return {
    getItem: async key => webStorage.getItem(prefix + key),
    setItem: async (key, value) => webStorage.setItem(prefix + key, value),
    removeItem: async key => webStorage.removeItem(prefix + key),
  };
}

export function createStorageServices(webStorage: WebStorage) {
  return {
    secureStorage: createPrefixedStorage(webStorage, 'secure:'),
    storage: createPrefixedStorage(webStorage, 'storage:'),
  };
}
