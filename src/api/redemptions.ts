import { useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { fetchAllPages } from './pagination';
import { queryKeys } from './queryKeys';

/** The user's redemptions in all campaigns, newest first. */
export function useRedemptionsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.redemptions,
    queryFn: ({ signal }) =>
      fetchAllPages(cursor =>
        readBody(
          api.GET('/me/redemptions', { params: { query: { cursor } }, signal }),
        ),
      ),
  });
}
