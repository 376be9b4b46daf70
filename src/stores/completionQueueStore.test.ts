import { createMemoryStorage } from '../../dev/fakes/storage';
import { buildQueuedCompletion } from '../__tests__/buildQueuedCompletion';
import { createCompletionQueueStore } from './completionQueueStore';

const FIRST = buildQueuedCompletion();
const SECOND = buildQueuedCompletion({ dropId: 'drop-2' });

function createQueue(storage = createMemoryStorage()) {
  const store = createCompletionQueueStore(storage);
  return {
    storage,
    ...store.getState(),
    list: () => store.getState().completions,
  };
}

it('restores simultaneous additions after a restart', async () => {
  const queue = createQueue();
  await Promise.all([queue.enqueue(FIRST), queue.enqueue(SECOND)]);

  const restartedQueue = createQueue(queue.storage);
  await restartedQueue.load();

  expect(restartedQueue.list()).toEqual([FIRST, SECOND]);
});

it('does not show a completion that storage refused', async () => {
  const queue = createQueue();
  jest
    .spyOn(queue.storage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(queue.enqueue(FIRST)).rejects.toThrow('Disk full');
  await queue.enqueue(SECOND);

  expect(queue.list()).toEqual([SECOND]);
});

it('keeps stored completions that it failed to read at launch', async () => {
  const { storage, enqueue } = createQueue();
  await enqueue(FIRST);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  const queue = createQueue(storage);
  await expect(queue.load()).rejects.toThrow('Locked');

  await queue.enqueue(SECOND);

  expect(queue.list()).toEqual([FIRST, SECOND]);
});

it('keeps the earlier of two pending completions of one drop', async () => {
  const queue = createQueue();
  await queue.enqueue(FIRST);

  await queue.enqueue({ ...FIRST, completedAt: '2030-01-01T00:00:00.000Z' });

  expect(queue.list()).toEqual([FIRST]);
});

it('replaces a rejected completion when its drop is played again', async () => {
  const queue = createQueue();
  await queue.enqueue(FIRST);
  await queue.markRejected(FIRST, 'out_of_range');

  await queue.enqueue(FIRST);

  expect(queue.list()).toEqual([FIRST]);
});

it('deletes the queue of one user only', async () => {
  const queue = createQueue();
  const otherUsersCompletion = { ...FIRST, userId: 'user-2' };
  await queue.enqueue(FIRST);
  await queue.enqueue(otherUsersCompletion);

  await queue.deleteUserQueue(FIRST.userId);

  expect(queue.list()).toEqual([otherUsersCompletion]);
});
