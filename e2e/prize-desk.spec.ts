import {
  createCampaign,
  createStaffMember,
  createUser,
  createWinner,
  discardNextResponse,
  expect,
  flagPlayer,
  fulfilRedemption,
  getButton,
  getTextbox,
  inviteStaff,
  launchMyRedemptions,
  matchDayTest as test,
} from './harness';

test('the open ticket is stamped live, and is pending again after an undo', async ({
  page,
  phone,
  createPhone,
  openDesk,
}) => {
  const campaign = await createCampaign();
  const { user, code } = await createWinner(campaign);
  const player = await createPhone();
  await launchMyRedemptions(player, user);
  await player.page.getByRole('button', { name: 'Replica trophy' }).click();
  const instruction = player.page.getByText('Show this code at the prize desk');
  await expect(instruction).toBeVisible();
  await openDesk(campaign);

  await phone.presentQrCode(code);
  await expect(player.page.getByText('Enjoy your prize!')).toBeVisible();

  await page
    .getByRole('button', { name: /^Undo handover · [12]:\d\d$/ })
    .click();
  await expect(instruction).toBeVisible();
});

test('a code typed in lower case with a dash is handed over', async ({
  page,
  openDesk,
  getDeskResult,
}) => {
  const campaign = await createCampaign();
  const { code } = await createWinner(campaign);
  await openDesk(campaign);

  await getButton(page, 'Type a code').click();
  await getTextbox(page, 'Prize code').fill(
    `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(),
  );
  await getButton(page, 'Hand over prize').click();

  await expect(getDeskResult('handedOver')).toBeVisible();
});

test('a code used at another desk says who gave the prize', async ({
  page,
  phone,
  openDesk,
}) => {
  const campaign = await createCampaign();
  const { redemption, code } = await createWinner(campaign);
  await fulfilRedemption(await createStaffMember(campaign), redemption);
  await openDesk(campaign);

  await phone.presentQrCode(code);

  await expect(
    page.getByText(/^Given by Rui Costa on .+\d:\d\d/),
  ).toBeVisible();
});

test('a retry after a lost response hands the prize over', async ({
  page,
  phone,
  openDesk,
  getDeskResult,
}) => {
  const campaign = await createCampaign();
  const { code } = await createWinner(campaign);
  await openDesk(campaign);
  await discardNextResponse(page, '**/fulfil');
  await phone.presentQrCode(code);
  await expect(getDeskResult('noConnection')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getDeskResult('handedOver')).toBeVisible();
});

test('a flagged player gets the prize, with a notice', async ({
  page,
  phone,
  openDesk,
  getDeskResult,
}) => {
  const campaign = await createCampaign();
  const { user, code } = await createWinner(campaign);
  await flagPlayer(user, campaign);
  await openDesk(campaign);

  await phone.presentQrCode(code);

  await expect(getDeskResult('handedOver')).toBeVisible();
  await expect(page.getByText('Flagged player', { exact: true })).toBeVisible();
});

test('staff open the desk from Discover', async ({ page, phone }) => {
  const user = await createStaffMember(await createCampaign());
  await phone.launchApp({ user });

  await page.getByRole('button', { name: 'Open prize desk' }).click();

  await expect(page.getByText('Point at the fan’s prize code')).toBeVisible();
});

test('an invitation names its campaign before it is accepted', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign();
  const { url } = await inviteStaff(campaign);

  await phone.launchApp({ user: await createUser(), link: url });

  await expect(page.getByText(`the prizes of ${campaign.name}`)).toBeVisible();
});

test('a revoked invitation admits nobody', async ({
  page,
  createPhone,
  openCampaign,
}) => {
  const campaign = await createCampaign();
  const { url } = await inviteStaff(campaign);
  await openCampaign(campaign, 'team');
  await page.getByRole('button', { name: /^Revoke: / }).click();
  await getButton(page, 'Revoke').click();
  await expect(page.getByText('Staff your prize desks')).toBeVisible();

  const invitee = await createPhone();
  await invitee.launchApp({ user: await createUser(), link: url });

  await expect(
    invitee.page.getByText('This invitation no longer works'),
  ).toBeVisible();
});
