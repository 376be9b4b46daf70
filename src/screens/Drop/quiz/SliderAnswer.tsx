import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SliderField, Text } from '../../../components';
import { useFormat } from '../../../libs/format';
import { spacing } from '../../../libs/theme';
import { AnswerCard } from './AnswerCard';
import { getSliderBounds, type AnswerFormProps } from './answers';

export function SliderAnswer({ question, answer, onChange }: AnswerFormProps) {
  const { t } = useTranslation('drop');
  const { formatNumber } = useFormat();
  const { min, max } = getSliderBounds(question);
  const value = answer?.value ?? min;

  return (
    <AnswerCard>
      <Text aria-hidden variant="display" align="center" tabular>
        {formatNumber(value)}
      </Text>
      <SliderField
        label={t('quiz.sliderLabel')}
        value={value}
        valueText={formatNumber(value)}
        isValueHidden
        min={min}
        max={max}
        onChange={nextValue =>
          onChange({ questionId: question.id, value: Math.round(nextValue) })
        }
      />
      <View aria-hidden style={styles.bounds}>
        <Text variant="footnote" color="textSecondary">
          {formatNumber(min)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {formatNumber(max)}
        </Text>
      </View>
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  bounds: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.lg,
  },
});
