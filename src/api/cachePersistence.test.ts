import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { buildDrop } from '../__tests__/fixtures';
import { createCachePersister, createPersistOptions } from './cachePersistence';
import { NetworkError } from './errors';
import { queryKeys } from './queryKeys';

const dropsKey = queryKeys.drops('campaign-1');

const createClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

/** Saves `queryClient` for `user-1`, and restores it as a later launch by `userId` would. */
async function saveAndRestore(queryClient: QueryClient, userId = 'user-1') {
  const persister = createCachePersister(createMemoryStorage());
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions(persister, 'user-1'),
  });
  const restored = createClient();
  await persistQueryClientRestore({
    queryClient: restored,
    ...createPersistOptions(persister, userId),
  });
  return restored;
}

function createClientWithDrops(dropCount = 1) {
  const queryClient = createClient();
  const drops = Array.from({ length: dropCount }, (_, index) =>
    buildDrop({ id: `drop-${index}` }),
  );
  queryClient.setQueryData(dropsKey, drops);
  return queryClient;
}

test('restores 5,000 drops', async () => {
  const restored = await saveAndRestore(createClientWithDrops(5000));

  expect(restored.getQueryData(dropsKey)).toHaveLength(5000);
});

test('restores data whose last refetch failed, as stale and without the error', async () => {
  const queryClient = createClientWithDrops();
  await queryClient.prefetchQuery({
    queryKey: dropsKey,
    queryFn: () => Promise.reject(new NetworkError('timeout')),
  });

  const restored = await saveAndRestore(queryClient);

  expect(restored.getQueryState(dropsKey)).toMatchObject({
    data: [{ id: 'drop-0' }],
    status: 'success',
    error: null,
    isInvalidated: true,
  });
});

test('does not restore another user’s data', async () => {
  const restored = await saveAndRestore(createClientWithDrops(), 'user-2');

  expect(restored.getQueryData(dropsKey)).toBeUndefined();
});

test.each([
  [queryKeys.organizerCampaign('campaign-1')],
  [queryKeys.admin],
  [queryKeys.campaignBySlug('draft')],
])('does not persist %j', async queryKey => {
  const queryClient = createClient();
  queryClient.setQueryData(queryKey, 'confidential');

  const restored = await saveAndRestore(queryClient);

  expect(restored.getQueryData(queryKey)).toBeUndefined();
});

test('a delayed write does not bring back a removed cache', async () => {
  const persister = createCachePersister(createMemoryStorage());
  const options = {
    queryClient: createClientWithDrops(),
    ...createPersistOptions(persister, 'user-1'),
  };
  await persistQueryClientSave(options);
  const delayedSave = persistQueryClientSave(options);

  await persister.removeClient();
  await delayedSave;

  expect(await persister.restoreClient()).toBeUndefined();
});
