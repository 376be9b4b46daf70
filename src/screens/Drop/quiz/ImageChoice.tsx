import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, RemoteImage, Touchable } from '../../../components';
import { radii, spacing, useTheme } from '../../../libs/theme';
import type { AnswerFormProps } from './answers';

const RING_WIDTH = 3;

export function ImageChoice({ question, answer, onChange }: AnswerFormProps) {
  const { t } = useTranslation('drop');
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={question.prompt} style={styles.grid}>
      {question.options?.map(({ id, imageUrl, label }, index) => {
        const isSelected = id === answer?.optionId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={label || t('quiz.option', { number: index + 1 })}
            aria-checked={isSelected}
            onPress={() => onChange({ questionId: question.id, optionId: id })}
            style={[
              styles.option,
              { borderColor: isSelected ? colors.text : colors.background },
            ]}
          >
            <RemoteImage
              uri={imageUrl}
              seed={id}
              icon="image"
              style={styles.image}
            />
            {isSelected && (
              <View style={[styles.check, { backgroundColor: colors.inverse }]}>
                <Icon name="checkmark" size={18} color="onInverse" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -2 * RING_WIDTH,
  },
  option: {
    width: '50%',
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.card + 2 * RING_WIDTH,
  },
  image: { aspectRatio: 1, borderRadius: radii.card },
  check: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
