import {
  backdateCompletion,
  createImageQuestion,
  createMember,
  createUser,
  test,
  uploadModel,
} from '../harness';
import { createIllustratedCampaign } from './illustratedCampaign';

test(
  'Collectible',
  { tag: '@main' },
  async ({ page, phone, hunt, i18n, captureScreen }) => {
    const campaign = await createIllustratedCampaign({
      drops: [{ title: 'Golden boot' }],
    });
    const user = await createMember(campaign, { coins: 140 });
    await hunt.launch(campaign, {
      user,
      device: {
        permissions: { camera: 'blocked' },
        arTrackingState: 'initializing',
      },
    });
    await hunt.play(campaign.drops[0]!);
    await hunt.getButton(i18n.t('openSettings')).waitFor();
    await captureScreen('drop-camera-denied');

    await phone.updateDevice({ permissions: { camera: 'granted' } });
    await captureScreen('drop-finding-surface');
    await phone.updateDevice({ arTrackingState: 'tracking' });
    await captureScreen('drop-collectible');

    await hunt.getButton(i18n.t('drop:collect')).click();
    await page
      .getByRole('img', { name: i18n.t('coins', { count: 160 }) })
      .waitFor();
    await captureScreen('drop-awarded');
  },
);

test('Collectible without AR or signal', async ({
  page,
  phone,
  hunt,
  i18n,
  captureScreen,
}) => {
  const { drop } = await hunt.start(
    { drops: [{ title: 'Fire opal', coins: 50 }] },
    { device: { isArSupported: false } },
  );
  await hunt.play(drop);
  await captureScreen('drop-no-ar');

  await phone.updateDevice({ isOnline: false });
  await hunt.getButton(i18n.t('drop:collect')).click();
  await hunt.getAward(drop.coins).waitFor();
  await captureScreen('drop-queued');

  await backdateCompletion(phone.page, drop.id);
  await phone.updateDevice({ isOnline: true });
  await page
    .getByRole('heading', { name: i18n.t('drop:rejected.title') })
    .waitFor();
  await captureScreen('drop-could-not-verify');
});

test('Showcase', async ({ page, hunt, i18n, captureScreen }) => {
  const organizer = await createUser({ role: 'organizer' });
  const assetUrl = await uploadModel(organizer);
  const { drop } = await hunt.start({
    organizer,
    drops: [{ title: 'League trophy', kind: 'showcase', assetUrl }],
  });
  await page.route(
    assetUrl,
    async route => {
      await captureScreen('drop-downloading');
      await route.abort();
    },
    { times: 1 },
  );
  await hunt.play(drop);
  await hunt.getButton(i18n.t('retry')).waitFor();
  await captureScreen('drop-download-failed');

  await hunt.getButton(i18n.t('retry')).click();
  // Without a GPU, the first WebGL frame blocks the page for many seconds.
  await page.getByText(/^[2-9] s$/).waitFor({ timeout: 60_000 });
  await captureScreen('drop-showcase-countdown');
});

test(
  'Quiz',
  { tag: '@main' },
  async ({ page, phone, hunt, i18n, captureScreen }) => {
    const organizer = await createUser({ role: 'organizer' });
    const { drop } = await hunt.start({
      organizer,
      drops: [
        {
          title: 'Fan quiz',
          kind: 'quiz',
          coins: 10,
          questions: [
            await createImageQuestion(
              organizer,
              'What does the captain lift after the final?',
              ['trophy', 'ball', 'flag', 'medal'],
            ),
            { type: 'hearts', prompt: 'How much do you love the new shirt?' },
            { type: 'stars', prompt: 'How was the fan zone?' },
            {
              type: 'slider',
              prompt: 'How many goals will we score this season?',
              sliderMin: 0,
              sliderMax: 120,
            },
          ],
        },
      ],
    });
    const nextButton = hunt.getButton(i18n.t('next'));
    await hunt.play(drop);
    await page.getByRole('radio', { name: 'trophy' }).click();
    await captureScreen('quiz-image-choice');
    await nextButton.click();
    await hunt.rate(4);
    await captureScreen('quiz-hearts');
    await nextButton.click();
    await hunt.rate(3);
    await captureScreen('quiz-stars');
    await nextButton.click();
    await captureScreen('quiz-slider');
    await phone.updateDevice({ isOnline: false });
    await captureScreen('quiz-offline');
  },
);

test('Moment', { tag: '@main' }, async ({ hunt, i18n, captureScreen }) => {
  const { drop } = await hunt.start({
    drops: [{ title: 'Derby day in Rossio', kind: 'moment' }],
  });
  await hunt.play(drop);
  await captureScreen('moment-camera');
  await hunt.getButton(i18n.t('drop:moment.capture')).click();
  await hunt.getButton(i18n.t('drop:moment.copyLink')).waitFor();
  await captureScreen('moment-preview');
  await hunt.getButton(i18n.t('share')).click();
  await hunt.getButton(i18n.t('drop:backToMap')).waitFor();
  await captureScreen('moment-shared');
});
