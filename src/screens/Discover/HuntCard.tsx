import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Membership } from '../../api/types';
import {
  CampaignCover,
  CampaignPhaseBadge,
  Card,
  CoinAmount,
  PendingCoinsNote,
  ProgressBar,
  Text,
} from '../../components';
import { spacing } from '../../libs/theme';

interface HuntCardProps {
  membership: Membership;
  onPress(): void;
}

export function HuntCard({ membership, onPress }: HuntCardProps) {
  const { t } = useTranslation('discover');
  const { campaign, coinBalance, completedDropCount, dropCount } = membership;
  const progressText = t('dropProgress', {
    completedCount: completedDropCount,
    count: dropCount,
  });

  return (
    <Card onPress={onPress} padded={false}>
      <CampaignCover
        slug={campaign.slug}
        imageUrl={campaign.coverImageUrl}
        style={styles.cover}
      >
        <CampaignPhaseBadge campaign={campaign} style={styles.badge} />
      </CampaignCover>
      <View style={styles.body}>
        <View style={styles.row}>
          <View style={styles.fill}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {campaign.name}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {campaign.organizerName}
            </Text>
          </View>
          <CoinAmount amount={coinBalance} />
        </View>
        <View style={styles.row}>
          <ProgressBar
            value={completedDropCount}
            max={dropCount}
            label={t('dropsFound')}
            valueText={progressText}
            style={styles.fill}
          />
          <Text variant="footnote" color="textSecondary" tabular aria-hidden>
            {progressText}
          </Text>
        </View>
        <PendingCoinsNote campaignId={campaign.id} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 124 },
  badge: { margin: spacing.md },
  body: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
