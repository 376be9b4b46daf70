import { useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { fetchAllPages } from './pagination';
import { queryKeys } from './queryKeys';

/** The campaigns whose prize desk the user staffs. */
export function useStaffCampaignsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.staffCampaigns,
    queryFn: ({ signal }) =>
      fetchAllPages(cursor => {
        const params = { query: { cursor } };
        return readBody(api.GET('/me/staff-campaigns', { params, signal }));
      }),
  });
}
