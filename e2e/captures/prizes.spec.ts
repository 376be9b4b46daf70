import {
  CAMPAIGN_CENTER,
  claimReward,
  createMember,
  createUser,
  expect,
  fulfilRedemption,
  getTimeInDays,
  joinCampaign,
  readData,
  test as baseTest,
  type TestUser,
} from '../harness';
import {
  addIllustratedReward,
  createIllustratedCampaign,
} from './illustratedCampaign';

const test = baseTest.extend<{ launchPrizes(user: TestUser): Promise<void> }>({
  launchPrizes: ({ page, phone, i18n }, provide) =>
    provide(async user => {
      await phone.launchApp({ user });
      await page.getByRole('tab', { name: i18n.t('prizes:title') }).click();
    }),
});

const getTimeInSeconds = (seconds: number) =>
  new Date(Date.now() + seconds * 1000).toISOString();

test(
  'Rewards',
  { tag: '@main' },
  async ({ page, launchPrizes, captureScreen }) => {
    const campaign = await createIllustratedCampaign();
    await addIllustratedReward(campaign, 'ticket', {
      title: 'Final ticket',
      cost: 360,
      stock: 0,
    });
    await launchPrizes(await createMember(campaign, { coins: 90 }));
    await expect(page.getByText('Final ticket')).toBeVisible();
    await captureScreen('prizes');
  },
);

test('Prizes without hunts', async ({
  page,
  i18n,
  launchPrizes,
  captureScreen,
}) => {
  await launchPrizes(await createUser());
  await captureScreen('prizes-empty');
  await page
    .getByRole('tab', { name: i18n.t('prizes:redemptionsTab') })
    .click();
  await captureScreen('redemptions-empty');
});

test('Symbolic rewards', async ({ launchPrizes, captureScreen }) => {
  const user = await createUser();
  const demo = await readData(
    user.client.GET('/campaigns/{slug}', {
      params: { path: { slug: 'demo' } },
    }),
  );
  await joinCampaign(user, demo, CAMPAIGN_CENTER);
  await launchPrizes(user);
  await captureScreen('prizes-symbolic');
});

test('Prizes closing soon', async ({ page, launchPrizes, captureScreen }) => {
  const campaign = await createIllustratedCampaign();
  await page.route('**/me/memberships*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.items[0].campaign, {
      status: 'ended',
      prizesCloseAt: getTimeInDays(0.3),
    });
    await route.fulfill({ response, json });
  });
  await launchPrizes(await createMember(campaign, { coins: 90 }));
  await captureScreen('prizes-closing-soon');
});

test(
  'Claiming',
  { tag: '@main' },
  async ({ page, phone, i18n, launchPrizes, captureScreen }) => {
    const campaign = await createIllustratedCampaign();
    const rival = await createMember(campaign, { coins: 100 });
    await launchPrizes(await createMember(campaign, { coins: 140 }));
    await page.getByRole('button', { name: 'Match ball' }).click();
    await captureScreen('claim-confirming');

    await phone.updateDevice({ isOnline: false });
    await captureScreen('claim-offline');

    await claimReward(rival, campaign.rewards[1]!);
    await phone.updateDevice({ isOnline: true });
    await page
      .getByRole('button', {
        name: i18n.t('prizes:claim.confirm', { count: 100 }),
      })
      .click();
    await expect(
      page.getByText(i18n.t('prizes:claim.lostLastUnit')),
    ).toBeVisible();
    await captureScreen('claim-lost-last-unit');
  },
);

test(
  'Redemptions',
  { tag: '@main' },
  async ({ page, i18n, launchPrizes, captureScreen }) => {
    const campaign = await createIllustratedCampaign();
    const user = await createMember(campaign, { coins: 200 });
    const expiring = await addIllustratedReward(campaign, 'ticket', {
      title: 'Final ticket',
      cost: 20,
      expiresAt: getTimeInSeconds(3),
    });
    await claimReward(user, expiring);
    const coffee = await claimReward(user, campaign.rewards[0]!);
    await fulfilRedemption(campaign.organizer, coffee.redemption);
    await claimReward(user, campaign.rewards[1]!);
    await expect
      .poll(() => Date.now())
      .toBeGreaterThan(Date.parse(expiring.expiresAt) + 1000);
    await launchPrizes(user);
    await captureScreen('prizes-expired');

    await page
      .getByRole('tab', { name: i18n.t('prizes:redemptionsTab') })
      .click();
    await captureScreen('redemptions');
    for (const status of ['pending', 'fulfilled', 'expired'] as const) {
      await page
        .getByRole('button', { name: i18n.t(`prizes:status.${status}`) })
        .click();
      await captureScreen(`ticket-${status}`);
      await page.getByRole('button', { name: i18n.t('done') }).click();
    }
  },
);
