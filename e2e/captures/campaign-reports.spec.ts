import {
  buildCsvFile,
  buildDropFile,
  createCampaign,
  createMember,
  createWinner,
  flagPlayer,
  getButton,
  matchDayTest as test,
} from '../harness';
import { createPlayedCampaign } from './playedCampaign';

test(
  'Overview',
  { tag: '@main' },
  async ({ page, i18n: { t }, openCampaign, captureScreen }) => {
    const campaign = await createPlayedCampaign();
    await openCampaign(campaign);
    await page.getByText(t('matchday:overview.byHour')).waitFor();
    await captureScreen('overview');

    await page
      .getByText(t('matchday:overview.stock', { stock: 1 }), { exact: true })
      .scrollIntoViewIfNeeded();
    await captureScreen('overview-breakdowns');

    await getButton(
      page,
      `${t('matchday:overview.seeAll')}: ${t('matchday:overview.list.questions')}`,
    ).click();
    await captureScreen('overview-answers');
    await getButton(page, t('back')).click();

    await getButton(
      page,
      `${t('matchday:overview.seeAll')}: ${t('matchday:overview.list.drops')}`,
    ).click();
    await captureScreen('overview-drops');
    await getButton(page, t('back')).click();

    await getButton(page, t('matchday:report.title')).click();
    await captureScreen('sponsor-report');
    await getButton(page, t('back')).click();

    await getButton(page, t('matchday:poster.title')).click();
    await captureScreen('poster');
  },
);

test('Overview without players', async ({
  page,
  i18n: { t },
  openCampaign,
  captureScreen,
}) => {
  await openCampaign(await createCampaign());
  await page.getByText(t('matchday:overview.noFinds')).waitFor();
  await captureScreen('overview-empty');

  await page.getByRole('button', { name: t('matchday:flags.title') }).click();
  await page.getByText(t('matchday:flags.emptyTitle')).waitFor();
  await captureScreen('flags-empty');
});

test(
  'Flagged players',
  { tag: '@main' },
  async ({ page, i18n: { t }, openCampaign, captureScreen }) => {
    const campaign = await createCampaign();
    await flagPlayer(
      await createMember(campaign, { coins: 350 }),
      campaign,
      'referral_burst',
    );
    await flagPlayer((await createWinner(campaign)).user, campaign);
    await openCampaign(campaign);
    await page.getByRole('button', { name: t('matchday:flags.title') }).click();
    const blockButton = page
      .getByRole('button', { name: t('matchday:flags.block.label') })
      .first();
    await blockButton.waitFor();
    await captureScreen('flags');

    await blockButton.click();
    await captureScreen('flags-block');
    await getButton(page, t('matchday:flags.block.confirm')).click();
    await page
      .getByText(t('matchday:flags.blocked'), { exact: true })
      .waitFor();
    await captureScreen('flags-blocked');
  },
);

test(
  'Drop import',
  { tag: '@main' },
  async ({ page, i18n: { t }, openImport, pickImportFile, captureScreen }) => {
    await openImport(await createCampaign());
    await captureScreen('import');

    await pickImportFile(buildCsvFile(['Title,Coins', 'North gate,10']));
    await page.getByRole('alert').waitFor();
    await captureScreen('import-refused');

    await pickImportFile(
      buildDropFile(200, [
        'Fan Zone,-9.1394,38.7139,15',
        'Belém Tower,38.6916,-9.216,15',
        'Club shop,,,5000',
      ]),
    );
    const confirmButton = getButton(
      page,
      t('matchday:dropImport.confirm', { count: 200 }),
    );
    await confirmButton.waitFor();
    await captureScreen('import-errors');

    await page
      .getByRole('radio', {
        name: t('matchday:dropImport.validRows', { total: 200 }),
      })
      .click();
    await page.getByText('Gate 1', { exact: true }).click();
    await captureScreen('import-ready');

    await confirmButton.click();
    await getButton(page, t('done')).waitFor();
    await captureScreen('import-done');
  },
);
