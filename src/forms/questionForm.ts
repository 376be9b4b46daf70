import * as v from 'valibot';
import { limits } from '../api/limits.gen';
import type { Question, Schemas } from '../api/types';
import type { FieldRules } from './fieldRules';

interface OptionValues {
  imageUrl: string;
  label: string;
  isCorrect: boolean;
}

/** Holds the fields of every type. The schema reads only those that `type` uses. */
export interface QuestionValues {
  type: Question['type'];
  prompt: string;
  options: OptionValues[];
  sliderMin: string;
  sliderMax: string;
}

export const OPTION_LIMITS = limits.QuestionInput.options;

export const EMPTY_OPTION: OptionValues = {
  imageUrl: '',
  label: '',
  isCorrect: false,
};

export function createQuestionSchema(rules: FieldRules) {
  const { t } = rules;
  const prompt = rules.createTextRule(limits.QuestionPrompt);
  const sliderValue = rules.createIntegerRule(limits.SliderValue);
  const option = v.object({
    imageUrl: rules.requiredImage,
    label: rules.createTextRule(limits.QuestionOptionInput.label),
    isCorrect: v.boolean(),
  });
  const optionCountMessage = t('rule.optionCount', OPTION_LIMITS);

  return v.pipe(
    v.variant('type', [
      v.object({ type: v.picklist(['hearts', 'stars']), prompt }),
      v.object({
        type: v.literal('image_choice'),
        prompt,
        options: v.pipe(
          v.array(option),
          v.minLength(OPTION_LIMITS.minItems, optionCountMessage),
          v.maxLength(OPTION_LIMITS.maxItems, optionCountMessage),
        ),
      }),
      v.pipe(
        v.object({
          type: v.literal('slider'),
          prompt,
          sliderMin: sliderValue,
          sliderMax: sliderValue,
        }),
        v.forward(
          v.partialCheck(
            [['sliderMin'], ['sliderMax']],
            ({ sliderMin, sliderMax }) => sliderMin < sliderMax,
            t('errors:field.invalid_range'),
          ),
          ['sliderMax'],
        ),
      ),
    ]),
    v.transform((question): Schemas['QuestionInput'] => {
      if (question.type !== 'image_choice') {
        return question;
      }
      const { options } = question;
      const correctIndex = options.findIndex(({ isCorrect }) => isCorrect);
      return {
        ...question,
        options: options.map(({ imageUrl, label }) => ({ imageUrl, label })),
        correctOptionIndex: correctIndex < 0 ? undefined : correctIndex,
      };
    }),
  );
}

export function getNewQuestionValues(type: Question['type']): QuestionValues {
  const optionCount = type === 'image_choice' ? OPTION_LIMITS.minItems : 0;
  return {
    type,
    prompt: '',
    options: Array.from({ length: optionCount }, () => ({ ...EMPTY_OPTION })),
    sliderMin: '0',
    sliderMax: '10',
  };
}

export function getQuestionValues(question: Question): QuestionValues {
  return {
    type: question.type,
    prompt: question.prompt,
    options: (question.options ?? []).map(({ id, imageUrl, label = '' }) => ({
      imageUrl,
      label,
      isCorrect: id === question.correctOptionId,
    })),
    sliderMin: String(question.sliderMin ?? ''),
    sliderMax: String(question.sliderMax ?? ''),
  };
}
