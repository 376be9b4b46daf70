import { expect, fetchCoinBalance, test } from '../harness';

test('check 4: a 20-coin collectible pays 20 once and shows as done', async ({
  page,
  hunt,
}) => {
  const { drop, user } = await hunt.start({ drops: [{ coins: 20 }, {}] });
  await expect(hunt.getBalance(0)).toBeVisible();

  await hunt.play(drop);
  // The object never stops moving.
  await page.getByTestId('model').click({ force: true });
  await expect(hunt.getAward(20)).toBeVisible();
  await hunt.returnToMap();

  await expect(hunt.getBalance(20)).toBeVisible();
  await expect(hunt.getPin(drop.title)).toHaveAccessibleName(/done$/);
  await hunt.getPin(drop.title).click();
  await expect(page.getByText('You’ve done this drop')).toBeVisible();
  await expect(hunt.getPlayButton()).toHaveCount(0);
  expect(await fetchCoinBalance(user)).toBe(20);
});
