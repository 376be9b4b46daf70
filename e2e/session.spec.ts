import type { Page } from '@playwright/test';
import { formatCode } from '../src/libs/format/codes';
import {
  API_URL,
  claimReward,
  createCampaign,
  createMember,
  createUser,
  expect,
  test,
  type Phone,
} from './harness';

const readStorage = (page: Page) =>
  page.evaluate(() => Object.values(localStorage).join('\n'));

const getWelcomeButton = (page: Page) =>
  page.getByRole('button', { name: 'Continue with email' });

/** Launches the app for a member with a prize code, and waits until all of it is cached. */
async function launchWithCachedData({
  page,
  phone,
}: {
  page: Page;
  phone: Phone;
}) {
  const campaign = await createCampaign();
  const user = await createMember(campaign, { coins: 150 });
  const { redemption } = await claimReward(user, campaign.rewards[0]!);
  await phone.launchApp({ user });
  for (const text of [
    redemption.code,
    campaign.drops[0]!.id,
    'perPlayerLimit',
  ]) {
    await expect.poll(() => readStorage(page)).toContain(text);
  }
  const personalValues = [
    user.id,
    user.email,
    user.token,
    campaign.id,
    redemption.code,
  ];
  return { campaign, user, redemption, personalValues };
}

async function expectNotStored(page: Page, values: string[]) {
  for (const value of values) {
    await expect.poll(() => readStorage(page)).not.toContain(value);
  }
}

test('a 401 returns to Welcome', async ({ page, phone }) => {
  const user = await createUser();
  // Without the socket, only a response can report the revocation.
  await page.routeWebSocket(/\/events$/, () => {});
  await phone.launchApp({ user });
  await user.client.POST('/auth/sign-out');

  await phone.restartApp();

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(getWelcomeButton(page)).toBeVisible();
});

test('an unreachable server keeps the session and offers Retry', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign();
  await page.route(`${API_URL}/**`, route => route.abort());
  await phone.launchApp({ user: await createMember(campaign) });
  await expect(page.getByText('We can’t reach Perambo')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(campaign.name)).toBeVisible();
});

test('the app opens offline with its campaigns, prizes and codes', async ({
  page,
  phone,
}) => {
  const { campaign, redemption } = await launchWithCachedData({ page, phone });
  await phone.updateDevice({ isOnline: false });

  await phone.restartApp();

  await expect(page.getByText(campaign.name)).toBeVisible();
  await page.getByRole('tab', { name: 'Prizes' }).click();
  await expect(page.getByText(redemption.title)).toBeVisible();
  await page.getByRole('tab', { name: /My redemptions/i }).click();
  await page.getByRole('button', { name: redemption.title }).click();
  await expect(
    page.getByText(formatCode(redemption.code)).last(),
  ).toBeVisible();
});

test('the app opens offline with the drops of a map that was never opened', async ({
  page,
  phone,
}) => {
  const { campaign } = await launchWithCachedData({ page, phone });
  await phone.updateDevice({ isOnline: false });
  await phone.restartApp();

  await page.getByRole('button', { name: campaign.name }).click();

  await expect(
    page.getByRole('button', { name: campaign.drops[0]!.title }).first(),
  ).toBeVisible();
});

test('signing out revokes the session and leaves nothing of the user', async ({
  page,
  phone,
}) => {
  const { user, personalValues } = await launchWithCachedData({ page, phone });
  await page.getByRole('tab', { name: 'Account' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(getWelcomeButton(page)).toBeVisible();
  await expectNotStored(page, personalValues);
  expect((await phone.getDeviceState()).reminders).toEqual([]);
  await expect
    .poll(async () => (await user.client.GET('/me')).response.status)
    .toBe(401);
});

test('deleting the account leaves nothing of the user', async ({
  page,
  phone,
}) => {
  const { user, personalValues } = await launchWithCachedData({ page, phone });
  await page.getByRole('tab', { name: 'Account' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(getWelcomeButton(page)).toBeVisible();
  await expectNotStored(page, personalValues);
  expect((await user.client.GET('/me')).response.status).toBe(401);
});
