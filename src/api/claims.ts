import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import type { StorageService } from '../services/storage.service';
import { useApi } from './ApiContext';
import { readBody, type ApiClient } from './client';
import { getDuplicateResult, isRetryableError } from './errors';
import { createIdempotencyKey } from './idempotencyKey';
import { writeCoinBalance } from './memberships';
import { prependCachedItem } from './prependCachedItem';
import { queryKeys } from './queryKeys';
import type { Redemption, Reward, Schemas } from './types';

/**
 * The idempotency key stays in storage until the server has decided the claim,
 * so a retry after a lost response or a restart cannot spend the coins twice.
 */
async function claimReward(
  api: ApiClient,
  storage: StorageService,
  rewardId: string,
): Promise<Schemas['ClaimResult']> {
  const storageKey = `claimKey.v1.${rewardId}`;
  const key = (await storage.getItem(storageKey)) ?? createIdempotencyKey();
  await storage.setItem(storageKey, key);
  try {
    const result = await readBody(
      api.POST('/rewards/{id}/claim', {
        params: { path: { id: rewardId }, header: { 'Idempotency-Key': key } },
      }),
    );
    await storage.removeItem(storageKey);
    return result;
  } catch (error) {
    if (isRetryableError(error)) {
      throw error;
    }
    await storage.removeItem(storageKey);
    const original = getDuplicateResult(error, 'already_claimed');
    if (!original) {
      throw error;
    }
    // If the earlier code is used or refunded, the player is asking for another.
    return original.redemption.status === 'pending'
      ? original
      : claimReward(api, storage, rewardId);
  }
}

export function useClaimMutation(reward: Reward) {
  const api = useApi();
  const { storage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => claimReward(api, storage, reward.id),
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
