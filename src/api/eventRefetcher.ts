import {
  hashKey,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { PERSISTED_ROOT, queryKeys } from './queryKeys';
import type { LiveEvent } from './types';

/**
 * A broadcast reaches every player at once, so each phone refetches at a random
 * moment of a window. Stock changes most often, and a claim checks it again.
 */
export const refetchWindowsMs = {
  personal: 0,
  reconnect: 5000,
  broadcast: 15_000,
  stock: 60_000,
} as const;

function getRefetchPlan({ type, campaignId = '' }: LiveEvent): {
  keys: QueryKey[];
  windowMs: number;
} {
  const { personal, reconnect, broadcast, stock } = refetchWindowsMs;
  const { memberships, redemptions, campaigns, user, staffCampaigns } =
    queryKeys;
  switch (type) {
    case 'ready':
      return { keys: [[PERSISTED_ROOT], user], windowMs: reconnect };
    case 'balance':
      return { keys: [memberships], windowMs: personal };
    case 'redemption':
      return { keys: [redemptions], windowMs: personal };
    case 'user':
      return { keys: [user, staffCampaigns], windowMs: personal };
    case 'drops':
      return {
        keys: [queryKeys.drops(campaignId), memberships],
        windowMs: broadcast,
      };
    case 'campaign':
      return { keys: [memberships, campaigns], windowMs: broadcast };
    case 'rewards':
      return { keys: [queryKeys.rewards(campaignId)], windowMs: stock };
    default:
      // A newer server may send further types.
      return { keys: [], windowMs: personal };
  }
}

/** Refetches the queries that live events name. Events within one window cause one refetch. */
export function createEventRefetcher(queryClient: QueryClient) {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function refetchForEvent(event: LiveEvent) {
    const { keys, windowMs } = getRefetchPlan(event);
    const timerKey = hashKey([keys, windowMs]);
    if (timers.has(timerKey)) {
      return;
    }
    const timer = setTimeout(() => {
      timers.delete(timerKey);
      for (const queryKey of keys) {
        void queryClient.invalidateQueries({ queryKey });
      }
    }, Math.random() * windowMs);
    timers.set(timerKey, timer);
  }

  function cancelRefetches() {
    timers.forEach(timer => clearTimeout(timer));
    timers.clear();
  }

  return { refetchForEvent, cancelRefetches };
}
