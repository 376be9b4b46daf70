import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRewardsQuery } from '../../api/rewards';
import type { Reward } from '../../api/types';
import {
  Card,
  CoinAmount,
  RemoteImage,
  SectionTitle,
  Skeleton,
  Text,
} from '../../components';
import { radii, spacing } from '../../libs/theme';

function RewardTile({ reward }: { reward: Reward }) {
  return (
    <Card padded={false} style={styles.tile}>
      <RemoteImage
        uri={reward.imageUrl}
        seed={reward.id}
        style={styles.image}
      />
      <View style={styles.caption}>
        <Text variant="subheadStrong" numberOfLines={2}>
          {reward.title}
        </Text>
        <CoinAmount amount={reward.cost} size="small" />
      </View>
    </Card>
  );
}

/** The rewards on offer, most valuable first. Joining does not depend on them loading. */
export function RewardCarousel({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation('join');
  const { data: rewards, isPending } = useRewardsQuery(campaignId);

  if (isPending) {
    return <Skeleton height={144} radius={radii.card} />;
  }
  if (!rewards?.length) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle title={t('prizes')} />
      <FlatList
        horizontal
        // A keyboard can scroll the list only if it takes focus, as its tiles do not.
        tabIndex={0}
        data={[...rewards].reverse()}
        renderItem={({ item }) => <RewardTile reward={item} />}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.tiles}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  list: { marginHorizontal: -spacing.screen },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.screen },
  tile: { flexGrow: 1, width: 132 },
  image: { height: 88 },
  caption: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
