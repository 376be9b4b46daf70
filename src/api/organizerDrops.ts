import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { ignoreErrorCode } from './errors';
import { useRefetchOrganizerCampaign } from './organizerCampaigns';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Drop, Schemas } from './types';
import { updateCachedData } from './updateCachedData';
import { upsertItem } from './upsertItem';
import { useCreationHeader } from './useCreationHeader';

function getDropsKey(campaignId: string) {
  return [...queryKeys.organizerCampaign(campaignId), 'drops'];
}

/** Every drop of a managed campaign, paused ones included, with correct answers. */
export function useOrganizerDropsQuery(campaignId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getDropsKey(campaignId),
    staleTime: staleTimes.volatile,
    queryFn: async ({ signal }) => {
      const { items } = await readBody(
        api.GET('/organizer/campaigns/{id}/drops', {
          params: { path: { id: campaignId } },
          signal,
        }),
      );
      return items;
    },
  });
}

/** Writes the resulting drop into the cached list, which is too long to refetch after each change. */
function useDropMutation<Variables>(
  campaignId: string,
  request: (variables: Variables) => Promise<{ data?: Drop }>,
) {
  const queryClient = useQueryClient();
  const refetchCampaign = useRefetchOrganizerCampaign(campaignId);
  return useMutation({
    mutationFn: (variables: Variables) => readBody(request(variables)),
    onSuccess: saved => {
      updateCachedData<Drop[]>(queryClient, getDropsKey(campaignId), drops =>
        upsertItem(drops, saved),
      );
      void refetchCampaign({ exact: true });
    },
    // A request whose response was lost may still have succeeded.
    onError: () => void refetchCampaign(),
  });
}

/** Creates a drop, or updates the drop `dropId`. */
export function useSaveDropMutation(campaignId: string, dropId?: string) {
  const api = useApi();
  const header = useCreationHeader();
  return useDropMutation(campaignId, (body: Schemas['DropCreation']) =>
    dropId
      ? api.PATCH('/organizer/drops/{id}', {
          params: { path: { id: dropId } },
          body,
        })
      : api.POST('/organizer/campaigns/{id}/drops', {
          params: { path: { id: campaignId }, header },
          body,
        }),
  );
}

/** Pauses or resumes `drop`. */
export function useSetDropActiveMutation({ id, campaignId }: Drop) {
  const api = useApi();
  return useDropMutation(campaignId, (active: boolean) =>
    api.PATCH('/organizer/drops/{id}', {
      params: { path: { id } },
      body: { active },
    }),
  );
}

/** The server pauses a drop that has completions instead of deleting it. */
export function useDeleteDropMutation(drop: Drop) {
  const { id, campaignId } = drop;
  const api = useApi();
  const queryClient = useQueryClient();
  const refetchCampaign = useRefetchOrganizerCampaign(campaignId);
  return useMutation({
    mutationFn: () =>
      ignoreErrorCode(
        'not_found',
        api.DELETE('/organizer/drops/{id}', { params: { path: { id } } }),
      ),
    onSuccess: () =>
      updateCachedData<Drop[]>(queryClient, getDropsKey(campaignId), drops =>
        drop.completionCount
          ? upsertItem(drops, { ...drop, active: false })
          : drops.filter(other => other.id !== id),
      ),
    onSettled: () => void refetchCampaign(),
  });
}
