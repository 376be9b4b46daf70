import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormTextField } from '../../components/form/FormTextField';
import { ImageField } from '../../components/form/ImageField';
import type { RewardValues } from '../../forms/rewardForm';

export function RewardFields({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation('editors');
  const { control } = useFormContext<RewardValues>();

  return (
    <>
      <ImageField
        control={control}
        name="imageUrl"
        label={t('reward.image')}
        aspectRatio={2}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('reward.title')}
        placeholder={t('reward.titlePlaceholder')}
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="cost"
          label={t('reward.cost')}
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="stock"
          label={t('reward.stock')}
          inputMode="numeric"
        />
      </FieldPair>
      <DateTimeField
        control={control}
        name="expiresAt"
        label={t('reward.expiresAt')}
        hint={t('reward.expiryHint')}
        timeZone={timeZone}
      />
      <FormTextField
        control={control}
        name="perPlayerLimit"
        label={t('reward.perPlayerLimit')}
        placeholder={t('reward.noLimit')}
        inputMode="numeric"
      />
    </>
  );
}
