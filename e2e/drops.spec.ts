import {
  createUser,
  expect,
  fetchCoinBalance,
  test,
  uploadModel,
} from './harness';

test('a showcase pays after it has been in view for 10 seconds', async ({
  page,
  phone,
  hunt,
}) => {
  const { drop } = await hunt.start(
    { drops: [{ kind: 'showcase', coins: 15 }] },
    { device: { isModelInView: false } },
  );
  await hunt.play(drop);
  await expect(page.getByText('Look around')).toBeVisible();
  await expect(page.getByText('10 s')).toBeVisible();

  await phone.updateDevice({ isModelInView: true });

  await expect(hunt.getAward(15)).toBeVisible({ timeout: 40_000 });
});

test('a failed model download succeeds on Retry', async ({ page, hunt }) => {
  const organizer = await createUser({ role: 'organizer' });
  const assetUrl = await uploadModel(organizer);
  const { drop, user } = await hunt.start({ organizer, drops: [{ assetUrl }] });
  await page.route(assetUrl, route => route.abort(), { times: 1 });

  await hunt.play(drop);
  await expect(page.getByText('The download didn’t finish')).toBeVisible();
  await hunt.getButton('Retry').click();

  // Without a GPU, the browser takes long to compile the model's shaders.
  await expect(page.getByText('There it is!')).toBeVisible({ timeout: 60_000 });
  await hunt.getButton('Collect').click();
  await expect.poll(() => fetchCoinBalance(user)).toBe(20);
});

test('a phone without AR earns the same coins', async ({ page, hunt }) => {
  const { drop, user } = await hunt.start(
    {},
    { device: { isArSupported: false } },
  );

  await hunt.play(drop);
  await expect(page.getByTestId('model-viewer')).toBeVisible();
  await hunt.getButton('Collect').click();

  await expect.poll(() => fetchCoinBalance(user)).toBe(20);
});

test('without a Maps key a drop is collected through the list', async ({
  hunt,
}) => {
  const { drop } = await hunt.start({}, { device: { hasMapsKey: false } });

  await hunt.collect(drop);
  await hunt.returnToMap();

  await expect(hunt.getBalance(20)).toBeVisible();
});

test('leaving a quiz with answers asks first', async ({ page, hunt }) => {
  const { drop } = await hunt.start({
    drops: [
      {
        kind: 'quiz',
        questions: [{ type: 'hearts', prompt: 'How is the square?' }],
      },
    ],
  });
  await hunt.play(drop);
  await hunt.rate(5);

  await hunt.getButton('Close').click();
  await hunt.getButton('Keep playing').click();

  await expect(page.getByText('5 of 5 hearts')).toBeVisible();
});
