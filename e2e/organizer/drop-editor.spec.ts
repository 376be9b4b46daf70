import {
  CAMPAIGN_CENTER,
  chooseMyPosition,
  completeDrop,
  createCampaign,
  createMember,
  expect,
  fetchOrganizerDrops,
  getButton,
  getTextbox,
  organizerTest as test,
  saveDrop,
} from '../harness';

test('pasted coordinates place a drop without a Maps key', async ({
  page,
  openNewDrop,
}) => {
  const campaign = await createCampaign({ isDraft: true, drops: [] });
  await openNewDrop(campaign, { hasMapsKey: false });

  await page.getByRole('searchbox').fill('38,7139, -9,1394');
  await page.getByRole('button', { name: '38.7139' }).click();
  await getTextbox(page, 'Title').fill('Golden boot');
  await saveDrop(page);

  expect(await fetchOrganizerDrops(campaign)).toMatchObject([
    { lat: 38.7139, lng: -9.1394, coins: 10, radiusM: 40 },
  ]);
});

test('a short map link explains what to paste instead', async ({
  page,
  openNewDrop,
}) => {
  await openNewDrop(await createCampaign());

  await page.getByRole('searchbox').fill('https://maps.app.goo.gl/AbCdEf123');

  await expect(page.getByText('Short map links hide')).toBeVisible();
});

test('my position offers the settings when location is blocked', async ({
  page,
  phone,
  openNewDrop,
}) => {
  const campaign = await createCampaign({ isDraft: true, drops: [] });
  await openNewDrop(campaign, { permissions: { location: 'blocked' } });

  await getButton(page, 'Use my position').click();
  await getButton(page, 'Turn on location').click();

  await expect
    .poll(async () => (await phone.getDeviceState()).openedSettings)
    .toEqual(['app']);
});

test('a failed save keeps the input for another attempt', async ({
  page,
  phone,
  openNewDrop,
}) => {
  const campaign = await createCampaign({ isDraft: true, drops: [] });
  await openNewDrop(campaign);
  await chooseMyPosition(page);
  await getTextbox(page, 'Title').fill('Golden boot');
  await phone.updateDevice({ isOnline: false });
  await getButton(page, 'Save drop').click();
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await phone.updateDevice({ isOnline: true });
  await saveDrop(page);

  expect(await fetchOrganizerDrops(campaign)).toMatchObject([
    { title: 'Golden boot', ...CAMPAIGN_CENTER },
  ]);
});

test('a double tap saves one drop', async ({ page, openNewDrop }) => {
  const campaign = await createCampaign({ isDraft: true, drops: [] });
  await openNewDrop(campaign);
  await chooseMyPosition(page);
  await getTextbox(page, 'Title').fill('Golden boot');

  await getButton(page, 'Save drop').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByText('Drop saved')).toBeVisible();
  expect(await fetchOrganizerDrops(campaign)).toHaveLength(1);
});

test('leaving with changes asks first', async ({ page, openNewDrop }) => {
  await openNewDrop(await createCampaign());
  await getTextbox(page, 'Title').fill('Whistle');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTextbox(page, 'Title')).toHaveValue('Whistle');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Add drop')).toBeVisible();
});

test('leaving without changes asks nothing', async ({ page, openNewDrop }) => {
  await openNewDrop(await createCampaign());
  await getTextbox(page, 'Title').waitFor();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Add drop')).toBeVisible();
});

test('a moment’s 50 coins are read-only', async ({ page, openNewDrop }) => {
  await openNewDrop(await createCampaign());

  await page.getByRole('radio', { name: 'Moment' }).click();

  await expect(getTextbox(page, 'Coins')).toHaveValue('50');
  await expect(getTextbox(page, 'Coins')).not.toBeEditable();
});

test('an unsaved drop is previewed without earning coins', async ({
  page,
  openNewDrop,
}) => {
  await openNewDrop(await createCampaign());
  await getTextbox(page, 'Title').fill('Whistle');

  await getButton(page, 'Preview').click();
  await getButton(page, 'Collect').click();

  await expect(page.getByText('No coins were earned')).toBeVisible();
});

test('deleting removes a drop from the list', async ({
  page,
  openCampaign,
}) => {
  await openCampaign(await createCampaign({ isDraft: true }), 'drops');
  await page.getByText('Golden boot 1').click();

  await getButton(page, 'Delete drop').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No drops yet')).toBeVisible();
});

test('a completed drop keeps its kind and is paused instead of deleted', async ({
  page,
  openCampaign,
}) => {
  const campaign = await createCampaign();
  await completeDrop(await createMember(campaign), campaign.drops[0]!);
  await openCampaign(campaign, 'drops');
  await page.getByText('Golden boot 1').click();
  await expect(page.getByRole('radio', { name: 'Quiz' })).toBeDisabled();

  await getButton(page, 'Remove from the map').click();
  await getButton(page, 'Remove').click();

  await expect(getButton(page, 'Resume Golden boot 1')).toBeVisible();
});
