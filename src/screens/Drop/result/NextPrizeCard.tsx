import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRedemptionsQuery } from '../../../api/redemptions';
import { useRewardsQuery } from '../../../api/rewards';
import { Card, ProgressBar, RemoteImage, Text } from '../../../components';
import {
  getRewardAvailability,
  type RewardAvailability,
} from '../../../libs/rules/rewardAvailability';
import { radii, spacing } from '../../../libs/theme';
import { useServerTime } from '../../../stores/useServerTime';
import { selectNextPrize } from './selectNextPrize';

const ATTAINABLE: readonly RewardAvailability[] = [
  'affordable',
  'tooFewCoins',
  'symbolic',
];

interface NextPrizeCardProps {
  campaignId: string;
  coinBalance: number;
  addedCoins: number;
}

export function NextPrizeCard({
  campaignId,
  coinBalance,
  addedCoins,
}: NextPrizeCardProps) {
  const { t } = useTranslation('drop');
  const { data: rewards = [] } = useRewardsQuery(campaignId);
  const { data: redemptions = [] } = useRedemptionsQuery();
  const now = useServerTime();
  const attainableRewards = rewards.filter(reward =>
    ATTAINABLE.includes(
      getRewardAvailability(reward, { coinBalance, redemptions, now }),
    ),
  );
  const prize = selectNextPrize(attainableRewards, coinBalance, addedCoins);
  if (!prize) {
    return null;
  }
  const { title, cost } = prize;

  return (
    <Card style={styles.card}>
      <RemoteImage uri={prize.imageUrl} seed={prize.id} style={styles.image} />
      <View style={styles.progress}>
        <Text variant="subheadStrong">
          {cost > coinBalance
            ? t('nextPrize.missing', { title, count: cost - coinBalance })
            : t('nextPrize.affordable', { title })}
        </Text>
        <ProgressBar value={coinBalance} max={cost} label={title} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 48, height: 48, borderRadius: radii.input },
  progress: { flex: 1, gap: spacing.sm },
});
