import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Question } from '../../../api/types';
import { buildDrop } from '../../../__tests__/fixtures';
import {
  buildProblem,
  failConnection,
  type MockRoutes,
} from '../../../__tests__/mockApi';
import { pressButton } from '../../../__tests__/pressButton';
import {
  AWARD,
  COMPLETE_ROUTE,
  getButton,
  playDrop,
  renderHunt,
} from '../../../__tests__/renderHunt';

const CHOICE: Question = {
  id: 'choice',
  order: 0,
  type: 'image_choice',
  prompt: 'Which one?',
  options: [
    { id: 'first', imageUrl: 'https://api.perambo.test/media/1.png' },
    { id: 'second', imageUrl: 'https://api.perambo.test/media/2.png' },
  ],
};
const HEARTS: Question = {
  id: 'hearts',
  order: 1,
  type: 'hearts',
  prompt: 'Like it?',
  scaleMax: 5,
};
const SLIDER: Question = {
  id: 'slider',
  order: 2,
  type: 'slider',
  prompt: 'How many?',
  sliderMin: 10,
  sliderMax: 20,
};

async function renderQuiz(questions: Question[], routes: MockRoutes = {}) {
  const app = await renderHunt({
    drops: [buildDrop({ kind: 'quiz', questions })],
    routes,
  });
  await playDrop();
  return app;
}

function chooseSecondPicture() {
  fireEvent.press(screen.getByRole('radio', { name: 'Picture 2' }));
}

function adjustRating(actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

beforeEach(() => jest.useFakeTimers());

it('submits the answer of every form once', async () => {
  const { api } = await renderQuiz([CHOICE, HEARTS, SLIDER]);

  chooseSecondPicture();
  await pressButton('Next');
  adjustRating('increment');
  await pressButton('Next');
  fireEvent(screen.getByLabelText('Your answer'), 'valueChange', 17);
  await pressButton('Submit answers');

  expect(api.getRequests(COMPLETE_ROUTE).map(({ body }) => body)).toMatchObject(
    [
      {
        source: 'online',
        answers: [
          { questionId: 'choice', optionId: 'second' },
          { questionId: 'hearts', value: 1 },
          { questionId: 'slider', value: 17 },
        ],
      },
    ],
  );
});

it('requires a rating before going on', async () => {
  await renderQuiz([HEARTS, SLIDER]);

  expect(getButton('Next')).toBeDisabled();
});

it.each([
  ['increment', '5 of 5 hearts'],
  ['decrement', '1 of 5 hearts'],
] as const)('stops a screen reader’s %s at "%s"', async (actionName, text) => {
  await renderQuiz([HEARTS]);

  Array.from({ length: 7 }, () => adjustRating(actionName));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text });
});

it('keeps the answers after a failure, and shows the award of its own lost request', async () => {
  const { api } = await renderQuiz([CHOICE], {
    [COMPLETE_ROUTE]: failConnection,
  });
  chooseSecondPicture();
  await pressButton('Submit answers');
  await screen.findByText('Your answers are still here');
  expect(screen.getByRole('radio', { name: 'Picture 2' })).toBeChecked();

  api.routes[COMPLETE_ROUTE] = buildProblem(409, 'already_completed', {
    result: AWARD,
  });
  await pressButton('Submit answers');

  expect(await screen.findByText('+20 coins')).toBeOnTheScreen();
});

it('waits for a connection before submitting', async () => {
  const { device } = await renderQuiz([SLIDER]);

  act(() => device.update({ isOnline: false }));

  expect(screen.getByText(/^Quizzes need a connection/)).toBeOnTheScreen();
  expect(getButton('Submit answers')).toBeDisabled();
});

it('marks a quiz that scored zero as done', async () => {
  await renderQuiz([CHOICE], {
    [COMPLETE_ROUTE]: { ...AWARD, coinsAwarded: 0, coinBalance: 0 },
  });
  chooseSecondPicture();
  await pressButton('Submit answers');
  await screen.findByText('No coins this time');

  await pressButton('Back to map');

  expect(getButton('Golden boot, Quiz, done')).toBeOnTheScreen();
});
