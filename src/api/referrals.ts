import { useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';

/** What an inviter earns for each new player who joins. */
export const REFERRAL_COINS = 50;

/** The membership's reusable invitation. The POST is idempotent, so it is read as a query. */
export function useReferralQuery(campaignId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.referral(campaignId),
    staleTime: staleTimes.constant,
    queryFn: ({ signal }) =>
      readBody(api.POST('/referrals', { body: { campaignId }, signal })),
  });
}
