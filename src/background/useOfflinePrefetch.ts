import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../api/ApiContext';
import { createDropsQuery } from '../api/drops';
import { useMembershipsQuery } from '../api/memberships';
import { createRewardsQuery } from '../api/rewards';

/** Fetches the drops and rewards of live campaigns once, so that they open without signal. */
export function useOfflinePrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: memberships, dataUpdatedAt } = useMembershipsQuery();

  useEffect(() => {
    for (const { campaign, isBlocked } of memberships ?? []) {
      if (campaign.status === 'live' && !isBlocked) {
        // A failure is repeated after the next fetch of the memberships.
        void Promise.allSettled([
          queryClient.ensureQueryData(createDropsQuery(api, campaign.id)),
          queryClient.ensureQueryData(createRewardsQuery(api, campaign.id)),
        ]);
      }
    }
  }, [memberships, dataUpdatedAt, api, queryClient]);
}
