import type { Reward } from '../../../api/types';

/**
 * Chooses the prize to show after an award: one that the award has just made
 * affordable, or else the cheapest one still out of reach, or else the best.
 */
export function selectNextPrize(
  rewards: readonly Reward[],
  coinBalance: number,
  addedCoins: number,
): Reward | undefined {
  const sortedRewards = [...rewards].sort(
    (first, second) => first.cost - second.cost,
  );
  const bestAffordable = sortedRewards
    .filter(({ cost }) => cost <= coinBalance)
    .at(-1);
  if (bestAffordable && bestAffordable.cost > coinBalance - addedCoins) {
    return bestAffordable;
  }
  return sortedRewards.find(({ cost }) => cost > coinBalance) ?? bestAffordable;
}
