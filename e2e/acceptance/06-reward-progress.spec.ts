import {
  createCampaign,
  createMember,
  expect,
  openPrizes,
  test,
} from '../harness';

test('check 6: with 90 of 100 coins, Claim is disabled and the bar shows 90%', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign({
    rewards: [{ title: 'Match ball', cost: 100 }],
  });
  await phone.launchApp({ user: await createMember(campaign, { coins: 90 }) });

  await openPrizes(page);

  await expect(
    page.getByRole('button', { name: 'Claim: Match ball' }),
  ).toBeDisabled();
  await expect(
    page.getByRole('progressbar', { name: 'Coins toward Match ball' }),
  ).toHaveAttribute('aria-valuenow', '90');
  await expect(page.getByText('90%')).toBeVisible();
});
