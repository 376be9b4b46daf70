import type { Question, Schemas } from '../../../api/types';

export type Answer = Schemas['Answer'];

export interface AnswerFormProps {
  question: Question;
  answer: Answer | undefined;
  onChange(answer: Answer): void;
}

export function getSliderBounds({ sliderMin = 0, sliderMax = 10 }: Question) {
  return { min: sliderMin, max: sliderMax };
}

/** A slider always shows a value, so its starting position counts as an answer. */
export function getInitialAnswer(question: Question): Answer | undefined {
  if (question.type !== 'slider') {
    return undefined;
  }
  const { min, max } = getSliderBounds(question);
  return { questionId: question.id, value: Math.round((min + max) / 2) };
}
