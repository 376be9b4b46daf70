import type { Campaign } from '../../api/types';

export function getPublishRequirements(campaign: Campaign, now: number) {
  const hasActiveDrop = campaign.dropCount > 0;
  const endsInFuture = Date.parse(campaign.endsAt) > now;
  return {
    hasActiveDrop,
    endsInFuture,
    isPublishable: hasActiveDrop && endsInFuture,
  };
}
