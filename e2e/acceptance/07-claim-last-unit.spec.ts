import {
  createCampaign,
  createMember,
  expect,
  openPrizes,
  test,
} from '../harness';

test('check 7: claiming the last unit shows a code and leaves it out of stock for others', async ({
  page,
  phone,
  createPhone,
}) => {
  const campaign = await createCampaign({
    rewards: [{ title: 'Match ball', cost: 100, stock: 1 }],
  });
  await phone.launchApp({ user: await createMember(campaign, { coins: 150 }) });

  await openPrizes(page);
  await page.getByRole('button', { name: 'Claim: Match ball' }).click();
  await page.getByRole('button', { name: 'Claim for 100 coins' }).click();

  await expect(page.getByText(/^[0-9A-Z]{4} [0-9A-Z]{4}$/)).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(
    page.getByRole('img', { name: '50 coins', exact: true }),
  ).toBeVisible();

  const secondPhone = await createPhone();
  await secondPhone.launchApp({
    user: await createMember(campaign, { coins: 150 }),
  });
  await openPrizes(secondPhone.page);
  await expect(
    secondPhone.page.getByRole('button', { name: 'Out of stock: Match ball' }),
  ).toBeDisabled();
});
