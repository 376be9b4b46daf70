import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { useRefetchOrganizerCampaign } from './organizerCampaigns';
import { staleTimes } from './queryClient';
import { createRewardsQuery } from './rewards';
import type { Reward, Schemas } from './types';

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
              params: { path: { id: campaignId } },
              body,
            }),
      ),
    onSuccess: () => refetchCampaign(),
    // A request whose response was lost may still have succeeded.
    onError: () => void refetchCampaign(),
  });
}

export function useDeleteRewardMutation({ id, campaignId }: Reward) {
  const api = useApi();
  const refetchCampaign = useRefetchOrganizerCampaign(campaignId);
  return useMutation({
    mutationFn: () =>
      api.DELETE('/organizer/rewards/{id}', { params: { path: { id } } }),
    onSuccess: () => refetchCampaign(),
  });
}
