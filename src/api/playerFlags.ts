import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { useRefetchOrganizerCampaign } from './organizerCampaigns';
import { createPagingOptions } from './pagination';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export function usePlayerFlagsQuery(campaignId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...createPagingOptions<Schemas['PlayerFlag']>(),
    queryKey: [...queryKeys.organizerCampaign(campaignId), 'flags'],
    staleTime: staleTimes.volatile,
    queryFn: ({ pageParam: cursor, signal }) =>
      readBody(
        api.GET('/organizer/campaigns/{id}/flags', {
          params: { path: { id: campaignId }, query: { cursor } },
          signal,
        }),
      ),
  });
}

export function useResolveFlagMutation(campaignId: string, flagId: string) {
  const api = useApi();
  const refetchCampaign = useRefetchOrganizerCampaign(campaignId);
  return useMutation({
    mutationFn: (action: 'dismiss' | 'block') =>
      api.POST(`/organizer/flags/{id}/${action}`, {
        params: { path: { id: flagId } },
      }),
    onSuccess: () => refetchCampaign(),
  });
}
