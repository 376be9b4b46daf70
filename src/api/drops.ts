import { queryOptions, useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody, type ApiClient } from './client';
import { queryKeys } from './queryKeys';

export function createDropsQuery(api: ApiClient, campaignId: string) {
  return queryOptions({
    queryKey: queryKeys.drops(campaignId),
    queryFn: async ({ signal }) => {
      const { items } = await readBody(
        api.GET('/campaigns/{id}/drops', {
          params: { path: { id: campaignId } },
          signal,
        }),
      );
      return items;
    },
  });
}

/** The active drops of a joined campaign. */
export function useDropsQuery(campaignId: string) {
  return useQuery(createDropsQuery(useApi(), campaignId));
}
