import type { Campaign, Redemption, Reward } from '../../api/types';

export type RewardAvailability =
  | 'affordable'
  | 'tooFewCoins'
  | 'limitReached'
  | 'outOfStock'
  | 'expired'
  | 'symbolic';

interface ClaimContext {
  /** Coins that the server has credited. Pending coins cannot be spent. */
  coinBalance: number;
  redemptions: readonly Redemption[];
  now: number;
}

export function getRemainingStock(reward: Reward): number {
  return reward.stock - reward.claimed;
}

function hasReachedPlayerLimit(
  reward: Reward,
  redemptions: readonly Redemption[],
): boolean {
  const claimCount = redemptions.filter(
    ({ rewardId, status }) => rewardId === reward.id && status !== 'expired',
  ).length;
  return reward.perPlayerLimit > 0 && claimCount >= reward.perPlayerLimit;
}

/** Returns the most permanent reason why `reward` cannot be claimed, or `affordable`. */
export function getRewardAvailability(
  reward: Reward,
  { coinBalance, redemptions, now }: ClaimContext,
): RewardAvailability {
  if (reward.isSymbolic) {
    return 'symbolic';
  }
  if (now >= Date.parse(reward.expiresAt)) {
    return 'expired';
  }
  if (getRemainingStock(reward) <= 0) {
    return 'outOfStock';
  }
  if (hasReachedPlayerLimit(reward, redemptions)) {
    return 'limitReached';
  }
  return coinBalance >= reward.cost ? 'affordable' : 'tooFewCoins';
}

/** The last moment at which coins can be spent: when the prizes close or the last reward expires. */
export function getClaimDeadline(
  campaign: Campaign,
  rewards: readonly Reward[],
  now: number,
): number {
  const closeTime = Date.parse(campaign.prizesCloseAt);
  const lastExpiry = Math.max(
    ...rewards.map(reward => Date.parse(reward.expiresAt)),
  );
  return lastExpiry > now ? Math.min(closeTime, lastExpiry) : closeTime;
}

/** A cached pending redemption reads as expired once its time has passed. */
export function getRedemptionStatus(
  { status, expiresAt }: Redemption,
  now: number,
): Redemption['status'] {
  return status === 'pending' && now >= Date.parse(expiresAt)
    ? 'expired'
    : status;
}
