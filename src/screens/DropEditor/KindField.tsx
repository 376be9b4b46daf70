import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REFERRAL_COINS } from '../../api/referrals';
import type { DropKind } from '../../api/types';
import { DropKindIcon, Field, Text, Touchable } from '../../components';
import { ErrorAnchor } from '../../components/form/ErrorAnchor';
import { useField } from '../../components/form/useField';
import type { DropValues } from '../../forms/dropForm';
import {
  dropKindColors,
  fixedColors,
  radii,
  spacing,
  useTheme,
} from '../../libs/theme';

const KINDS = ['collectible', 'quiz', 'showcase', 'moment'] as const;

export function KindField({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation(['editors', 'common']);
  const { colors } = useTheme();
  const { control, clearErrors } = useFormContext<DropValues>();
  const { value, onChange, error } = useField<DropValues, DropKind>({
    control,
    name: 'kind',
  });
  const hint = isLocked
    ? t('drop.kindLocked')
    : t(`drop.kindHint.${value}`, { coins: REFERRAL_COINS });

  function selectKind(kind: DropKind) {
    clearErrors('questions');
    onChange(kind);
  }

  return (
    <ErrorAnchor error={error}>
      <Field hint={hint} error={error}>
        <View role="radiogroup" aria-label={t('drop.kind')} style={styles.row}>
          {KINDS.map(kind => {
            const isSelected = kind === value;
            const color = isSelected ? fixedColors.charcoal : colors.text;
            const backgroundColor = isSelected
              ? dropKindColors[kind]
              : colors.surface;
            return (
              <Touchable
                key={kind}
                role="radio"
                aria-label={t(`common:dropKind.${kind}`)}
                aria-checked={isSelected}
                disabled={isLocked}
                onPress={() => selectKind(kind)}
                style={[
                  styles.tile,
                  { backgroundColor },
                  isLocked && !isSelected && styles.disabled,
                ]}
              >
                <DropKindIcon kind={kind} tint={color} />
                <Text variant="captionStrong" style={{ color }}>
                  {t(`common:dropKind.${kind}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Field>
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  disabled: { opacity: 0.4 },
});
