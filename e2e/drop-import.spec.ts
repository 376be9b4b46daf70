import {
  buildCsvFile,
  buildDropFile,
  createCampaign,
  expect,
  fetchOrganizerDrops,
  getButton,
  matchDayTest as test,
  type TestCampaign,
} from './harness';

async function fetchExportedFields(campaign: TestCampaign) {
  const drops = await fetchOrganizerDrops(campaign);
  return drops.map(({ title, lat, lng, kind, coins, radiusM }) => ({
    title,
    lat,
    lng,
    kind,
    coins,
    radiusM,
  }));
}

const createEmptyDraft = () =>
  createCampaign({ isDraft: true, drops: [], rewards: [] });

test('the preview names the error of each row', async ({
  page,
  openImport,
  pickImportFile,
}) => {
  await openImport(await createEmptyDraft());

  await pickImportFile(
    buildDropFile(1, [
      'Swapped,-9.1394,38.7139,15',
      'Costly,38.7139,-9.1394,5000',
    ]),
  );

  await expect(
    page.getByRole('button', { name: 'Swapped Row 3' }),
  ).toContainText('Latitude and longitude look swapped');
  await expect(
    page.getByRole('button', { name: 'Costly Row 4' }),
  ).toContainText('Coins: This is too high');
  await expect(getButton(page, 'Import 1 drop')).toBeEnabled();
});

test('a file without coordinates names the missing columns', async ({
  page,
  openImport,
  pickImportFile,
}) => {
  await openImport(await createEmptyDraft());

  await pickImportFile(buildCsvFile(['Title,Coins', 'North gate,10']));

  await expect(page.getByRole('alert')).toContainText('latitude, longitude');
});

test('a file over 5 MB is refused without an upload', async ({
  page,
  openImport,
  pickImportFile,
}) => {
  await openImport(await createEmptyDraft());
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await pickImportFile(buildCsvFile(['x'.repeat(5 * 2 ** 20 + 1)]));

  await expect(page.getByRole('alert')).toContainText('more than 5 MB');
  expect(requestUrls.filter(url => url.includes('import'))).toEqual([]);
});

test('picking the file again after a lost response saves the rows once', async ({
  page,
  openImport,
  pickImportFile,
}) => {
  const campaign = await createEmptyDraft();
  const file = buildDropFile(3);
  await openImport(campaign);
  await pickImportFile(file);
  // Playwright cannot read the file of an intercepted upload, so the same one is attached again.
  await page.route(
    '**/drops/import',
    async route => {
      const { authorization = '', 'idempotency-key': key = '' } = route
        .request()
        .headers();
      await page.request.post(route.request().url(), {
        headers: { authorization, 'idempotency-key': key },
        multipart: { file },
        failOnStatusCode: true,
      });
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Import 3 drops').click();
  await expect(page.getByRole('alert')).toContainText('couldn’t confirm');

  await getButton(page, 'Back').click();
  await getButton(page, 'Import file').click();
  await pickImportFile(file);
  await getButton(page, 'Import 3 drops').click();

  await expect(page.getByText('3 drops imported')).toBeVisible();
  expect(await fetchExportedFields(campaign)).toHaveLength(3);
});

test('exported drops import again unchanged', async ({
  page,
  phone,
  openCampaign,
  pickImportFile,
}) => {
  const source = await createCampaign({
    drops: [{ title: '=Praça; "Norte"', coins: 35, radiusM: 75 }],
  });
  const target = await createCampaign({
    organizer: source.organizer,
    name: 'Second leg',
    isDraft: true,
    drops: [],
  });
  await openCampaign(source, 'drops');
  await getButton(page, 'Export CSV').click();
  const file = (await phone.waitForShare()).file!;
  const buffer = await phone.readFile(file);

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: target.name }).click();
  await page.getByRole('tab', { name: 'Drops' }).click();
  await getButton(page, 'Import file').click();
  await pickImportFile({ name: file.name, mimeType: file.mimeType, buffer });
  await getButton(page, 'Import 1 drop').click();

  await expect(page.getByText('1 drop imported')).toBeVisible();
  expect(await fetchExportedFields(target)).toEqual(
    await fetchExportedFields(source),
  );
});
