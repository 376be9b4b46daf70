import type { Page } from '@playwright/test';
import { formatCode } from '../src/libs/format/codes';
import {
  createCampaign,
  createEmail,
  createMember,
  createUser,
  expect,
  joinCampaign,
  readData,
  signInByEmail,
  test,
} from './harness';

async function createInvitation() {
  const campaign = await createCampaign();
  const inviter = await createMember(campaign);
  const referral = await readData(
    inviter.client.POST('/referrals', { body: { campaignId: campaign.id } }),
  );
  const getInviterBalance = async () =>
    (await readData(inviter.client.GET('/me/memberships'))).items[0]
      ?.coinBalance;
  return { campaign, inviter, referral, getInviterBalance };
}

async function typeCode(page: Page, code: string) {
  await page.getByRole('button', { name: 'Scan QR' }).first().click();
  await page.getByRole('button', { name: 'Enter a code' }).click();
  await page.getByRole('textbox').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
}

const getJoinButton = (page: Page) =>
  page.getByRole('button', { name: 'Join', exact: true });

test('an invitation link survives a restart and sign-in', async ({
  page,
  phone,
  i18n,
}) => {
  const { referral, getInviterBalance } = await createInvitation();
  await phone.launchApp({ link: referral.url });
  await expect(page.getByText('Your hunt is waiting')).toBeVisible();

  await phone.restartApp();
  await signInByEmail(page, i18n, createEmail());
  await page.getByRole('button', { name: 'Not now' }).click();
  await getJoinButton(page).click();

  await expect.poll(getInviterBalance).toBe(50);
});

test('a link with the app’s scheme opens Join', async ({ page, phone }) => {
  const campaign = await createCampaign();
  await phone.launchApp({ user: await createUser() });
  await page.getByRole('tab', { name: 'Account' }).click();

  await phone.openLink(`perambo://c/${campaign.slug}`);

  await expect(
    page.getByRole('heading', { name: campaign.name }),
  ).toBeVisible();
});

test('a QR code of a foreign host is not a campaign code', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign();
  await phone.launchApp({ user: await createUser() });
  await page.getByRole('button', { name: 'Scan QR' }).first().click();

  await phone.presentQrCode(`https://example.com/c/${campaign.slug}`);

  await expect(page.getByText('Not a campaign code')).toBeVisible();
});

test('a typed slug opens Join', async ({ page, phone }) => {
  const campaign = await createCampaign();
  await phone.launchApp({ user: await createUser() });

  await typeCode(page, campaign.slug.toUpperCase());

  await expect(
    page.getByRole('heading', { name: campaign.name }),
  ).toBeVisible();
});

test('a typed invitation code pays the inviter', async ({ page, phone }) => {
  const { referral, getInviterBalance } = await createInvitation();
  await phone.launchApp({ user: await createUser() });

  await typeCode(page, formatCode(referral.token).toLowerCase());
  await getJoinButton(page).click();

  await expect.poll(getInviterBalance).toBe(50);
});

test('a friend’s join updates the inviter’s balance and notifies them', async ({
  page,
  phone,
}) => {
  const { campaign, inviter, referral } = await createInvitation();
  const socketReady = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await phone.launchApp({ user: inviter });
  await socketReady;
  await expect(page.getByText(campaign.name)).toBeVisible();

  await joinCampaign(await createUser(), campaign, {
    referralToken: referral.token,
  });

  await expect(page.getByText('50', { exact: true })).toBeVisible();
  expect((await phone.getDeviceState()).notifications).toMatchObject([
    { title: 'A friend joined' },
  ]);
});
