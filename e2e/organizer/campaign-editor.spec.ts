import {
  chooseMyPosition,
  createCampaign,
  createUniqueId,
  createUser,
  expect,
  fetchOrganizerCampaigns,
  fillCampaignBasics,
  fillCampaignSteps,
  getButton,
  getPicturePath,
  getTextbox,
  organizerTest as test,
  pickDate,
  selectTab,
} from '../harness';

test('dates are entered in the time zone of the searched place', async ({
  page,
  openConsole,
}) => {
  const organizer = await createUser({ role: 'organizer' });
  await openConsole(organizer);
  await fillCampaignBasics(page, `Clássico ${createUniqueId()}`);

  await page.getByRole('searchbox').fill('sao paulo');
  await page.getByRole('button', { name: 'São Paulo, BR' }).first().click();
  await getButton(page, 'Next').click();
  await pickDate(page, 'Starts', '2099-06-14T18:00');
  await pickDate(page, 'Ends', '2099-06-14T23:30');
  await getButton(page, 'Next').click();
  await getButton(page, 'Create draft').click();

  await expect(page.getByText('Almost there')).toBeVisible();
  expect(await fetchOrganizerCampaigns(organizer)).toMatchObject([
    {
      timeZone: 'America/Sao_Paulo',
      startsAt: '2099-06-14T21:00:00Z',
      endsAt: '2099-06-15T02:30:00Z',
    },
  ]);
});

test('a step with an error does not advance', async ({ page, openConsole }) => {
  await openConsole(await createUser({ role: 'organizer' }));
  await fillCampaignBasics(page, 'Derby Day');
  await page.getByText('Where is it?').waitFor();

  await getButton(page, 'Next').click();

  await expect(page.getByRole('alert')).toContainText('Choose a position');
});

test('Back returns to the previous step with its input', async ({
  page,
  openConsole,
}) => {
  await openConsole(await createUser({ role: 'organizer' }));
  await fillCampaignBasics(page, 'Derby Day');
  await chooseMyPosition(page);

  await getButton(page, 'Back').click();

  await expect(getTextbox(page, 'Campaign name')).toHaveValue('Derby Day');
});

test('a suggested code that is taken shows the server’s error at its field', async ({
  page,
  openConsole,
}) => {
  const { slug, organizer } = await createCampaign();
  await openConsole(organizer);
  await fillCampaignSteps(page, slug.replace('derby-', 'Dérby '));

  await getButton(page, 'Create draft').click();

  await expect(getTextbox(page, 'Campaign code')).toHaveValue(slug);
  await expect(page.getByRole('alert')).toContainText(
    'Another campaign already uses this code',
  );
});

test('a decimal comma in the radius is saved as a fraction', async ({
  page,
  openCampaign,
}) => {
  const campaign = await createCampaign();
  await openCampaign(campaign);
  await getButton(page, 'Edit').click();
  await selectTab(page, 'Area');

  await getTextbox(page, 'Area radius').fill('1,5');
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Campaign saved')).toBeVisible();
  expect(await fetchOrganizerCampaigns(campaign.organizer)).toMatchObject([
    { radiusKm: 1.5 },
  ]);
});

test('an area that would exclude a drop opens its tab with the error', async ({
  page,
  openCampaign,
}) => {
  await openCampaign(await createCampaign({ drops: [{}, {}] }));
  await getButton(page, 'Edit').click();
  await selectTab(page, 'Area');
  await getTextbox(page, 'Area radius').fill('0.1');
  await selectTab(page, 'Basics');

  await getButton(page, 'Save changes').click();

  await expect(
    page.getByText('This area would leave some drops outside'),
  ).toBeInViewport();
});

test('a published campaign keeps its code', async ({ page, openCampaign }) => {
  await openCampaign(await createCampaign());
  await getButton(page, 'Edit').click();

  await selectTab(page, 'Code and rules');

  await expect(getTextbox(page, 'Campaign code')).not.toBeEditable();
});

test('an uploaded cover is saved', async ({ page, phone, openCampaign }) => {
  const campaign = await createCampaign();
  await openCampaign(campaign);
  await getButton(page, 'Edit').click();

  await phone.pickFile(getPicturePath('tram'), () =>
    getButton(page, 'Cover (optional): add a picture').click(),
  );
  await getButton(page, 'Cover (optional): remove the picture').waitFor();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Campaign saved')).toBeVisible();
  const [saved] = await fetchOrganizerCampaigns(campaign.organizer);
  expect(saved?.coverImageUrl).toContain('/media/');
});

test('a time zone is found by a city’s name', async ({
  page,
  openCampaign,
}) => {
  await openCampaign(await createCampaign());
  await getButton(page, 'Edit').click();
  await selectTab(page, 'Dates');

  await getButton(page, 'Time zone: Europe/Lisbon').click();
  await page.getByRole('searchbox').fill('Manaus');
  await page.getByRole('button', { name: 'America/Manaus' }).first().click();

  await expect(getButton(page, 'Time zone: America/Manaus')).toBeVisible();
});
