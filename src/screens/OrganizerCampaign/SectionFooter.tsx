import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../api/types';
import { Button } from '../../components';
import { PublishButton } from './PublishButton';
import type { Section } from './sections';

interface SectionFooterProps {
  campaign: Campaign;
  section: Section;
}

/** The primary action of each section. */
export function SectionFooter({ campaign, section }: SectionFooterProps) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();

  if (section === 'overview' && campaign.status === 'draft') {
    return <PublishButton campaign={campaign} />;
  }
  if (section === 'overview' && !campaign.isDemo) {
    return (
      <Button
        label={t('scanPrizeCode')}
        icon="scan"
        onPress={() =>
          navigation.navigate('Fulfilment', { campaignId: campaign.id })
        }
      />
    );
  }
  if (section === 'drops' && campaign.status !== 'ended') {
    return (
      <Button
        label={t('drops.add')}
        icon="add"
        onPress={() => navigation.navigate('DropEditor', { campaign })}
      />
    );
  }
  if (section === 'rewards') {
    return (
      <Button
        label={t('rewards.add')}
        icon="add"
        onPress={() => navigation.navigate('RewardEditor', { campaign })}
      />
    );
  }
  return null;
}
