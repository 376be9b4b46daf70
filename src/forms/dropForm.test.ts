import * as v from 'valibot';
import { buildCampaign, buildDrop } from '../__tests__/fixtures';
import { createDropSchema, getDropValues, type DropValues } from './dropForm';
import { getNewQuestionValues, type QuestionValues } from './questionForm';
import { collectErrors, rules } from './__tests__/parseForm';

const schema = createDropSchema(rules, buildCampaign({ radiusKm: 2 }));
const values = getDropValues(buildDrop({ lat: 38.7137, lng: -9.1379 }));

function buildQuestion(
  type: QuestionValues['type'],
  overrides: Partial<QuestionValues> = {},
): QuestionValues {
  return { ...getNewQuestionValues(type), prompt: 'Which?', ...overrides };
}

function buildQuiz(...questions: QuestionValues[]): DropValues {
  return { ...values, kind: 'quiz', questions };
}

function buildOptions(count: number, correctIndex?: number) {
  return Array.from({ length: count }, (_, index) => ({
    imageUrl: `https://perambo.test/media/${index}`,
    label: '',
    isCorrect: index === correctIndex,
  }));
}

it('accepts a position 1,990 m from the center of a 2 km area', () => {
  const position = { lat: 38.7316, lng: -9.1379 };

  expect(collectErrors(schema, { ...values, position })).toEqual({});
});

it.each<[keyof DropValues, unknown, string]>([
  [
    'position',
    { lat: 38.7318, lng: -9.1379 },
    'Drop must be inside the campaign area',
  ],
  ['coins', '0', 'Enter a number from 1 to 1,000'],
  ['coins', '1001', 'Enter a number from 1 to 1,000'],
  ['coins', '2,5', 'Enter a whole number'],
  ['radiusM', 201, 'Enter a number from 10 to 200'],
])('rejects the %s %j', (field, value, expected) => {
  expect(collectErrors(schema, { ...values, [field]: value })).toEqual({
    [field]: expected,
  });
});

it('reports the errors of the position and of the content together', () => {
  expect(Object.keys(collectErrors(schema, getDropValues())).sort()).toEqual([
    'position',
    'title',
  ]);
});

it('ignores the fields that the kind does not use', () => {
  const body = v.parse(schema, {
    ...values,
    kind: 'moment',
    coins: 'many',
    questions: [getNewQuestionValues('image_choice')],
  });

  expect(body).toMatchObject({ kind: 'moment', coins: 50 });
  expect(body).not.toHaveProperty('questions');
});

it('sends an empty assetUrl when the model is removed', () => {
  expect(v.parse(schema, { ...values, model: null })).toMatchObject({
    assetUrl: '',
  });
});

it.each([0, 11])('rejects a quiz of %d questions', count => {
  const quiz = buildQuiz(...Array(count).fill(buildQuestion('stars')));

  expect(collectErrors(schema, quiz)).toEqual({
    questions: 'A quiz needs 1 to 10 questions',
  });
});

it.each([1, 7])('rejects an image choice of %d options', count => {
  const options = buildOptions(count);

  expect(
    collectErrors(
      schema,
      buildQuiz(buildQuestion('image_choice', { options })),
    ),
  ).toEqual({ 'questions.0.options': 'Use 2 to 6 pictures' });
});

it.each([
  [1, 1],
  [undefined, undefined],
])('sends the correct option %j as the index %j', (correctIndex, expected) => {
  const options = buildOptions(2, correctIndex);

  expect(
    v.parse(schema, buildQuiz(buildQuestion('image_choice', { options }))),
  ).toMatchObject({ questions: [{ correctOptionIndex: expected }] });
});

it('compares the ends of a slider as numbers', () => {
  const slider = buildQuestion('slider', { sliderMin: '9', sliderMax: '10' });

  expect(v.parse(schema, buildQuiz(slider))).toMatchObject({
    questions: [{ sliderMin: 9, sliderMax: 10 }],
  });
});

it('rejects a slider with an empty range', () => {
  const slider = buildQuestion('slider', { sliderMin: '5', sliderMax: '5' });

  expect(collectErrors(schema, buildQuiz(slider))).toEqual({
    'questions.0.sliderMax': 'The maximum must be above the minimum',
  });
});

it('does not blame the maximum for an unreadable minimum', () => {
  const slider = buildQuestion('slider', { sliderMin: '-' });

  expect(collectErrors(schema, buildQuiz(slider))).toEqual({
    'questions.0.sliderMin': 'Enter a whole number',
  });
});
