import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Question } from '../../api/types';
import { Icon, IconButton, Text } from '../../components';
import { FieldPair } from '../../components/form/FieldPair';
import { FormTextField } from '../../components/form/FormTextField';
import type { DropValues } from '../../forms/dropForm';
import { radii, sizes, spacing, useTheme } from '../../libs/theme';
import { OptionList } from './OptionList';
import { QUESTION_TYPE_ICONS } from './questionTypes';

/** The number pad of iOS has no minus sign. */
const SIGNED_NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface QuestionCardProps {
  type: Question['type'];
  index: number;
  isLast: boolean;
  isLocked: boolean;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

export function QuestionCard({
  type,
  index,
  isLast,
  isLocked,
  onMove,
  onRemove,
}: QuestionCardProps) {
  const { t } = useTranslation('editors');
  const { colors } = useTheme();
  const { control } = useFormContext<DropValues>();
  const number = index + 1;

  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <View style={styles.header}>
        <Icon name={QUESTION_TYPE_ICONS[type]} color="accentText" />
        <Text variant="subheadStrong" style={styles.type}>
          {t(`quiz.type.${type}`)}
        </Text>
        {!isLocked && (
          <>
            <IconButton
              icon="arrow-up"
              label={t('quiz.moveUp', { number })}
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('quiz.moveDown', { number })}
              disabled={isLast}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              icon="trash-outline"
              label={t('quiz.remove', { number })}
              color="danger"
              onPress={onRemove}
            />
          </>
        )}
      </View>
      <FormTextField
        control={control}
        name={`questions.${index}.prompt`}
        label={t('quiz.prompt', { number })}
        placeholder={t(`quiz.promptPlaceholder.${type}`)}
      />
      {type === 'image_choice' && (
        <OptionList questionIndex={index} isLocked={isLocked} />
      )}
      {type === 'slider' && (
        <FieldPair>
          <FormTextField
            control={control}
            name={`questions.${index}.sliderMin`}
            dependentField={`questions.${index}.sliderMax`}
            label={t('quiz.sliderMin')}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
            editable={!isLocked}
          />
          <FormTextField
            control={control}
            name={`questions.${index}.sliderMax`}
            label={t('quiz.sliderMax')}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
            editable={!isLocked}
          />
        </FieldPair>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  type: { flex: 1, marginLeft: spacing.sm },
});
