import { createTaskQueue } from '../libs/createTaskQueue';
import type { StorageService } from '../services/storage.service';

/** Android cannot read a row over 2 MB, and a UTF-16 unit takes up to 3 bytes. */
export const CHUNK_LENGTH = 500_000;

type Slot = 'a' | 'b';

function splitIntoChunks(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    // Half a surrogate pair would not survive the conversion to UTF-8.
    const endsInsidePair =
      (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH - (endsInsidePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores values of any length as several rows. A value is written to the unused
 * one of two slots before `key` points to it, so an interrupted write leaves
 * the previous value intact.
 */
export function createChunkedStorage(storage: StorageService): StorageService {
  const enqueueTask = createTaskQueue();

  async function readSlot(key: string, slot: string) {
    const chunks: string[] = [];
    for (;;) {
      const chunk = await storage.getItem(`${key}.${slot}.${chunks.length}`);
      if (chunk === null) {
        return chunks;
      }
      chunks.push(chunk);
    }
  }

  /** Removes from the end, so that an interruption leaves no unreachable row. */
  async function clearSlot(key: string, slot: Slot) {
    const { length } = await readSlot(key, slot);
    for (let index = length - 1; index >= 0; index--) {
      await storage.removeItem(`${key}.${slot}.${index}`);
    }
  }

  return {
    getItem: key =>
      enqueueTask(async () => {
        const slot = await storage.getItem(key);
        return slot === null ? null : (await readSlot(key, slot)).join('');
      }),
    setItem: (key, value) =>
      enqueueTask(async () => {
        const slot = (await storage.getItem(key)) === 'a' ? 'b' : 'a';
        await clearSlot(key, slot);
        for (const [index, chunk] of splitIntoChunks(value).entries()) {
          await storage.setItem(`${key}.${slot}.${index}`, chunk);
        }
        await storage.setItem(key, slot);
      }),
    removeItem: key =>
      enqueueTask(async () => {
        await storage.removeItem(key);
        await clearSlot(key, 'a');
        await clearSlot(key, 'b');
      }),
  };
}
