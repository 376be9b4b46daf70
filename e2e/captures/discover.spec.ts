import {
  completeDrop,
  createCampaign,
  createMember,
  createUser,
  endCampaign,
  expect,
  getTimeInDays,
  joinCampaign,
  test,
} from '../harness';
import { createIllustratedCampaign } from './illustratedCampaign';

const LONG_NAME =
  'Campeonato Internacional de Caça ao Tesouro da Zona Ribeirinha de Lisboa 2027';

test('Discover', { tag: '@main' }, async ({ page, phone, captureScreen }) => {
  const upcoming = await createCampaign({
    name: LONG_NAME,
    startsAt: getTimeInDays(3.1),
  });
  const live = await createIllustratedCampaign();
  const user = await createMember(upcoming);
  await joinCampaign(user, live);
  await completeDrop(user, live.drops[0]!);
  await completeDrop(user, live.drops[1]!);
  await phone.launchApp({ user });
  await expect(page.getByText(live.name)).toBeVisible();
  await captureScreen('discover');

  await phone.updateDevice({ isOnline: false });
  await captureScreen('discover-offline');
});

test(
  'Discover without hunts',
  { tag: '@main' },
  async ({ page, phone, i18n, captureScreen }) => {
    await phone.launchApp({ user: await createUser() });
    await expect(page.getByText(i18n.t('discover:emptyTitle'))).toBeVisible();
    await captureScreen('discover-empty');
  },
);

test('Discover loading, then failing', async ({
  page,
  phone,
  i18n,
  captureScreen,
}) => {
  await page.route('**/me/memberships*', route => route.abort());
  await phone.launchApp({ user: await createUser() });
  await captureScreen('discover-loading');
  await expect(page.getByRole('button', { name: i18n.t('retry') })).toBeVisible(
    { timeout: 15_000 },
  );
  await captureScreen('discover-error');
});

test('Join', { tag: '@main' }, async ({ page, phone, i18n, captureScreen }) => {
  const campaign = await createIllustratedCampaign();
  await phone.launchApp({ user: await createUser(), link: campaign.url });
  await expect(page.getByText('Home shirt')).toBeVisible();
  await captureScreen('join');

  await page.getByRole('button', { name: i18n.t('join:rules') }).click();
  await captureScreen('join-rules');
});

test('Join in other circumstances', async ({
  page,
  phone,
  i18n,
  captureScreen,
}) => {
  const [joined, invited, ended, upcoming] = await Promise.all([
    createIllustratedCampaign(),
    createIllustratedCampaign(),
    createIllustratedCampaign(),
    createIllustratedCampaign({
      name: LONG_NAME,
      startsAt: getTimeInDays(3.1),
    }),
  ]);
  await endCampaign(ended);
  await phone.launchApp({ user: await createMember(joined) });

  const links = {
    'already-joined': joined.url,
    invited: `${invited.url}?ref=7KQ4M2XD`,
    ended: ended.url,
    upcoming: upcoming.url,
    'not-found': `${joined.url}-x`,
  };
  for (const [state, link] of Object.entries(links)) {
    await phone.restartApp({ link });
    await expect(
      page
        .getByText('Home shirt')
        .or(page.getByText(i18n.t('join:notFoundTitle'))),
    ).toBeVisible();
    await captureScreen(`join-${state}`);
  }
});

test('Join the demo without location', async ({
  page,
  phone,
  i18n,
  captureScreen,
}) => {
  await phone.launchApp({
    user: await createUser(),
    device: { permissions: { location: 'denied' } },
  });
  await page.getByRole('button', { name: i18n.t('discover:tryDemo') }).click();
  await expect(
    page.getByText(i18n.t('join:demoLocation.needed')),
  ).toBeVisible();
  await captureScreen('join-demo-without-location');
});
