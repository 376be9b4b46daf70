import {
  backdateCompletion,
  discardNextResponse,
  expect,
  fetchCoinBalance,
  test,
} from './harness';

test('a queued completion survives a restart and is sent from Discover', async ({
  page,
  phone,
  hunt,
}) => {
  const { drop, user } = await hunt.start();
  await expect(hunt.getPin(drop.title)).toBeVisible();
  await phone.updateDevice({ isOnline: false });
  await hunt.collect(drop);

  await phone.restartApp();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await phone.updateDevice({ isOnline: true });

  await expect(page.getByText('20 saved coins added')).toBeVisible();
  expect(await fetchCoinBalance(user)).toBe(20);
});

test('a completion whose response is lost pays once', async ({
  page,
  hunt,
}) => {
  const { drop, user } = await hunt.start();
  await discardNextResponse(page, '**/complete');
  const duplicate = page.waitForResponse(response => response.status() === 409);

  await hunt.collect(drop);
  await duplicate;
  await hunt.returnToMap();

  await expect(hunt.getBalance(20)).toBeVisible();
  await expect(page.getByText('on their way')).toHaveCount(0);
  expect(await fetchCoinBalance(user)).toBe(20);
});

test('a rejected completion is reported and does not block the next one', async ({
  page,
  phone,
  hunt,
}) => {
  const { campaign, drop } = await hunt.start({
    drops: [{ coins: 20 }, { coins: 30 }],
  });
  const secondDrop = campaign.drops[1]!;
  await expect(hunt.getPin(drop.title)).toBeVisible();
  await phone.updateDevice({ isOnline: false });
  await hunt.collect(drop);
  await hunt.returnToMap();
  await phone.moveTo(secondDrop);
  await hunt.collect(secondDrop);
  await hunt.returnToMap();
  await backdateCompletion(page, drop.id);

  await phone.updateDevice({ isOnline: true });

  await expect(hunt.getBalance(30)).toBeVisible();
  await expect(
    page.getByRole('alert').filter({ hasText: drop.title }),
  ).toContainText('Couldn’t verify this drop');
});
