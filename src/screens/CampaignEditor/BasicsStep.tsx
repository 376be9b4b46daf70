import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../api/types';
import { FormTextField } from '../../components/form/FormTextField';
import { ImageField } from '../../components/form/ImageField';
import { OrganizerTypeField } from '../../components/form/OrganizerTypeField';
import { suggestSlug, type CampaignValues } from '../../forms/campaignForm';

export function BasicsStep({ campaign }: { campaign?: Campaign }) {
  const { t } = useTranslation('editors');
  const { control, getValues, setValue, clearErrors } =
    useFormContext<CampaignValues>();

  /** The slug of a new campaign follows its name until the organizer edits the slug. */
  function updateSuggestedSlug(name: string) {
    if (!campaign && getValues('slug') === suggestSlug(getValues('name'))) {
      setValue('slug', suggestSlug(name));
      clearErrors('slug');
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('campaign.name')}
        placeholder={t('campaign.namePlaceholder')}
        autoCapitalize="words"
        onChangeText={updateSuggestedSlug}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('campaign.description')}
        placeholder={t('campaign.descriptionPlaceholder')}
        multiline
      />
      <FormTextField
        control={control}
        name="organizerName"
        label={t('campaign.organizerName')}
        autoCapitalize="words"
      />
      <OrganizerTypeField control={control} name="organizerType" />
      <ImageField
        control={control}
        name="coverImageUrl"
        label={t('campaign.cover')}
        hint={t('campaign.coverHint')}
        aspectRatio={2.4}
        isOptional
      />
    </>
  );
}
