import type { Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';
import {
  createCampaign,
  createMember,
  createUser,
  joinCampaign,
  readData,
  test,
  type TestCampaign,
} from '../harness';

async function openMap(page: Page, i18n: I18n, campaign: TestCampaign) {
  await page.getByRole('button', { name: campaign.name }).click();
  const inviteButton = page.getByRole('button', {
    name: i18n.t('invite:title'),
  });
  await inviteButton.waitFor();
  return inviteButton;
}

test(
  'Invite',
  { tag: '@main' },
  async ({ page, phone, i18n, captureScreen }) => {
    const campaign = await createCampaign();
    const user = await createMember(campaign);
    await phone.launchApp({ user });
    await (await openMap(page, i18n, campaign)).click();
    await page.getByText(i18n.t('invite:noFriendsJoined')).waitFor();
    await captureScreen('invite');

    const { token } = await readData(
      user.client.POST('/referrals', { body: { campaignId: campaign.id } }),
    );
    await joinCampaign(await createUser(), campaign, { referralToken: token });
    await page
      .getByText(i18n.t('invite:friendsJoined', { count: 1 }))
      .waitFor();
    await captureScreen('invite-friend-joined');
  },
);

test('Invite offline', async ({ page, phone, i18n, captureScreen }) => {
  const campaign = await createCampaign();
  await phone.launchApp({ user: await createMember(campaign) });
  const inviteButton = await openMap(page, i18n, campaign);
  await phone.updateDevice({ isOnline: false });
  await inviteButton.click();
  await captureScreen('invite-offline');
});
