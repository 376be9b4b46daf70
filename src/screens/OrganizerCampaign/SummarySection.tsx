import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Campaign } from '../../api/types';
import { Button, CampaignStatusBadge } from '../../components';
import { spacing } from '../../libs/theme';
import { CampaignActions } from './CampaignActions';
import { OverviewSection } from './OverviewSection';
import { PublishChecklist } from './PublishChecklist';
import type { Section } from './sections';

interface SummarySectionProps {
  campaign: Campaign;
  onSelectSection(section: Section): void;
}

/** The first tab: the status, then a draft's checklist or a published campaign's figures. */
export function SummarySection({
  campaign,
  onSelectSection,
}: SummarySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <View style={styles.statusRow}>
        <CampaignStatusBadge campaign={campaign} style={styles.badge} />
        <Button
          label={t('edit')}
          variant="text"
          compact
          onPress={() => navigation.navigate('CampaignEditor', { campaign })}
        />
      </View>
      {campaign.status === 'draft' ? (
        <PublishChecklist
          campaign={campaign}
          onSelectSection={onSelectSection}
        />
      ) : (
        <OverviewSection campaign={campaign} />
      )}
      {!campaign.isDemo && <CampaignActions campaign={campaign} />}
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  badge: { flexShrink: 1, alignSelf: 'center' },
});
