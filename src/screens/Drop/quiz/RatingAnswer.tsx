import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import { AirbnbRating } from 'react-native-ratings';
import { Text } from '../../../components';
import { dropKindColors, useTheme } from '../../../libs/theme';
import { AnswerCard } from './AnswerCard';
import type { AnswerFormProps } from './answers';

const HEART_IMAGE = require('../../../../assets/ratings/heart.png');
const STAR_IMAGE = require('../../../../assets/ratings/star.png');
const DEFAULT_SCALE_MAX = 5;
const MAX_SYMBOL_SIZE = 54;
/** The screen's and the card's padding, and the library's margins between symbols. */
const HORIZONTAL_INSET = 104;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Hearts or stars. The library's symbols have no labels, so screen readers get one adjustable control. */
export function RatingAnswer({ question, answer, onChange }: AnswerFormProps) {
  const { t } = useTranslation('drop');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const max = question.scaleMax ?? DEFAULT_SCALE_MAX;
  const value = answer?.value ?? 0;
  const isHearts = question.type === 'hearts';
  const valueText =
    value > 0
      ? t(isHearts ? 'quiz.hearts' : 'quiz.stars', { value, max })
      : t('quiz.notRated');

  function changeValue(nextValue: number) {
    onChange({
      questionId: question.id,
      value: Math.min(max, Math.max(1, nextValue)),
    });
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    changeValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  // The library reads `unSelectedColor`, but its types omit it.
  const symbolProps = {
    starImage: isHearts ? HEART_IMAGE : STAR_IMAGE,
    unSelectedColor: colors.inputBorder,
  };

  return (
    <AnswerCard>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={question.prompt}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
      >
        <View aria-hidden>
          <AirbnbRating
            {...symbolProps}
            count={max}
            defaultRating={value}
            showRating={false}
            size={Math.min(MAX_SYMBOL_SIZE, (width - HORIZONTAL_INSET) / max)}
            selectedColor={isHearts ? dropKindColors.moment : colors.accent}
            onFinishRating={changeValue}
          />
        </View>
      </View>
      <Text
        aria-hidden
        variant="bodyStrong"
        color={value > 0 ? 'text' : 'textSecondary'}
        align="center"
      >
        {valueText}
      </Text>
    </AnswerCard>
  );
}
