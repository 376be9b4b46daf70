import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../../api/types';
import { useIsOnline } from '../../../api/useIsOnline';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  StepIndicator,
  Text,
  useAnnouncement,
} from '../../../components';
import { spacing } from '../../../libs/theme';
import { useServices } from '../../../services/ServicesContext';
import { DropHeader } from '../DropHeader';
import type { DropSession } from '../dropSession';
import { getInitialAnswer, type Answer, type AnswerFormProps } from './answers';
import { ImageChoice } from './ImageChoice';
import { LeaveQuizDialog } from './LeaveQuizDialog';
import { RatingAnswer } from './RatingAnswer';
import { SliderAnswer } from './SliderAnswer';

const formsByType: Record<Question['type'], ComponentType<AnswerFormProps>> = {
  image_choice: ImageChoice,
  hearts: RatingAnswer,
  stars: RatingAnswer,
  slider: SliderAnswer,
};

/** One question at a time. The answers stay in place when submitting fails. */
export function QuizDrop({ session }: { session: DropSession }) {
  const { t } = useTranslation(['drop', 'common']);
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const { questions } = session.drop;
  const [index, setIndex] = useState(0);
  const [answersById, setAnswersById] = useState<Record<string, Answer>>({});
  const question = questions[index];
  const header = <DropHeader session={session} />;
  useAnnouncement(question?.prompt);

  if (!question) {
    return (
      <Screen header={header}>
        <EmptyState illustration="search" title={t('quiz.noQuestions')} />
      </Screen>
    );
  }

  const getAnswer = (item: Question) =>
    answersById[item.id] ?? getInitialAnswer(item);
  const answer = getAnswer(question);
  const AnswerForm = formsByType[question.type];
  const isPreview = session.campaignId === null;
  const isLast = index === questions.length - 1;
  const needsConnection = !isOnline && !isPreview;
  const step = { current: index + 1, total: questions.length };

  function changeAnswer(nextAnswer: Answer) {
    haptics.triggerFeedback('selection');
    setAnswersById(current => ({
      ...current,
      [nextAnswer.questionId]: nextAnswer,
    }));
  }

  function advanceQuiz() {
    if (isLast) {
      session.submit(questions.flatMap(item => getAnswer(item) ?? []));
    } else {
      setIndex(index + 1);
    }
  }

  const footer = (
    <>
      {needsConnection && (
        <Banner icon="cloud-offline" message={t('quiz.needsConnection')} />
      )}
      {session.errorMessage && !needsConnection ? (
        <Banner
          tone="danger"
          title={t('quiz.failed')}
          message={session.errorMessage}
        />
      ) : null}
      <View style={styles.buttons}>
        {index > 0 && (
          <Button
            label={t('common:back')}
            variant="secondary"
            disabled={session.isSubmitting}
            onPress={() => setIndex(index - 1)}
            style={styles.back}
          />
        )}
        <Button
          label={isLast ? t('quiz.submit') : t('common:next')}
          disabled={!answer || (isLast && needsConnection)}
          loading={session.isSubmitting}
          onPress={advanceQuiz}
          style={styles.next}
        />
      </View>
    </>
  );

  return (
    <>
      {/* The key resets the scroll position for each question. */}
      <Screen key={question.id} header={header} footer={footer}>
        <StepIndicator {...step} />
        <View style={styles.prompt}>
          <Text variant="subhead" color="textSecondary">
            {t('quiz.step', step)}
          </Text>
          <Text role="heading" variant="title">
            {question.prompt}
          </Text>
        </View>
        <AnswerForm
          question={question}
          answer={answer}
          onChange={changeAnswer}
        />
      </Screen>
      <LeaveQuizDialog
        hasUnsentAnswers={
          !isPreview && !session.outcome && Object.keys(answersById).length > 0
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs, marginTop: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  back: { flex: 1 },
  next: { flex: 2 },
});
