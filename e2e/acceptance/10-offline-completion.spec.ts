import { expect, fetchCoinBalance, test } from '../harness';

test('check 10: a collectible completed in airplane mode is credited as queued on reconnect', async ({
  page,
  phone,
  hunt,
}) => {
  const { drop, user } = await hunt.start();
  await expect(hunt.getPin(drop.title)).toBeVisible();
  await phone.updateDevice({ isOnline: false });

  await hunt.collect(drop);
  await hunt.returnToMap();
  await expect(
    page.getByText('20 coins will be added on reconnect.'),
  ).toBeVisible();
  expect(await fetchCoinBalance(user)).toBe(0);

  const response = page.waitForResponse(
    item =>
      item.url().endsWith('/complete') && item.request().method() === 'POST',
  );
  await phone.updateDevice({ isOnline: true });

  expect(await (await response).json()).toEqual({
    coinsAwarded: 20,
    coinBalance: 20,
    source: 'queued',
  });
  await expect(hunt.getBalance(20)).toBeVisible();
});
