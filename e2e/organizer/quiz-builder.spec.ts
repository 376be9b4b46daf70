import {
  completeDrop,
  createCampaign,
  createImageQuestion,
  createMember,
  createUser,
  expect,
  fetchOrganizerDrops,
  getButton,
  getPicturePath,
  getTextbox,
  organizerTest,
  saveDrop,
  type Schemas,
  type TestCampaign,
} from '../harness';

const test = organizerTest.extend<{
  openQuiz(campaign: TestCampaign): Promise<void>;
}>({
  openQuiz: ({ page, openCampaign }, provide) =>
    provide(async campaign => {
      await openCampaign(campaign, 'drops');
      await page.getByText('Fan quiz').click();
    }),
});

/** A quiz of an image choice whose first option is correct, followed by `laterQuestions`. */
async function createQuizCampaign(
  laterQuestions: Schemas['QuestionInput'][] = [
    { type: 'stars', prompt: 'Stars' },
  ],
) {
  const organizer = await createUser({ role: 'organizer' });
  const pictureNames = ['ball', 'flag', 'cap'];
  const questions = [
    await createImageQuestion(organizer, 'Pictures', pictureNames),
    ...laterQuestions,
  ];
  return createCampaign({
    organizer,
    drops: [{ kind: 'quiz', title: 'Fan quiz', questions }],
  });
}

async function fetchQuestions(campaign: TestCampaign) {
  const [quiz] = await fetchOrganizerDrops(campaign);
  return quiz!.questions;
}

function getCorrectLabel({ options, correctOptionId }: Schemas['Question']) {
  return options?.find(({ id }) => id === correctOptionId)?.label;
}

test('a reordered question keeps its options and answer', async ({
  page,
  openQuiz,
}) => {
  const campaign = await createQuizCampaign();
  await openQuiz(campaign);

  await getButton(page, 'Move question 2 up').click();
  await expect(getTextbox(page, 'Question 1')).toHaveValue('Stars');
  await expect(getTextbox(page, 'Caption of option 2')).toHaveValue('flag');
  await saveDrop(page);

  const questions = await fetchQuestions(campaign);
  expect(questions.map(({ prompt }) => prompt)).toEqual(['Stars', 'Pictures']);
  expect(getCorrectLabel(questions[1]!)).toBe('ball');
});

test('the correct answer follows its picture when an earlier option is removed', async ({
  page,
  openQuiz,
}) => {
  const campaign = await createQuizCampaign();
  await openQuiz(campaign);

  await page.getByRole('checkbox', { name: 'Option 3 is correct' }).click();
  await getButton(page, 'Remove option 1').click();
  await saveDrop(page);

  const [question] = await fetchQuestions(campaign);
  expect(question!.options).toHaveLength(2);
  expect(getCorrectLabel(question!)).toBe('cap');
});

test('a picture lands in its question when that moves during the upload', async ({
  page,
  phone,
  openQuiz,
}) => {
  const campaign = await createQuizCampaign();
  await openQuiz(campaign);
  const heldUpload = new Promise<() => Promise<void>>(resolve =>
    page.route('**/media', route => resolve(() => route.continue())),
  );
  await getButton(page, 'Add an option').click();
  await phone.pickFile(getPicturePath('medal'), () =>
    getButton(page, 'Option 4: add a picture').click(),
  );

  await getButton(page, 'Move question 1 down').click();
  const continueUpload = await heldUpload;
  await continueUpload();
  await saveDrop(page);

  const [, question] = await fetchQuestions(campaign);
  expect(question!.options).toHaveLength(4);
});

test('a new question shows no error before saving', async ({
  page,
  openQuiz,
}) => {
  await openQuiz(await createQuizCampaign());

  await getButton(page, 'Add a question: Pictures').click();

  await getTextbox(page, 'Question 3').fill('Which kit?');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('saving scrolls to the first error', async ({ page, openQuiz }) => {
  await openQuiz(
    await createQuizCampaign([
      { type: 'slider', prompt: 'Goals', sliderMin: 0, sliderMax: 9 },
    ]),
  );
  await getTextbox(page, 'Coins').fill('1001');
  await getTextbox(page, 'Maximum').fill('0');

  await getButton(page, 'Save drop').click();

  await expect(
    page.getByText('Enter a number from 1 to 1,000'),
  ).toBeInViewport();
});

test('a quiz without questions is not saved', async ({ page, openQuiz }) => {
  await openQuiz(await createQuizCampaign([]));

  await getButton(page, 'Remove question 1').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Save drop').click();

  await expect(
    page.getByText('A quiz needs 1 to 10 questions'),
  ).toBeInViewport();
});

test('an answered quiz can be reworded but not restructured', async ({
  page,
  openQuiz,
}) => {
  const campaign = await createQuizCampaign([]);
  const drop = campaign.drops[0]!;
  const { id: questionId, correctOptionId: optionId } = drop.questions[0]!;
  await completeDrop(await createMember(campaign), drop, {
    answers: [{ questionId, optionId }],
  });
  await openQuiz(campaign);

  await getTextbox(page, 'Question 1').fill('What is kicked?');
  await expect(
    page.getByRole('button', {
      name: /^(Add a|(Move|Remove) (question|option))/,
    }),
  ).toHaveCount(0);
  await saveDrop(page);

  expect(await fetchQuestions(campaign)).toMatchObject([
    { id: questionId, prompt: 'What is kicked?' },
  ]);
});
