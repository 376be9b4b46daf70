import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../services/ServicesContext';
import type { StorageService } from '../services/storage.service';
import { useCurrentUser } from '../stores/StoresContext';
import { useApi } from './ApiContext';
import { readBody, type ApiClient } from './client';
import { getDuplicateResult, hasErrorCode, isRetryableError } from './errors';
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
  userId: string,
  rewardId: string,
): Promise<Schemas['ClaimResult']> {
  const storageKey = `claimKey.v1.${userId}.${rewardId}`;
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
    if (isRetryableError(error) || hasErrorCode(error, 'unauthenticated')) {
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
      : claimReward(api, storage, userId, rewardId);
  }
}

export function useClaimMutation(reward: Reward) {
  const api = useApi();
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  // A second tap can precede `isPending`, and would create a second key.
  const runningClaimRef = useRef<Promise<Schemas['ClaimResult']>>(null);

  return useMutation({
    mutationFn() {
      runningClaimRef.current ??= claimReward(
        api,
        storage,
        userId,
        reward.id,
      ).finally(() => {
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
