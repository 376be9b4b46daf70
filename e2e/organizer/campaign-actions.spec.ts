import {
  createCampaign,
  expect,
  fetchOrganizerCampaigns,
  fetchOrganizerDrops,
  getButton,
  organizerTest as test,
  selectTab,
} from '../harness';

test('the console filters campaigns by status', async ({
  page,
  openConsole,
}) => {
  const { organizer } = await createCampaign({ name: 'Running hunt' });
  await createCampaign({ organizer, name: 'Planned hunt', isDraft: true });
  await openConsole(organizer);
  await expect(page.getByText('Running hunt')).toBeVisible();

  await selectTab(page, 'Drafts');

  await expect(page.getByText('Planned hunt')).toBeVisible();
  await expect(page.getByText('Running hunt')).toBeHidden();
});

test('a draft without an active drop cannot be published', async ({
  page,
  openCampaign,
}) => {
  await openCampaign(
    await createCampaign({ isDraft: true, drops: [{ active: false }] }),
  );

  await expect(page.getByText('Required: one active drop')).toBeVisible();
  await expect(getButton(page, 'Publish')).toBeDisabled();
});

test('a completed checklist item opens its list', async ({
  page,
  openCampaign,
}) => {
  await openCampaign(
    await createCampaign({ isDraft: true, drops: [{ title: 'North gate' }] }),
  );

  await page.getByRole('button', { name: 'Place a drop' }).click();

  await expect(page.getByText('North gate')).toBeVisible();
});

test('deleting a draft removes it from the console', async ({
  page,
  openCampaign,
}) => {
  await openCampaign(await createCampaign({ isDraft: true }));

  await page.getByRole('button', { name: 'Delete draft' }).click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Create your first campaign')).toBeVisible();
});

test('a live campaign can be ended but not deleted', async ({
  page,
  openCampaign,
}) => {
  await openCampaign(await createCampaign());

  await page.getByRole('button', { name: 'End campaign' }).click();
  await getButton(page, 'End now').click();

  await expect(page.getByText(/^Ended \w+ \d/).last()).toBeVisible();
  await expect(page.getByText('Delete draft')).toBeHidden();
});

test('duplicating opens a new draft with the same drops', async ({
  page,
  openCampaign,
}) => {
  const campaign = await createCampaign({ drops: [{}, {}] });
  await openCampaign(campaign);

  await page.getByRole('button', { name: 'Duplicate campaign' }).click();
  await getButton(page, 'Duplicate').click();

  await expect(page.getByText('Ready to publish')).toBeVisible();
  expect(await fetchOrganizerCampaigns(campaign.organizer)).toMatchObject([
    { status: 'draft', dropCount: 2 },
    { status: 'live' },
  ]);
});

test('sharing sends the campaign’s link', async ({
  page,
  phone,
  openCampaign,
}) => {
  const campaign = await createCampaign();
  await openCampaign(campaign);

  await getButton(page, 'Share QR and link').click();
  await getButton(page, 'Share link').click();

  expect((await phone.waitForShare()).message).toContain(campaign.url);
});

test('one tap pauses a drop', async ({ page, openCampaign }) => {
  const campaign = await createCampaign({ drops: [{ title: 'Whistle' }] });
  await openCampaign(campaign, 'drops');

  await getButton(page, 'Pause Whistle').click();

  await expect(getButton(page, 'Resume Whistle')).toBeVisible();
  expect(await fetchOrganizerDrops(campaign)).toMatchObject([
    { active: false },
  ]);
});

test('a list of 5,000 drops renders few rows and is searchable', async ({
  page,
  openCampaign,
}) => {
  const campaign = await createCampaign();
  const items = Array.from({ length: 5000 }, (_, index) => ({
    ...campaign.drops[0],
    id: `drop-${index}`,
    title: `Troféu ${index}`,
  }));
  await page.route('**/organizer/campaigns/*/drops', route =>
    route.fulfill({ json: { items } }),
  );
  await openCampaign(campaign, 'drops');
  await getButton(page, 'Pause Troféu 0').waitFor();
  const rowCount = await page.getByRole('button', { name: 'Pause' }).count();

  await page.getByRole('searchbox').fill('trofeu 4999');

  expect(rowCount).toBeLessThan(300);
  await expect(getButton(page, 'Pause Troféu 4999')).toBeVisible();
});
