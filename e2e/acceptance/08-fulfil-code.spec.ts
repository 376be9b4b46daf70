import {
  createCampaign,
  createWinner,
  expect,
  matchDayTest as test,
  openPrizes,
  selectTab,
} from '../harness';

test('check 8: the organizer scans a pending code, and the player’s My Redemptions shows it as fulfilled', async ({
  page,
  phone,
  createPhone,
  openDesk,
}) => {
  const campaign = await createCampaign();
  const { user, code } = await createWinner(campaign);
  const player = await createPhone();
  await player.launchApp({ user });
  await openPrizes(player.page);
  await selectTab(player.page, 'My redemptions');
  await expect(player.page.getByText('Pending', { exact: true })).toBeVisible();
  await openDesk(campaign);

  await phone.presentQrCode(code);

  await expect(
    page.getByRole('status').filter({ hasText: 'Handed over' }),
  ).toContainText('Replica trophy');
  await expect(
    player.page.getByText('Fulfilled', { exact: true }),
  ).toBeVisible();
});
