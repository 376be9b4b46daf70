import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, Text, Touchable } from '../../components';
import { FormTextField } from '../../components/form/FormTextField';
import { ImageField } from '../../components/form/ImageField';
import type { DropValues } from '../../forms/dropForm';
import { EMPTY_OPTION, OPTION_LIMITS } from '../../forms/questionForm';
import { sizes, spacing } from '../../libs/theme';

interface CorrectToggleProps {
  number: number;
  isCorrect: boolean;
  onPress(): void;
}

function CorrectToggle({ number, isCorrect, onPress }: CorrectToggleProps) {
  const { t } = useTranslation('editors');
  const color = isCorrect ? 'success' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-label={t('quiz.optionIsCorrect', { number })}
      aria-checked={isCorrect}
      onPress={onPress}
      style={styles.toggle}
    >
      <Icon
        name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
        color={color}
      />
      <Text variant="subheadStrong" color={color} style={styles.toggleLabel}>
        {t('quiz.correct')}
      </Text>
    </Touchable>
  );
}

interface OptionListProps {
  questionIndex: number;
  isLocked: boolean;
}

/** The pictures of an image choice, of which at most one is correct. */
export function OptionList({ questionIndex, isLocked }: OptionListProps) {
  const { t } = useTranslation('editors');
  const { control, setValue } = useFormContext<DropValues>();
  const name = `questions.${questionIndex}.options` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const options = useWatch({ control, name }) ?? [];
  const correctIndex = options.findIndex(({ isCorrect }) => isCorrect);

  function toggleCorrect(selectedIndex: number) {
    fields.forEach((_field, index) =>
      setValue(
        `${name}.${index}.isCorrect`,
        index === selectedIndex && index !== correctIndex,
        { shouldDirty: true },
      ),
    );
  }

  return (
    <>
      <View style={styles.grid}>
        {fields.map(({ id }, index) => (
          <View key={id} style={styles.option}>
            <ImageField
              control={control}
              name={`${name}.${index}.imageUrl`}
              label={t('quiz.option', { number: index + 1 })}
              aspectRatio={1.25}
            />
            <FormTextField
              control={control}
              name={`${name}.${index}.label`}
              label=""
              aria-label={t('quiz.optionLabel', { number: index + 1 })}
              placeholder={t('quiz.optionPlaceholder')}
            />
            <View style={styles.optionActions}>
              <CorrectToggle
                number={index + 1}
                isCorrect={index === correctIndex}
                onPress={() => toggleCorrect(index)}
              />
              {!isLocked && fields.length > OPTION_LIMITS.minItems && (
                <IconButton
                  icon="close"
                  label={t('quiz.removeOption', { number: index + 1 })}
                  color="textSecondary"
                  onPress={() => remove(index)}
                />
              )}
            </View>
          </View>
        ))}
      </View>
      <Text variant="footnote" color="textSecondary">
        {t(correctIndex < 0 ? 'quiz.unscored' : 'quiz.scored')}
      </Text>
      {!isLocked && fields.length < OPTION_LIMITS.maxItems && (
        <Button
          label={t('quiz.addOption')}
          icon="add"
          variant="secondary"
          compact
          onPress={() => append({ ...EMPTY_OPTION }, { shouldFocus: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.md,
  },
  option: { width: '48%', gap: 6 },
  optionActions: { flexDirection: 'row', marginTop: -6 },
  toggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  toggleLabel: { flexShrink: 1 },
});
