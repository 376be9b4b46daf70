import type { Campaign } from '../../api/types';

/** `ended` still allows claims; `closed` does not. */
export type CampaignPhase = 'draft' | 'upcoming' | 'live' | 'ended' | 'closed';

/** Derives the phase from the clock, because a cached `status` can be outdated. */
export function getCampaignPhase(
  campaign: Campaign,
  now: number,
): CampaignPhase {
  if (campaign.status === 'draft') {
    return 'draft';
  }
  if (now >= Date.parse(campaign.prizesCloseAt)) {
    return 'closed';
  }
  if (campaign.status === 'ended' || now >= Date.parse(campaign.endsAt)) {
    return 'ended';
  }
  return now < Date.parse(campaign.startsAt) ? 'upcoming' : 'live';
}

export function hasCampaignEnded(campaign: Campaign, now: number): boolean {
  const phase = getCampaignPhase(campaign, now);
  return phase === 'ended' || phase === 'closed';
}
