import {
  createCampaign,
  createStaffMember,
  createUser,
  createWinner,
  flagPlayer,
  fulfilRedemption,
  getButton,
  getTextbox,
  inviteStaff,
  matchDayTest as test,
  queryDatabase,
} from '../harness';
import {
  addIllustratedReward,
  createIllustratedCampaign,
} from './illustratedCampaign';

test(
  'Handover',
  { tag: '@main' },
  async ({
    page,
    phone,
    i18n: { t },
    openDesk,
    getDeskResult,
    captureScreen,
  }) => {
    const campaign = await createIllustratedCampaign();
    const { code } = await createWinner(campaign, campaign.rewards[2]);
    await openDesk(campaign);
    await captureScreen('desk-scanning');

    await getButton(page, t('matchday:desk.typeCode')).click();
    await getTextbox(page, t('matchday:desk.codeLabel')).fill(code);
    await captureScreen('desk-typing');
    await getButton(page, t('matchday:desk.submit')).click();
    await getDeskResult('handedOver').waitFor();
    await captureScreen('desk-handed-over');

    await page
      .getByRole('button', {
        name: t('matchday:desk.undoCountdown', { time: '' }),
      })
      .click();
    await getDeskResult('undone').waitFor();
    await captureScreen('desk-undone');

    const reward = await addIllustratedReward(campaign, 'ticket', {
      title:
        'Two tickets to the cup final in the presidential box, with a stadium tour',
    });
    const suspect = await createWinner(campaign, reward);
    await flagPlayer(suspect.user, campaign);
    await phone.presentQrCode(suspect.code);
    await getDeskResult('handedOver').waitFor();
    await captureScreen('desk-flagged');
  },
);

test('Refusals', async ({
  page,
  phone,
  openDesk,
  getDeskResult,
  captureScreen,
}) => {
  const campaign = await createIllustratedCampaign();
  const used = await createWinner(campaign);
  await fulfilRedemption(await createStaffMember(campaign), used.redemption);
  const expired = await createWinner(campaign);
  await queryDatabase(
    'UPDATE redemptions SET expires_at = now() WHERE code = $1',
    [expired.code],
  );
  await openDesk(campaign);

  await phone.presentQrCode(used.code);
  await getDeskResult('alreadyUsed').waitFor();
  await captureScreen('desk-already-used');

  await phone.presentQrCode(expired.code);
  await getDeskResult('expired').waitFor();
  await captureScreen('desk-expired');

  await phone.presentQrCode('7KQ4M2XD');
  await getDeskResult('unknown').waitFor();
  await captureScreen('desk-unknown');

  await phone.updateDevice({ isOnline: false });
  await phone.presentQrCode(used.code);
  await getDeskResult('noConnection').waitFor();
  await captureScreen('desk-no-connection');

  await phone.updateDevice({ isOnline: true });
  await page.route('**/fulfil', route =>
    route.fulfill({ status: 429, json: { status: 429, code: 'rate_limited' } }),
  );
  await phone.presentQrCode(used.code);
  await getDeskResult('rateLimited').waitFor();
  await captureScreen('desk-rate-limited');

  await phone.updateDevice({ permissions: { camera: 'blocked' } });
  await captureScreen('desk-result-without-camera');
});

test(
  'Team',
  { tag: '@main' },
  async ({ page, i18n: { t }, openCampaign, captureScreen }) => {
    const campaign = await createCampaign();
    await openCampaign(campaign, 'team');
    await getButton(page, t('matchday:team.invite')).waitFor();
    await captureScreen('team-empty');

    await getButton(page, t('matchday:team.invite')).click();
    await getButton(page, t('matchday:team.sendLink')).waitFor();
    await captureScreen('team-invitation');
  },
);

test('Team members', async ({
  page,
  i18n: { t },
  openCampaign,
  captureScreen,
}) => {
  const campaign = await createCampaign();
  const { redemption } = await createWinner(campaign);
  await fulfilRedemption(await createStaffMember(campaign), redemption);
  await createStaffMember(campaign, 'Inês Albuquerque');
  await inviteStaff(campaign);
  await openCampaign(campaign, 'team');
  const revokeButton = getButton(
    page,
    t('matchday:team.revokeLabel', { name: 'Rui Costa' }),
  );
  await revokeButton.waitFor();
  await captureScreen('team');

  await revokeButton.click();
  await captureScreen('team-revoke');
});

test(
  'Staff invitation',
  { tag: '@main' },
  async ({ page, phone, i18n: { t }, captureScreen }) => {
    const campaign = await createCampaign();
    const { url } = await inviteStaff(campaign);
    const user = await createUser();
    const acceptButton = getButton(page, t('matchday:invitation.accept'));
    await phone.launchApp({ user, link: `${url}X` });
    await page.getByText(t('matchday:invitation.invalidTitle')).waitFor();
    await captureScreen('staff-invitation-invalid');

    await getButton(page, t('done')).click();
    await phone.openLink(url);
    await acceptButton.waitFor();
    await captureScreen('staff-invitation');

    await acceptButton.click();
    await page.getByText(t('matchday:invitation.acceptedTitle')).waitFor();
    await captureScreen('staff-invitation-accepted');

    await getButton(page, t('close')).click();
    await captureScreen('discover-staff');

    await page
      .getByRole('button', { name: t('matchday:invitation.openDesk') })
      .click();
    await campaign.organizer.client.DELETE(
      '/organizer/campaigns/{id}/staff/{userId}',
      {
        params: { path: { id: campaign.id, userId: user.id } },
      },
    );
    await page.getByText(t('matchday:desk.noAccess.title')).waitFor();
    await captureScreen('desk-revoked');
  },
);
