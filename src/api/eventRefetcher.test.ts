import { QueryClient } from '@tanstack/react-query';
import { createEventRefetcher, refetchWindowsMs } from './eventRefetcher';
import { queryKeys } from './queryKeys';
import type { LiveEvent } from './types';

const campaignId = 'campaign-1';

function createSubject() {
  const queryClient = new QueryClient();
  const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');
  const getRefetchedKeys = () =>
    invalidateQueries.mock.calls.map(([filters]) => filters?.queryKey);
  return { ...createEventRefetcher(queryClient), getRefetchedKeys };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['balance', queryKeys.memberships],
  ['redemption', queryKeys.redemptions],
  ['user', queryKeys.user],
] as const)('refetches at once for the personal event %s', (type, expected) => {
  const { refetchForEvent, getRefetchedKeys } = createSubject();

  refetchForEvent({ type, campaignId });
  jest.advanceTimersByTime(0);

  expect(getRefetchedKeys()).toContainEqual(expected);
});

test.each([
  ['drops', queryKeys.drops(campaignId), refetchWindowsMs.broadcast],
  ['campaign', queryKeys.memberships, refetchWindowsMs.broadcast],
  ['rewards', queryKeys.rewards(campaignId), refetchWindowsMs.stock],
] as const)(
  'refetches at a random moment for the broadcast %s',
  (type, expected, windowMs) => {
    const { refetchForEvent, getRefetchedKeys } = createSubject();

    refetchForEvent({ type, campaignId });

    jest.advanceTimersByTime(windowMs / 2 - 1);
    expect(getRefetchedKeys()).toEqual([]);
    jest.advanceTimersByTime(1);
    expect(getRefetchedKeys()).toContainEqual(expected);
  },
);

test('refetches once per campaign for a burst of broadcasts', () => {
  const { refetchForEvent, getRefetchedKeys } = createSubject();

  for (const id of ['a', 'a', 'b', 'a']) {
    refetchForEvent({ type: 'rewards', campaignId: id });
  }
  jest.runAllTimers();

  expect(getRefetchedKeys()).toEqual([
    queryKeys.rewards('a'),
    queryKeys.rewards('b'),
  ]);
});

test('ignores an event type of a newer server', () => {
  const { refetchForEvent, getRefetchedKeys } = createSubject();

  refetchForEvent({ type: 'leaderboard' as LiveEvent['type'] });
  jest.runAllTimers();

  expect(getRefetchedKeys()).toEqual([]);
});
