import type { Membership } from '../../api/types';
import { getCampaignPhase, type CampaignPhase } from './campaignPhase';

const RANKS: Record<CampaignPhase | 'demo', number> = {
  live: 0,
  upcoming: 1,
  ended: 2,
  demo: 3,
  closed: 4,
  draft: 5,
};

/** Puts the campaigns in which the player can act first. Ties keep their order. */
export function sortMemberships(
  memberships: readonly Membership[],
  now: number,
): Membership[] {
  const getRank = ({ campaign }: Membership) =>
    RANKS[campaign.isDemo ? 'demo' : getCampaignPhase(campaign, now)];
  return [...memberships].sort(
    (first, second) => getRank(first) - getRank(second),
  );
}
