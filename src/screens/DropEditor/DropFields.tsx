import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '../../api/limits.gen';
import { REFERRAL_COINS } from '../../api/referrals';
import { SliderField, TextField } from '../../components';
import { FormTextField } from '../../components/form/FormTextField';
import { ImageField } from '../../components/form/ImageField';
import { useField } from '../../components/form/useField';
import type { DropValues } from '../../forms/dropForm';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { KindField } from './KindField';
import { ModelField } from './ModelField';
import { QuizBuilder } from './QuizBuilder';

const RADIUS_STEP_M = 5;

function RadiusField() {
  const { t } = useTranslation('editors');
  const { formatDistance } = useFormat();
  const { control } = useFormContext<DropValues>();
  const field = useField<DropValues, number>({ control, name: 'radiusM' });

  return (
    <SliderField
      {...field}
      label={t('drop.radius')}
      min={limits.DropRadiusM.minimum}
      max={limits.DropRadiusM.maximum}
      step={RADIUS_STEP_M}
      valueText={formatDistance(field.value)}
    />
  );
}

/** `isLocked` fixes the kind and the structure of the quiz, once a player has completed the drop. */
export function DropFields({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation('editors');
  const { control } = useFormContext<DropValues>();
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      <KindField isLocked={isLocked} />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="title"
          label={t('drop.title')}
          placeholder={t(`drop.titlePlaceholder.${kind}`)}
          containerStyle={styles.title}
        />
        {kind === 'moment' ? (
          <TextField
            label={t('drop.coins')}
            value={String(REFERRAL_COINS)}
            icon="lock-closed-outline"
            editable={false}
            containerStyle={styles.coins}
          />
        ) : (
          <FormTextField
            control={control}
            name="coins"
            label={t('drop.coins')}
            inputMode="numeric"
            containerStyle={styles.coins}
          />
        )}
      </View>
      <RadiusField />
      {(kind === 'collectible' || kind === 'showcase') && <ModelField />}
      {kind === 'quiz' && <QuizBuilder isLocked={isLocked} />}
      {kind === 'moment' && (
        <ImageField
          control={control}
          name="overlayUrl"
          label={t('drop.overlay')}
          hint={t('drop.overlayHint')}
          aspectRatio={2}
          resizeMode="contain"
          isOptional
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 2 },
  coins: { flex: 1 },
});
