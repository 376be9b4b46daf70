import { queryOptions, useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody, type ApiClient } from './client';
import { queryKeys } from './queryKeys';

export function createCampaignQuery(api: ApiClient, slug: string) {
  return queryOptions({
    queryKey: queryKeys.campaignBySlug(slug),
    queryFn: ({ signal }) =>
      readBody(
        api.GET('/campaigns/{slug}', { params: { path: { slug } }, signal }),
      ),
  });
}

/** Not persisted, because it can be a draft. A membership holds its campaign offline. */
export function useCampaignQuery(slug: string) {
  return useQuery(createCampaignQuery(useApi(), slug));
}
