import {
  createUser,
  expect,
  fetchOrganizerCampaigns,
  getButton,
  getTextbox,
  offsetPosition,
  organizerTest as test,
  CAMPAIGN_CENTER,
  createUniqueId,
  fillCampaignSteps,
  selectTab,
} from '../harness';

test('check 12: a drop outside the radius of a new draft is rejected', async ({
  page,
  phone,
  openConsole,
}) => {
  const organizer = await createUser({ role: 'organizer' });
  await openConsole(organizer);
  await fillCampaignSteps(page, `Derby ${createUniqueId()}`);
  await getButton(page, 'Create draft').click();

  await selectTab(page, 'Drops');
  await getButton(page, 'Add drop').click();
  await getTextbox(page, 'Title').fill('Far away');
  await phone.longPressMap(
    offsetPosition(CAMPAIGN_CENTER, { eastM: 1100, northM: 0 }),
  );
  await getButton(page, 'Save drop').click();

  await expect(page.getByRole('alert')).toContainText(
    'Drop must be inside the campaign area',
  );
  await expect(getTextbox(page, 'Title')).toHaveValue('Far away');
  expect(await fetchOrganizerCampaigns(organizer)).toMatchObject([
    { status: 'draft', radiusKm: 1, dropCount: 0 },
  ]);
});
