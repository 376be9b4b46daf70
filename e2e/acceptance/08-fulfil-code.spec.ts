import {
  createCampaign,
  createWinner,
  expect,
  launchMyRedemptions,
  matchDayTest as test,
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
  await launchMyRedemptions(player, user);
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
