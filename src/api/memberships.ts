import {
  queryOptions,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody, type ApiClient } from './client';
import { fetchAllPages } from './pagination';
import { queryKeys } from './queryKeys';
import type { Membership } from './types';
import { updateCachedData } from './updateCachedData';

function createMembershipsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.memberships,
    queryFn: ({ signal }) =>
      fetchAllPages(cursor =>
        readBody(
          api.GET('/me/memberships', { params: { query: { cursor } }, signal }),
        ),
      ),
  });
}

/** The joined campaigns, newest first. */
export function useMembershipsQuery() {
  return useQuery(createMembershipsQuery(useApi()));
}

/** `data` is null if the user has not joined the campaign. */
export function useMembershipQuery(campaignId: string) {
  return useQuery({
    ...createMembershipsQuery(useApi()),
    select: memberships =>
      memberships.find(membership => membership.campaignId === campaignId) ??
      null,
  });
}

/** Writes the balance that a completion or claim returned into the cache. */
export function writeCoinBalance(
  queryClient: QueryClient,
  campaignId: string,
  coinBalance: number,
): void {
  updateCachedData<Membership[]>(
    queryClient,
    queryKeys.memberships,
    memberships =>
      memberships.map(membership =>
        membership.campaignId === campaignId
          ? { ...membership, coinBalance }
          : membership,
      ),
  );
}
