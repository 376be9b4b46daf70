import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';

const POLL_INTERVAL_MS = 60_000;

/** The aggregates are costly, so they are fetched only while their screen is focused. */
export function useOverviewQuery(campaignId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.organizerCampaign(campaignId), 'overview'],
    enabled: useIsFocused(),
    staleTime: staleTimes.volatile,
    refetchInterval: POLL_INTERVAL_MS,
    queryFn: ({ signal }) =>
      readBody(
        api.GET('/organizer/campaigns/{id}/overview', {
          params: { path: { id: campaignId } },
          signal,
        }),
      ),
  });
}
