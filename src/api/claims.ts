import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { getDuplicateResult } from './errors';
import { writeCoinBalance } from './memberships';
import { prependCachedItem } from './prependCachedItem';
import { queryKeys } from './queryKeys';
import type { Redemption, Reward, Schemas } from './types';
import { useIdempotentRequest } from './useIdempotentRequest';

export function useClaimMutation(reward: Reward) {
  const api = useApi();
  const sendIdempotently = useIdempotentRequest();
  const queryClient = useQueryClient();
  // A second tap can precede `isPending`, and would create a second key.
  const runningClaimRef = useRef<Promise<Schemas['ClaimResult']>>(null);

  async function claimReward(): Promise<Schemas['ClaimResult']> {
    try {
      return await sendIdempotently(`claim.${reward.id}`, key =>
        readBody(
          api.POST('/rewards/{id}/claim', {
            params: {
              path: { id: reward.id },
              header: { 'Idempotency-Key': key },
            },
          }),
        ),
      );
    } catch (error) {
      const original = getDuplicateResult(error, 'already_claimed');
      if (!original) {
        throw error;
      }
      // If the earlier code is used or refunded, the player is asking for another.
      return original.redemption.status === 'pending'
        ? original
        : claimReward();
    }
  }

  return useMutation({
    mutationFn() {
      runningClaimRef.current ??= claimReward().finally(() => {
        runningClaimRef.current = null;
      });
      return runningClaimRef.current;
    },
    onSuccess({ redemption, coinBalance }) {
      writeCoinBalance(queryClient, reward.campaignId, coinBalance);
      prependCachedItem<Redemption>(
        queryClient,
        queryKeys.redemptions,
        redemption,
      );
    },
    onError() {
      // The balance was outdated, or the claim succeeded without an answer.
      void queryClient.invalidateQueries({ queryKey: queryKeys.memberships });
      void queryClient.invalidateQueries({ queryKey: queryKeys.redemptions });
    },
    onSettled() {
      void queryClient.invalidateQueries({
        queryKey: queryKeys.rewards(reward.campaignId),
      });
    },
  });
}
