import { createCampaign, createUser, expect, test } from '../harness';

test('check 2: scanning a campaign code and joining opens the map with all active drops', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign({
    drops: [
      { title: 'Golden boot' },
      { title: 'League trophy', kind: 'showcase' },
      { title: 'Fan photo', kind: 'moment' },
      { title: 'Paused whistle', active: false },
    ],
  });
  await phone.launchApp({ user: await createUser() });

  await page.getByRole('button', { name: 'Scan QR' }).click();
  await phone.presentQrCode(campaign.url);
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  const map = page.getByLabel('Map of the hunt');
  for (const name of [/Golden boot/, /League trophy/, /Fan photo/]) {
    await expect(map.getByRole('button', { name })).toBeVisible();
  }
  await expect(map.getByRole('button', { name: /Paused/ })).toHaveCount(0);
});
