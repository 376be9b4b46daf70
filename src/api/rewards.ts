import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody, type ApiClient } from './client';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';

export function createRewardsQuery(api: ApiClient, campaignId: string) {
  return queryOptions({
    queryKey: queryKeys.rewards(campaignId),
    staleTime: staleTimes.volatile,
    queryFn: async ({ signal }) => {
      const { items } = await readBody(
        api.GET('/campaigns/{id}/rewards', {
          params: { path: { id: campaignId } },
          signal,
        }),
      );
      return items;
    },
  });
}

/** The rewards of a campaign, cheapest first. */
export function useRewardsQuery(campaignId: string) {
  return useQuery(createRewardsQuery(useApi(), campaignId));
}

export function useRefetchRewards() {
  const queryClient = useQueryClient();
  return (campaignId: string) =>
    queryClient.invalidateQueries({ queryKey: queryKeys.rewards(campaignId) });
}
