import { useEffect } from 'react';
import { useStaffCampaignsQuery } from '../../api/staffCampaigns';
import { useCurrentUser } from '../../stores/StoresContext';
import type { DeskResult } from './deskResult';

/** To revoked staff every code is unknown, so an unknown code rechecks the user's desks. */
export function useHasDeskAccess(result: DeskResult | undefined): boolean {
  const { role } = useCurrentUser();
  const { data: staffCampaigns, refetch } = useStaffCampaignsQuery();

  useEffect(() => {
    if (result?.status === 'unknown') {
      void refetch();
    }
  }, [result, refetch]);

  return role !== 'player' || staffCampaigns?.length !== 0;
}
