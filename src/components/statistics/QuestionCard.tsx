import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { Card } from '../Card';
import { RemoteImage } from '../RemoteImage';
import { Text } from '../Text';
import { BarRow } from './BarRow';

/** The distribution of the answers to one question. */
export function QuestionCard({
  question,
}: {
  question: Schemas['QuestionSummary'];
}) {
  const { t } = useTranslation('matchday');
  const { formatNumber, formatPercent } = useFormat();
  const { type, responseCount, averageValue, answers } = question;
  const facts = [
    question.dropTitle,
    t('overview.responses', { count: responseCount }),
    averageValue !== undefined &&
      t('overview.average', { value: formatNumber(averageValue, 1) }),
  ];

  function getAnswerLabel(answer: Schemas['AnswerCount'], index: number) {
    const { minValue = 0, maxValue = 0 } = answer;
    if (type === 'image_choice') {
      const label =
        answer.label || t('overview.picture', { number: index + 1 });
      return answer.isCorrect ? t('overview.correct', { label }) : label;
    }
    if (type !== 'slider') {
      return t(`overview.${type}`, { count: minValue });
    }
    return minValue === maxValue
      ? formatNumber(minValue)
      : t('overview.range', {
          min: formatNumber(minValue),
          max: formatNumber(maxValue),
        });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text variant="bodyStrong">{question.prompt}</Text>
        <Text variant="footnote" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {answers.map((answer, index) => {
        const fraction = responseCount > 0 ? answer.count / responseCount : 0;
        return (
          <BarRow
            key={answer.optionId ?? answer.minValue}
            label={getAnswerLabel(answer, index)}
            value={`${formatNumber(answer.count)} · ${formatPercent(fraction)}`}
            fraction={fraction}
            color={answer.isCorrect ? 'success' : 'accent'}
            leading={
              answer.imageUrl ? (
                <RemoteImage
                  uri={answer.imageUrl}
                  seed={answer.imageUrl}
                  style={styles.image}
                />
              ) : null
            }
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titles: { gap: 2 },
  image: { width: 36, height: 36, borderRadius: spacing.sm },
});
