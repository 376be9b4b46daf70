import { createStore } from 'zustand';
import type { ErrorCode } from '../api/types';
import { createTaskQueue } from '../libs/createTaskQueue';
import type { LocationFix } from '../services/location.service';
import type { StorageService } from '../services/storage.service';

/** A new stored shape needs a new key, and a migration that reads this one. */
const STORAGE_KEY = 'completionQueue.v1';

interface CompletionKey {
  userId: string;
  dropId: string;
}

export interface QueuedCompletion extends CompletionKey {
  campaignId: string;
  title: string;
  coins: number;
  fix: LocationFix;
  /** ISO 8601, by the server's clock. */
  completedAt: string;
  /** Set once the server has refused it. It then waits only to be dismissed. */
  rejectionCode?: ErrorCode;
}

/** Each action resolves after storage has the change, and rejects if it could not be written. */
interface CompletionQueueStore {
  /** The completions of every user of this device, oldest first. */
  completions: QueuedCompletion[];
  load(): Promise<void>;
  /** Keeps an earlier pending completion of the same drop, and replaces a rejected one. */
  enqueue(completion: QueuedCompletion): Promise<void>;
  markRejected(key: CompletionKey, rejectionCode: ErrorCode): Promise<void>;
  remove(key: CompletionKey): Promise<void>;
  deleteUserQueue(userId: string): Promise<void>;
}

function hasSameKey(first: CompletionKey, second: CompletionKey) {
  return first.userId === second.userId && first.dropId === second.dropId;
}

export function isPending(completion: QueuedCompletion) {
  return completion.rejectionCode === undefined;
}

/**
 * zustand's `persist` changes the state before writing it, and overwrites a value
 * that it failed to read. Either could lose coins, so storage is the source of
 * truth here: each change reads, writes, and only then updates the state.
 */
export function createCompletionQueueStore(storage: StorageService) {
  const enqueueTask = createTaskQueue();

  async function readCompletions(): Promise<QueuedCompletion[]> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
  }

  return createStore<CompletionQueueStore>(set => {
    function runInOrder(operation: () => Promise<QueuedCompletion[]>) {
      return enqueueTask(async () => set({ completions: await operation() }));
    }

    function updateCompletions(
      update: (completions: QueuedCompletion[]) => QueuedCompletion[],
    ) {
      return runInOrder(async () => {
        const completions = update(await readCompletions());
        await storage.setItem(STORAGE_KEY, JSON.stringify(completions));
        return completions;
      });
    }

    return {
      completions: [],
      load: () => runInOrder(readCompletions),
      enqueue: added =>
        updateCompletions(completions =>
          completions.some(item => hasSameKey(item, added) && isPending(item))
            ? completions
            : [...completions.filter(item => !hasSameKey(item, added)), added],
        ),
      markRejected: (key, rejectionCode) =>
        updateCompletions(completions =>
          completions.map(item =>
            hasSameKey(item, key) ? { ...item, rejectionCode } : item,
          ),
        ),
      remove: key =>
        updateCompletions(completions =>
          completions.filter(item => !hasSameKey(item, key)),
        ),
      deleteUserQueue: userId =>
        updateCompletions(completions =>
          completions.filter(item => item.userId !== userId),
        ),
    };
  });
}
