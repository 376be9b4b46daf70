import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { ignoreErrorCode } from './errors';
import { createPagingOptions } from './pagination';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Campaign, Schemas } from './types';
import { useCreationHeader } from './useCreationHeader';

const campaignListsKey = [...queryKeys.organizer, 'campaigns'];

/** The campaigns that the user manages, newest first. */
export function useOrganizerCampaignsQuery(status?: Campaign['status']) {
  const api = useApi();
  return useInfiniteQuery({
    ...createPagingOptions<Campaign>(),
    queryKey: [...campaignListsKey, status],
    staleTime: staleTimes.volatile,
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { query: { status, cursor } };
      return readBody(api.GET('/organizer/campaigns', { params, signal }));
    },
  });
}

export function useOrganizerCampaignQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.organizerCampaign(id),
    staleTime: staleTimes.volatile,
    queryFn: ({ signal }) => {
      const params = { path: { id } };
      return readBody(api.GET('/organizer/campaigns/{id}', { params, signal }));
    },
  });
}

/**
 * Returns a function that refetches a managed campaign and the console. With
 * `exact`, it leaves out the campaign's drops, rewards, team and aggregates.
 */
export function useRefetchOrganizerCampaign(id: string) {
  const queryClient = useQueryClient();
  return ({ exact = false } = {}) =>
    Promise.all([
      queryClient.invalidateQueries({
        queryKey: queryKeys.organizerCampaign(id),
        exact,
      }),
      queryClient.invalidateQueries({ queryKey: campaignListsKey }),
      !exact &&
        queryClient.invalidateQueries({ queryKey: queryKeys.rewards(id) }),
    ]);
}

/** Caches the campaign that `request` resolves with, and refetches the lists that show it. */
function useCampaignMutation<Variables = void>(
  request: (variables: Variables) => Promise<{ data?: Campaign }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => readBody(request(variables)),
    onSuccess: async campaign => {
      const queryKey = queryKeys.organizerCampaign(campaign.id);
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, campaign);
      void queryClient.invalidateQueries({ queryKey: queryKeys.campaigns });
      // A new end date moves the expiry of rewards.
      void queryClient.invalidateQueries({
        queryKey: queryKeys.rewards(campaign.id),
      });
    },
    // A request whose response was lost may still have succeeded.
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: campaignListsKey });
    },
  });
}

/** Creates a draft, or updates the campaign `id`. */
export function useSaveCampaignMutation(id?: string) {
  const api = useApi();
  const header = useCreationHeader();
  return useCampaignMutation((body: Schemas['CampaignCreation']) =>
    id
      ? api.PATCH('/organizer/campaigns/{id}', {
          params: { path: { id } },
          body,
        })
      : api.POST('/organizer/campaigns', { params: { header }, body }),
  );
}

/** Resolves with the changed campaign or, for `duplicate`, with the new draft. */
export function useCampaignActionMutation(id: string) {
  const api = useApi();
  return useCampaignMutation((action: 'publish' | 'end' | 'duplicate') =>
    api.POST(`/organizer/campaigns/{id}/${action}`, {
      params: { path: { id } },
    }),
  );
}

export function useDeleteCampaignMutation(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      ignoreErrorCode(
        'not_found',
        api.DELETE('/organizer/campaigns/{id}', { params: { path: { id } } }),
      ),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: campaignListsKey }),
  });
}
