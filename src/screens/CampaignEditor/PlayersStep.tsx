import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../api/types';
import { FormTextField } from '../../components/form/FormTextField';
import type { CampaignValues } from '../../forms/campaignForm';

export function PlayersStep({ campaign }: { campaign?: Campaign }) {
  const { t } = useTranslation('editors');
  const { control } = useFormContext<CampaignValues>();
  const isPublished = campaign && campaign.status !== 'draft';

  return (
    <>
      <FormTextField
        control={control}
        name="slug"
        label={t('campaign.slug')}
        hint={t(isPublished ? 'campaign.slugLocked' : 'campaign.slugHint')}
        icon={isPublished ? 'lock-closed-outline' : 'link-outline'}
        editable={!isPublished}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="pickupInstructions"
        label={t('campaign.pickup')}
        placeholder={t('campaign.pickupPlaceholder')}
        hint={t('campaign.pickupHint')}
        multiline
      />
      <FormTextField
        control={control}
        name="rulesText"
        label={t('campaign.rules')}
        hint={t('campaign.rulesHint')}
        multiline
      />
    </>
  );
}
