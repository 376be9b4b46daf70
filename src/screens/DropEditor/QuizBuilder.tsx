import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  ConfirmDialog,
  Field,
  SectionTitle,
  Text,
} from '../../components';
import { ErrorAnchor } from '../../components/form/ErrorAnchor';
import { MAX_QUESTION_COUNT, type DropValues } from '../../forms/dropForm';
import {
  getNewQuestionValues,
  type QuestionValues,
} from '../../forms/questionForm';
import { spacing } from '../../libs/theme';
import { QuestionCard } from './QuestionCard';
import { QUESTION_TYPE_ICONS, QUESTION_TYPES } from './questionTypes';

export function QuizBuilder({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation('editors');
  const { control, formState, clearErrors, getValues } =
    useFormContext<DropValues>();
  const { fields, append, remove, move } = useFieldArray({
    control,
    name: 'questions',
  });
  const [removalIndex, setRemovalIndex] = useState<number>();
  const listError = formState.errors.questions;
  const error = listError?.root?.message ?? listError?.message;
  const canAdd = !isLocked && fields.length < MAX_QUESTION_COUNT;

  function addQuestion(type: QuestionValues['type']) {
    if (error) {
      clearErrors('questions');
    }
    append(getNewQuestionValues(type), { shouldFocus: false });
  }

  function moveQuestion(index: number, targetIndex: number) {
    move(index, targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('quiz.moved', { number: targetIndex + 1, total: fields.length }),
    );
  }

  function requestRemoval(index: number) {
    const { prompt, options } = getValues(`questions.${index}`);
    if (prompt || options.some(({ imageUrl, label }) => imageUrl || label)) {
      setRemovalIndex(index);
    } else {
      remove(index);
    }
  }

  function confirmRemoval() {
    remove(removalIndex);
    setRemovalIndex(undefined);
  }

  return (
    <>
      <SectionTitle
        title={t('quiz.title')}
        right={
          <Text variant="subhead" color="textSecondary" tabular>
            {t('quiz.count', { used: fields.length, max: MAX_QUESTION_COUNT })}
          </Text>
        }
      />
      {isLocked && (
        <Banner icon="lock-closed-outline" message={t('quiz.locked')} />
      )}
      {fields.map(({ id, type }, index) => (
        <QuestionCard
          key={id}
          type={type}
          index={index}
          isLast={index === fields.length - 1}
          isLocked={isLocked}
          onMove={targetIndex => moveQuestion(index, targetIndex)}
          onRemove={() => requestRemoval(index)}
        />
      ))}
      <ErrorAnchor error={error}>
        <Field label={canAdd ? t('quiz.addQuestion') : undefined} error={error}>
          {canAdd && (
            <View style={styles.types}>
              {QUESTION_TYPES.map(type => (
                <Button
                  key={type}
                  label={t(`quiz.type.${type}`)}
                  aria-label={t('quiz.addType', {
                    type: t(`quiz.type.${type}`),
                  })}
                  icon={QUESTION_TYPE_ICONS[type]}
                  variant="secondary"
                  compact
                  onPress={() => addQuestion(type)}
                  style={styles.type}
                />
              ))}
            </View>
          )}
        </Field>
      </ErrorAnchor>
      {removalIndex !== undefined && (
        <ConfirmDialog
          visible
          title={t('quiz.removalTitle', { number: removalIndex + 1 })}
          message={getValues(`questions.${removalIndex}.prompt`)}
          confirmLabel={t('quiz.confirmRemoval')}
          destructive
          onConfirm={confirmRemoval}
          onCancel={() => setRemovalIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  type: { flexGrow: 1, flexBasis: '40%' },
});
