import {
  CAMPAIGN_CENTER,
  completeDrop,
  createCampaign,
  createMember,
  createUser,
  expect,
  getButton,
  getPicturePath,
  getTextbox,
  offsetPosition,
  organizerTest as test,
  TROPHY_MODEL_PATH,
} from '../harness';

test(
  'Campaign editor',
  { tag: '@main' },
  async ({ page, i18n: { t }, openConsole, captureScreen }) => {
    await openConsole(await createUser({ role: 'organizer' }));
    await getButton(page, t('organizer:console.newCampaign')).click();
    await getTextbox(page, t('editors:campaign.name')).fill('Baixa Match Day');
    await getTextbox(page, t('editors:campaign.organizerName')).fill('Tejo FC');
    await captureScreen('campaign-editor-basics');

    await getButton(page, t('next')).click();
    await captureScreen('campaign-editor-area-empty');
    await page.getByRole('searchbox').fill('Lisboa');
    await expect(page.getByText(t('editors:position.credit'))).toBeVisible();
    await captureScreen('campaign-editor-area-search');
    await page.getByRole('button', { name: 'Lisbon' }).first().click();
    await captureScreen('campaign-editor-area');

    await getButton(page, t('next')).click();
    await captureScreen('campaign-editor-schedule');
    await page
      .getByRole('button', { name: t('editors:campaign.timeZone') })
      .click();
    await page.getByRole('searchbox').fill('sao paulo');
    await expect(page.getByText(t('editors:position.credit'))).toBeVisible();
    await captureScreen('campaign-editor-time-zone');
    await getButton(page, t('close')).click();

    await getButton(page, t('next')).click();
    await captureScreen('campaign-editor-players');
  },
);

test(
  'Drop editor',
  { tag: '@main' },
  async ({ page, phone, i18n: { t }, openNewDrop, captureScreen }) => {
    await openNewDrop(await createCampaign());
    await captureScreen('drop-editor-empty');
    await page.getByRole('radio', { name: t('dropKind.showcase') }).click();
    await getTextbox(page, t('editors:drop.title')).fill('The league trophy');
    await phone.longPressMap(
      offsetPosition(CAMPAIGN_CENTER, { eastM: 2400, northM: 0 }),
    );
    await captureScreen('drop-editor-outside-area');

    await getButton(page, t('editors:position.useMine')).click();
    await phone.pickFile(TROPHY_MODEL_PATH, () =>
      getButton(page, t('editors:model.upload')).click(),
    );
    await page
      .getByRole('img', { name: t('editors:model.preview') })
      .scrollIntoViewIfNeeded();
    await captureScreen('drop-editor-model');

    await page.getByRole('radio', { name: t('dropKind.moment') }).click();
    await captureScreen('drop-editor-moment');
    await getButton(page, t('back')).click();
    await captureScreen('editor-discarding');
  },
);

test('Uploads', async ({
  page,
  phone,
  i18n: { t },
  openNewDrop,
  captureScreen,
}) => {
  const openPicker = () => getButton(page, t('editors:model.upload')).click();
  await openNewDrop(await createCampaign());
  await getButton(page, t('editors:position.useMine')).click();
  await phone.pickFile(getPicturePath('ball'), openPicker);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('drop-editor-upload-rejected');

  await page.route('**/media', () => {});
  await phone.pickFile(TROPHY_MODEL_PATH, openPicker);
  await captureScreen('drop-editor-uploading');
});

test(
  'Quiz builder',
  { tag: '@main' },
  async ({ page, phone, i18n: { t }, openNewDrop, captureScreen }) => {
    await openNewDrop(await createCampaign());
    await page.getByRole('radio', { name: t('dropKind.quiz') }).click();
    for (const type of ['image_choice', 'slider'] as const) {
      await getButton(
        page,
        t('editors:quiz.addType', { type: t(`editors:quiz.type.${type}`) }),
      ).click();
    }
    await getTextbox(
      page,
      t('editors:quiz.sliderMax'),
    ).scrollIntoViewIfNeeded();
    await captureScreen('drop-editor-quiz-slider');
    const label = t('editors:quiz.option', { number: 1 });
    await phone.pickFile(getPicturePath('shirt'), () =>
      getButton(page, t('editors:image.choose', { label })).click(),
    );
    await page.getByRole('checkbox').first().click();
    await getTextbox(page, t('editors:quiz.prompt', { number: 1 })).fill(
      'Which is our home kit?',
    );
    await captureScreen('drop-editor-quiz-pictures');
    await getButton(page, t('editors:quiz.remove', { number: 1 })).click();
    await captureScreen('drop-editor-quiz-removal');
  },
);

test('Completed drop', async ({ page, openCampaign, captureScreen }) => {
  const campaign = await createCampaign();
  const drop = campaign.drops[0]!;
  await completeDrop(await createMember(campaign), drop);
  await openCampaign(campaign, 'drops');
  await page.getByText(drop.title).click();
  await captureScreen('drop-editor-locked');
});

test('Reward errors', async ({
  page,
  i18n: { t },
  openCampaign,
  captureScreen,
}) => {
  await openCampaign(await createCampaign(), 'rewards');
  await getButton(page, t('organizer:rewards.add')).click();
  await getTextbox(page, t('editors:reward.cost')).fill('0');
  await getButton(page, t('editors:reward.save')).click();
  await captureScreen('reward-editor-errors');
});

test('Without a Maps key', async ({ openNewDrop, captureScreen }) => {
  await openNewDrop(await createCampaign(), { hasMapsKey: false });
  await captureScreen('drop-editor-without-map');
});
