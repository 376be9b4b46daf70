import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganizerRewardsQuery } from '../../api/organizerRewards';
import type { Campaign, Reward } from '../../api/types';
import {
  Card,
  CoinAmount,
  EmptyState,
  QueryState,
  RemoteImage,
  SkeletonList,
  StockMeter,
  Text,
} from '../../components';
import { radii, spacing } from '../../libs/theme';

function RewardRow({ reward, onPress }: { reward: Reward; onPress(): void }) {
  return (
    <Card onPress={onPress} style={styles.row}>
      <RemoteImage
        uri={reward.imageUrl}
        seed={reward.id}
        style={styles.image}
      />
      <View style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {reward.title}
        </Text>
        <CoinAmount amount={reward.cost} size="small" />
        <StockMeter reward={reward} />
      </View>
    </Card>
  );
}

export function RewardsSection({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();
  const query = useOrganizerRewardsQuery(campaign.id);

  return (
    <QueryState query={query} skeleton={<SkeletonList itemHeight={120} />}>
      {rewards =>
        rewards.length === 0 ? (
          <EmptyState
            illustration="prizes"
            title={t('rewards.emptyTitle')}
            message={t('rewards.emptyMessage')}
          />
        ) : (
          rewards.map(reward => (
            <RewardRow
              key={reward.id}
              reward={reward}
              onPress={() =>
                navigation.navigate('RewardEditor', { campaign, reward })
              }
            />
          ))
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  image: { width: 96, height: 96, borderRadius: radii.input },
  details: { flex: 1, gap: spacing.xs, paddingRight: spacing.xs },
});
