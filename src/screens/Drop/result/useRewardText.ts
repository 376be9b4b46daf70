import { useTranslation } from 'react-i18next';
import type { DropContent, DropOutcome } from '../dropSession';

export type RewardOutcome = Extract<
  DropOutcome,
  { type: 'awarded' | 'queued' | 'previewed' }
>;

/** Words a finished drop. `coins` is 0 for a moment, which pays when a friend joins. */
export function useRewardText(drop: DropContent, outcome: RewardOutcome) {
  const { t } = useTranslation('drop');
  const { kind, title } = drop;

  if (kind === 'moment') {
    return {
      coins: 0,
      headline: t('result.momentHeadline'),
      caption: t('result.moment', { count: drop.coins }),
    };
  }
  const coins = outcome.type === 'awarded' ? outcome.coins : drop.coins;
  const isPartialScore = kind === 'quiz' && coins < drop.coins;
  return {
    coins,
    headline:
      coins > 0 ? t('result.coins', { count: coins }) : t('result.noCoins'),
    caption: isPartialScore
      ? t('result.partialQuiz', { coins, total: drop.coins })
      : t(`result.${kind}`, { title }),
  };
}
