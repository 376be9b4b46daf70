import {
  claimReward,
  createCampaign,
  createMember,
  discardNextResponse,
  expect,
  openPrizes,
  readData,
  test,
  type Phone,
} from './harness';

const CODE_PATTERN = /^[0-9A-Z]{4} [0-9A-Z]{4}$/;

async function openClaimSheet(phone: Phone, { stock = 5 } = {}) {
  const campaign = await createCampaign({
    rewards: [{ title: 'Scarf', cost: 100, stock }],
  });
  const user = await createMember(campaign, { coins: 250 });
  await phone.launchApp({ user });
  await openPrizes(phone.page);
  await phone.page.getByRole('button', { name: 'Claim: Scarf' }).click();
  const confirmButton = phone.page.getByRole('button', {
    name: 'Claim for 100 coins',
  });
  return { campaign, user, confirmButton };
}

test('a claim whose response is lost is charged once after Retry', async ({
  page,
  phone,
}) => {
  const { user, confirmButton } = await openClaimSheet(phone);
  await discardNextResponse(page, '**/claim');

  await confirmButton.click();
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(CODE_PATTERN)).toBeVisible();
  const { items } = await readData(user.client.GET('/me/memberships'));
  expect(items[0]?.coinBalance).toBe(150);
});

test('a player who loses the last unit is told so', async ({ page, phone }) => {
  const { campaign, confirmButton } = await openClaimSheet(phone, { stock: 1 });
  const rival = await createMember(campaign, { coins: 100 });
  await claimReward(rival, campaign.rewards[0]!);

  await confirmButton.click();

  await expect(page.getByRole('alert')).toContainText('took the last one');
});

test('a claim says that it needs a connection', async ({ page, phone }) => {
  const { confirmButton } = await openClaimSheet(phone);

  await phone.updateDevice({ isOnline: false });

  await expect(page.getByText('Claiming needs a connection')).toBeVisible();
  await expect(confirmButton).toBeDisabled();
});

test('a claimed code opens after a restart without a connection', async ({
  page,
  phone,
}) => {
  const { confirmButton } = await openClaimSheet(phone);
  await confirmButton.click();
  const code = await page.getByText(CODE_PATTERN).innerText();
  await page.waitForFunction(
    text => JSON.stringify(localStorage).includes(text),
    code.replace(' ', ''),
  );

  await phone.updateDevice({ isOnline: false });
  await phone.restartApp();
  await openPrizes(page);
  await page.getByRole('tab', { name: 'My redemptions' }).click();
  await page.getByRole('button', { name: /Scarf/ }).click();

  await expect(page.getByText(code)).toBeVisible();
});
