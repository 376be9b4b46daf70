import { useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { queryKeys } from './queryKeys';

/** Not persisted, because it can be a draft. A membership holds its campaign offline. */
export function useCampaignQuery(slug: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.campaignBySlug(slug),
    queryFn: ({ signal }) =>
      readBody(
        api.GET('/campaigns/{slug}', { params: { path: { slug } }, signal }),
      ),
  });
}
