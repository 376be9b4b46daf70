import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { ignoreErrorCode } from './errors';
import { useRefetchOrganizerCampaign } from './organizerCampaigns';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';
import { createRewardsQuery } from './rewards';
import type { Reward, Schemas } from './types';
import { updateCachedData } from './updateCachedData';
import { upsertItem } from './upsertItem';
import { useCreationHeader } from './useCreationHeader';

/** Polls the stock, because an admin gets no live events of another organizer's campaign. */
export function useOrganizerRewardsQuery(campaignId: string) {
  return useQuery({
    ...createRewardsQuery(useApi(), campaignId),
    refetchInterval: staleTimes.volatile,
  });
}

/** Creates a reward, or updates the reward `rewardId`. */
export function useSaveRewardMutation(campaignId: string, rewardId?: string) {
  const api = useApi();
  const header = useCreationHeader();
  const queryClient = useQueryClient();
  const refetchCampaign = useRefetchOrganizerCampaign(campaignId);
  return useMutation({
    mutationFn: (body: Schemas['RewardCreation']) =>
      readBody(
        rewardId
          ? api.PATCH('/organizer/rewards/{id}', {
              params: { path: { id: rewardId } },
              body,
            })
          : api.POST('/organizer/campaigns/{id}/rewards', {
              params: { path: { id: campaignId }, header },
              body,
            }),
      ),
    onSuccess: saved =>
      updateCachedData<Reward[]>(
        queryClient,
        queryKeys.rewards(campaignId),
        rewards => upsertItem(rewards, saved),
      ),
    // Also after a failure: a request whose response was lost may have succeeded.
    onSettled: () => void refetchCampaign(),
  });
}

export function useDeleteRewardMutation({ id, campaignId }: Reward) {
  const api = useApi();
  const queryClient = useQueryClient();
  const refetchCampaign = useRefetchOrganizerCampaign(campaignId);
  return useMutation({
    mutationFn: () =>
      ignoreErrorCode(
        'not_found',
        api.DELETE('/organizer/rewards/{id}', { params: { path: { id } } }),
      ),
    onSuccess: () =>
      updateCachedData<Reward[]>(
        queryClient,
        queryKeys.rewards(campaignId),
        rewards => rewards.filter(other => other.id !== id),
      ),
    onSettled: () => void refetchCampaign(),
  });
}
