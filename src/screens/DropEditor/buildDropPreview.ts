import type { Question, Schemas } from '../../api/types';
import type { ModelValue } from '../../forms/dropForm';
import type { DropContent } from '../Drop/dropSession';

const RATING_SCALE_MAX = 5;

type ContentInput = Pick<
  Schemas['DropCreation'],
  'kind' | 'title' | 'coins' | 'assetUrl' | 'overlayUrl' | 'questions'
>;

function buildQuestion(
  { options, correctOptionIndex, ...fields }: Schemas['QuestionInput'],
  order: number,
): Question {
  return {
    ...fields,
    id: String(order),
    order,
    scaleMax: RATING_SCALE_MAX,
    options: options?.map((option, index) => ({
      ...option,
      id: String(index),
    })),
    correctOptionId: correctOptionIndex?.toString(),
  };
}

/** Converts unsaved input to what the server would send for it, with indexes as identifiers. */
export function buildDropPreview(
  { kind, title, coins, assetUrl, overlayUrl, questions = [] }: ContentInput,
  model: ModelValue | null,
): DropContent {
  return {
    ...(assetUrl ? model : null),
    kind,
    title,
    coins,
    overlayUrl: overlayUrl || undefined,
    questions: questions.map(buildQuestion),
  };
}
