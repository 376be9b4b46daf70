import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isPending, type QueuedCompletion } from './completionQueueStore';
import { useCurrentUser, useStores } from './StoresContext';

interface CompletionQueue {
  /** Saved on the device, and not yet confirmed by the server. */
  pending: QueuedCompletion[];
  /** The coins of `pending`. They are shown, but cannot be spent. */
  pendingCoins: number;
  rejected: QueuedCompletion[];
}

/** The current user's queue in one campaign, or in all without `campaignId`. */
export function useCompletionQueue(campaignId?: string): CompletionQueue {
  const userId = useCurrentUser().id;
  const completions = useStore(
    useStores().completionQueue,
    state => state.completions,
  );

  return useMemo(() => {
    const matching = completions.filter(
      completion =>
        completion.userId === userId &&
        (campaignId === undefined || completion.campaignId === campaignId),
    );
    const pending = matching.filter(isPending);
    return {
      pending,
      pendingCoins: pending.reduce((total, { coins }) => total + coins, 0),
      rejected: matching.filter(completion => !isPending(completion)),
    };
  }, [completions, userId, campaignId]);
}
