import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRedemptionsQuery } from '../../api/redemptions';
import { useRewardsQuery } from '../../api/rewards';
import type { Membership, Reward } from '../../api/types';
import { useErrorMessages } from '../../api/useErrorMessages';
import { Banner, CoinAmount, PendingCoinsNote, Text } from '../../components';
import { useFormat } from '../../libs/format';
import {
  getClaimDeadline,
  getRewardAvailability,
} from '../../libs/rules/rewardAvailability';
import { spacing } from '../../libs/theme';
import { HOUR_MS } from '../../libs/units';
import { ClaimSheet } from './ClaimSheet';
import { RewardCard } from './RewardCard';
import { RewardGrid, RewardGridSkeleton } from './RewardGrid';

const CLOSING_SOON_MS = 48 * HOUR_MS;

interface CampaignRewardsProps {
  membership: Membership;
  now: number;
}

export function CampaignRewards({ membership, now }: CampaignRewardsProps) {
  const { campaign, coinBalance, isBlocked } = membership;
  const { t } = useTranslation(['prizes', 'common', 'errors']);
  const { formatDate, formatDuration } = useFormat();
  const { getErrorMessage } = useErrorMessages();
  const { data: rewards, error, refetch } = useRewardsQuery(campaign.id);
  const { data: redemptions = [] } = useRedemptionsQuery();
  const [selectedReward, setSelectedReward] = useState<Reward>();
  const deadline = getClaimDeadline(campaign, rewards ?? [], now);
  const remainingMs = deadline - now;

  function renderRewards() {
    if (isBlocked) {
      return <Banner icon="ban" message={t('errors:code.player_blocked')} />;
    }
    if (!rewards) {
      return error ? (
        <Banner
          icon="cloud-offline-outline"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: () => void refetch() }}
        />
      ) : (
        <RewardGridSkeleton />
      );
    }
    if (rewards.length === 0) {
      return <Banner icon="gift-outline" message={t('noRewards')} />;
    }
    return (
      <RewardGrid>
        {rewards.map(reward => (
          <RewardCard
            key={reward.id}
            reward={reward}
            coinBalance={coinBalance}
            availability={getRewardAvailability(reward, {
              coinBalance,
              redemptions,
              now,
            })}
            onClaim={() => setSelectedReward(reward)}
          />
        ))}
      </RewardGrid>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong">
            {campaign.name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {campaign.isDemo
              ? t('demoSubtitle')
              : t('claimBy', {
                  date: formatDate(deadline, campaign.timeZone),
                })}
          </Text>
        </View>
        <CoinAmount amount={coinBalance} />
      </View>
      <PendingCoinsNote campaignId={campaign.id} />
      {remainingMs < CLOSING_SOON_MS && (
        <Banner
          tone="accent"
          icon="time"
          message={t('closingSoon', { duration: formatDuration(remainingMs) })}
        />
      )}
      {renderRewards()}
      {selectedReward && (
        <ClaimSheet
          reward={selectedReward}
          membership={membership}
          onClose={() => setSelectedReward(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
