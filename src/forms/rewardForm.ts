import * as v from 'valibot';
import { limits } from '../api/limits.gen';
import type { Campaign, Reward } from '../api/types';
import type { FieldRules } from './fieldRules';

/** `saved` should carry the latest `claimed`, which bounds the stock. */
export function createRewardSchema(
  rules: FieldRules,
  now: number,
  saved?: Reward,
) {
  const claimed = saved?.claimed ?? 0;
  return v.object({
    imageUrl: rules.requiredImage,
    title: rules.title,
    cost: rules.createIntegerRule(limits.RewardCost),
    stock: v.pipe(
      rules.createIntegerRule(limits.RewardStock),
      v.minValue(claimed, rules.t('rule.belowClaimed', { claimed })),
    ),
    expiresAt: rules.createFutureTimeRule(now, saved?.expiresAt),
    perPlayerLimit: v.pipe(
      v.string(),
      // The API represents "no limit" as zero.
      v.transform(text => text.trim() || '0'),
      rules.createIntegerRule(limits.PerPlayerLimit),
    ),
  });
}

export type RewardValues = v.InferInput<ReturnType<typeof createRewardSchema>>;

/** A new reward expires when the campaign's Prizes screen closes. */
export function getRewardValues(
  campaign: Campaign,
  reward?: Reward,
): RewardValues {
  return {
    imageUrl: reward?.imageUrl ?? '',
    title: reward?.title ?? '',
    cost: String(reward?.cost ?? ''),
    stock: String(reward?.stock ?? ''),
    expiresAt: reward?.expiresAt ?? campaign.prizesCloseAt,
    perPlayerLimit: String(reward?.perPlayerLimit || ''),
  };
}
