import {
  backdateCompletion,
  CAMPAIGN_CENTER,
  completeDrop,
  createMember,
  endCampaign,
  expect,
  getTimeInDays,
  offsetPosition,
  test,
  type Schemas,
} from '../harness';
import { createIllustratedCampaign } from './illustratedCampaign';

const getPosition = (northM: number, eastM: number) =>
  offsetPosition(CAMPAIGN_CENTER, { northM, eastM });

const DROPS: Partial<Schemas['DropCreation']>[] = [
  { title: 'Golden boot', ...getPosition(80, 60) },
  { title: 'Corner flag', ...getPosition(-150, -70) },
  {
    title:
      'Who wore number 7 in the final that everybody in the city still talks about?',
    kind: 'quiz',
    coins: 10,
    questions: [{ type: 'stars', prompt: 'How was the match?' }],
    ...getPosition(170, -90),
  },
  {
    title: 'League trophy',
    kind: 'showcase',
    coins: 30,
    ...getPosition(-60, 150),
  },
  { title: 'Fan photo', kind: 'moment', ...getPosition(10, -160) },
  { title: 'Silver whistle', ...getPosition(240, 110) },
  { title: 'Captain’s armband', ...getPosition(250, 120) },
];

async function createStartedHunt() {
  const campaign = await createIllustratedCampaign({ drops: DROPS });
  const user = await createMember(campaign, { coins: 120 });
  await completeDrop(user, campaign.drops[1]!);
  return { campaign, user, drop: campaign.drops[0]! };
}

test(
  'Map and list',
  { tag: '@main' },
  async ({ phone, hunt, i18n, captureScreen }) => {
    const { campaign, user, drop } = await createStartedHunt();
    await hunt.launch(campaign, { user });
    await hunt.getPin(drop.title).waitFor();
    await captureScreen('map');

    await hunt.getPin(drop.title).click();
    await captureScreen('map-out-of-range');
    await phone.moveTo(offsetPosition(drop, { northM: -20, eastM: 12 }));
    await expect(hunt.getPlayButton()).toBeEnabled();
    await captureScreen('map-in-range');
    await hunt.getButton(i18n.t('close')).click();
    await captureScreen('map-in-range-card');

    await hunt.getButton(i18n.t('map:showList')).click();
    await captureScreen('map-list');
    await hunt.getPin('Corner flag').click();
    await captureScreen('map-done');
  },
);

test('Map location states', async ({ phone, hunt, captureScreen }) => {
  const { campaign, user, drop } = await createStartedHunt();
  await hunt.launch(campaign, { user, device: { accuracyM: 80 } });
  await hunt.getPin(drop.title).waitFor();
  await captureScreen('map-improving-location');
  await phone.moveTo(getPosition(12_000, 3000));
  await captureScreen('map-far');
  await phone.updateDevice({
    position: CAMPAIGN_CENTER,
    permissions: { location: 'approximate' },
  });
  await captureScreen('map-approximate');
  await phone.updateDevice({ permissions: { location: 'blocked' } });
  await captureScreen('map-location-denied');
});

test('Map queue states', async ({ phone, hunt, i18n, captureScreen }) => {
  const { campaign, user, drop } = await createStartedHunt();
  await hunt.launch(campaign, {
    user,
    device: { position: offsetPosition(drop, { northM: -25 }) },
  });
  await hunt.getPin(drop.title).waitFor();
  await phone.updateDevice({ isOnline: false });
  await hunt.collect(drop);
  await hunt.returnToMap();
  await captureScreen('map-queued');

  await backdateCompletion(phone.page, drop.id);
  await phone.updateDevice({ isOnline: true });
  await hunt.getButton(i18n.t('map:queue.dismiss')).waitFor();
  await captureScreen('map-could-not-verify');
});

test('Map before the start', async ({ hunt, captureScreen }) => {
  const { drop } = await hunt.start({
    drops: DROPS,
    startsAt: getTimeInDays(2.5),
  });
  await hunt.getPin(drop.title).waitFor();
  await captureScreen('map-not-started');
});

test('Map with all found, and ended', async ({
  page,
  hunt,
  i18n,
  captureScreen,
}) => {
  const campaign = await createIllustratedCampaign({
    drops: DROPS.slice(0, 2),
  });
  const user = await createMember(campaign);
  for (const drop of campaign.drops) {
    await completeDrop(user, drop);
  }
  await hunt.launch(campaign, { user });
  await page.getByText(i18n.t('map:summary.allFound.title')).waitFor();
  await captureScreen('map-all-found');

  await endCampaign(campaign);
  await page
    .getByRole('heading', { name: i18n.t('map:summary.ended.title') })
    .waitFor();
  await captureScreen('map-ended');
});

test(
  'Safety notice',
  { tag: '@main' },
  async ({ hunt, i18n, captureScreen }) => {
    const { campaign, user } = await createStartedHunt();
    await hunt.launch(campaign, { user, hasSeenNotices: false });
    await hunt.getButton(i18n.t('map:safety.accept')).waitFor();
    await captureScreen('map-safety-notice');
  },
);

test('Map while loading, and after a failure', async ({
  page,
  hunt,
  i18n,
  captureScreen,
}) => {
  await page.route('**/drops', () => {});
  await hunt.start();
  await captureScreen('map-loading');

  await page.route('**/drops', route => route.abort());
  await hunt.getButton(i18n.t('retry')).waitFor({ timeout: 40_000 });
  await captureScreen('map-error');
});
