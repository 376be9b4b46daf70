import {
  createCampaign,
  createUser,
  expect,
  getButton,
  organizerTest as test,
  selectTab,
} from '../harness';

const CAMPAIGN_LIST_PATTERN = /\/organizer\/campaigns(\?|$)/;

test('Console while loading', async ({ page, openConsole, captureScreen }) => {
  await page.route(CAMPAIGN_LIST_PATTERN, () => {});
  await openConsole(await createUser({ role: 'organizer' }));
  await captureScreen('console-loading');
});

test('Console after a failure', async ({
  page,
  i18n: { t },
  openConsole,
  captureScreen,
}) => {
  await page.route(CAMPAIGN_LIST_PATTERN, route => route.abort());
  await openConsole(await createUser({ role: 'organizer' }));
  await getButton(page, t('retry')).waitFor();
  await captureScreen('console-error');
});

test('Campaign without a connection', async ({
  page,
  phone,
  i18n: { t },
  openCampaign,
  captureScreen,
}) => {
  await openCampaign(await createCampaign());
  await page.getByText(t('matchday:overview.byHour')).waitFor();
  await phone.updateDevice({ isOnline: false });
  await expect(
    page.getByText(t('errors:offlineData')).filter({ visible: true }),
  ).toHaveCount(1);
  await captureScreen('campaign-offline');
  await selectTab(page, t('organizer:section.team'));
  await getButton(page, t('retry')).waitFor();
  await captureScreen('team-offline');
});
