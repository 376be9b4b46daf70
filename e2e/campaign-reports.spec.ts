import {
  createCampaign,
  createWinner,
  expect,
  flagPlayer,
  getButton,
  matchDayTest as test,
  readData,
  readPdf,
} from './harness';

async function createFlaggedWinner() {
  const campaign = await createCampaign();
  const { user } = await createWinner(campaign);
  await flagPlayer(user, campaign);
  return campaign;
}

test('the overview counts a handover on returning from the desk', async ({
  page,
  phone,
  openDesk,
  getDeskResult,
}) => {
  const campaign = await createCampaign();
  const { code } = await createWinner(campaign);
  await openDesk(campaign);
  await phone.presentQrCode(code);
  await getDeskResult('handedOver').waitFor();

  await getButton(page, 'Close').click();

  await expect(
    page.getByRole('group', { name: 'Prizes handed over: 1' }),
  ).toBeVisible();
});

test('the overview shows five drops, and the rest on request', async ({
  page,
  openCampaign,
}) => {
  await openCampaign(await createCampaign({ drops: Array(7).fill({}) }));
  const dropRows = page.getByRole('group', { name: /^Golden boot/ });
  await expect(dropRows).toHaveCount(5);

  await getButton(page, 'See all: Finds by drop').click();

  await expect(dropRows).toHaveCount(7);
});

test('the report is shared as a Portuguese PDF from an English app', async ({
  page,
  phone,
  openCampaign,
}) => {
  await openCampaign(await createCampaign());
  await getButton(page, 'Sponsor report').click();

  await page.getByRole('radio', { name: 'Português' }).click();
  await getButton(page, 'Share report').click();

  const { file } = await phone.waitForShare();
  const { text } = await readPdf(await phone.readFile(file!));
  expect(text).toMatch(/Relatório do patrocinador/i);
});

test('a dismissed flag leaves the list', async ({ page, openCampaign }) => {
  await openCampaign(await createFlaggedWinner());
  await page.getByRole('button', { name: 'Flagged players 1' }).click();
  await expect(page.getByText(/1\.8\skm apart in 12 seconds/)).toBeVisible();

  await getButton(page, 'Dismiss: Marta Silva').click();

  await expect(page.getByText('Fair play so far')).toBeVisible();
});

test('blocking a player returns their pending prize to stock', async ({
  page,
  openCampaign,
}) => {
  const campaign = await createFlaggedWinner();
  await openCampaign(campaign);
  await page.getByRole('button', { name: 'Flagged players' }).click();

  await getButton(page, 'Block: Marta Silva').click();
  await getButton(page, 'Block player').click();

  await expect(page.getByText('Blocked', { exact: true })).toBeVisible();
  const { items } = await readData(
    campaign.organizer.client.GET('/campaigns/{id}/rewards', {
      params: { path: { id: campaign.id } },
    }),
  );
  expect(items).toMatchObject([{ claimed: 0 }]);
});
