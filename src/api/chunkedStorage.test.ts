import { CHUNK_LENGTH, createChunkedStorage } from './chunkedStorage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

/** Stores UTF-8 like the native module, which corrupts half a surrogate pair. */
function createSubject() {
  const rows = new Map<string, string>();
  const rowStorage = {
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: jest.fn(async (key: string, value: string) => {
      rows.set(key, value.replace(/\p{Surrogate}/gu, '\uFFFD'));
    }),
    removeItem: async (key: string) => void rows.delete(key),
  };
  return { rows, rowStorage, storage: createChunkedStorage(rowStorage) };
}

const largeValue = '€'.repeat(CHUNK_LENGTH * 3 + 1);

test('keeps every row under the limit of Android', async () => {
  const { rows, storage } = createSubject();

  await storage.setItem('cache', largeValue);

  const byteCounts = [...rows.values()].map(row => new Blob([row]).size);
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect((await storage.getItem('cache')) === largeValue).toBe(true);
});

test('keeps an emoji on a chunk boundary whole', async () => {
  const { storage } = createSubject();

  await storage.setItem('cache', `${'a'.repeat(CHUNK_LENGTH - 1)}🏆`);

  expect((await storage.getItem('cache'))?.slice(-3)).toBe('a🏆');
});

test('drops the tail of a longer previous value', async () => {
  const { storage } = createSubject();

  for (const value of [largeValue, largeValue, 'short']) {
    await storage.setItem('cache', value);
  }

  expect((await storage.getItem('cache'))?.length).toBe('short'.length);
});

test('keeps the previous value when a write is interrupted', async () => {
  const { rowStorage, storage } = createSubject();
  await storage.setItem('cache', 'previous');
  rowStorage.setItem
    .mockImplementationOnce(rowStorage.setItem.getMockImplementation()!)
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(storage.setItem('cache', largeValue)).rejects.toThrow();

  expect(await storage.getItem('cache')).toBe('previous');
});

test('removes every row, including those of a write in progress', async () => {
  const { rows, storage } = createSubject();
  await storage.setItem('cache', largeValue);

  await Promise.all([
    storage.setItem('cache', largeValue),
    storage.removeItem('cache'),
  ]);

  expect([...rows.keys()]).toEqual([]);
});
