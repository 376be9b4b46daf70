import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Campaign } from '../../api/types';
import {
  CampaignCover,
  CampaignStatusBadge,
  Card,
  Icon,
  Text,
} from '../../components';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';

interface ManagedCampaignCardProps {
  campaign: Campaign;
  onPress(): void;
}

export function ManagedCampaignCard({
  campaign,
  onPress,
}: ManagedCampaignCardProps) {
  const { t } = useTranslation('organizer');
  const { formatDateRange } = useFormat();
  const facts = campaign.isDemo
    ? [campaign.organizerName]
    : [
        campaign.areaName,
        formatDateRange(campaign.startsAt, campaign.endsAt, campaign.timeZone),
        t('dropCount', { count: campaign.dropCount }),
      ];

  return (
    <Card padded={false} onPress={onPress}>
      <CampaignCover
        slug={campaign.slug}
        imageUrl={campaign.coverImageUrl}
        style={styles.cover}
      >
        <CampaignStatusBadge campaign={campaign} tone="overlay" />
      </CampaignCover>
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="heading" numberOfLines={2}>
            {campaign.name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 136, padding: spacing.md },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  labels: { flex: 1, gap: 2 },
});
