import {
  createImageQuestion,
  createUser,
  expect,
  fetchCoinBalance,
  test,
} from '../harness';

test('check 5: a 10-coin quiz with one of two scored answers correct pays 5', async ({
  page,
  hunt,
}) => {
  const organizer = await createUser({ role: 'organizer' });
  const questions = [
    await createImageQuestion(organizer, 'What is lifted?', ['trophy', 'flag']),
    await createImageQuestion(organizer, 'What is kicked?', ['ball', 'medal']),
    { type: 'stars' as const, prompt: 'How was the match?' },
  ];
  const { drop, user } = await hunt.start({
    organizer,
    drops: [{ kind: 'quiz', title: 'Fan quiz', coins: 10, questions }],
  });

  await hunt.play(drop);
  await page.getByRole('radio', { name: 'trophy' }).click();
  await hunt.getButton('Next').click();
  await page.getByRole('radio', { name: 'medal' }).click();
  await hunt.getButton('Next').click();
  await hunt.rate(4);
  await hunt.getButton('Submit answers').click();

  await expect(hunt.getAward(5)).toBeVisible();
  expect(await fetchCoinBalance(user)).toBe(5);
});
