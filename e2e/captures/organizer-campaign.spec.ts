import {
  addDrop,
  claimReward,
  createCampaign,
  createMember,
  createUser,
  endCampaign,
  getButton,
  organizerTest as test,
  selectTab,
} from '../harness';
import { createIllustratedCampaign } from './illustratedCampaign';

test(
  'Console',
  { tag: '@main' },
  async ({ page, i18n: { t }, openConsole, captureScreen }) => {
    const ended = await createCampaign({ name: 'Belém Night Run' });
    const { organizer } = ended;
    await endCampaign(ended);
    await createCampaign({ organizer, name: 'Cup Final Hunt', isDraft: true });
    await createIllustratedCampaign({ organizer });
    await openConsole(organizer);
    await captureScreen('console');
    await selectTab(page, t('organizer:console.filter.ended'));
    await page.getByRole('button', { name: ended.name }).click();
    await captureScreen('campaign-ended');
  },
);

test('Console without campaigns', async ({ openConsole, captureScreen }) => {
  await openConsole(await createUser({ role: 'organizer' }));
  await captureScreen('console-empty');
});

test(
  'Draft',
  { tag: '@main' },
  async ({ page, i18n: { t }, openCampaign, captureScreen }) => {
    await openCampaign(
      await createCampaign({ isDraft: true, drops: [], rewards: [] }),
    );
    await captureScreen('campaign-draft');
    await selectTab(page, t('organizer:section.drops'));
    await captureScreen('campaign-drops-empty');
    await selectTab(page, t('organizer:section.rewards'));
    await captureScreen('campaign-rewards-empty');
  },
);

test('Publishing', async ({
  page,
  i18n: { t },
  openCampaign,
  captureScreen,
}) => {
  await openCampaign(await createIllustratedCampaign({ isDraft: true }));
  await captureScreen('campaign-draft-ready');
  await getButton(page, t('organizer:publish.label')).click();
  await captureScreen('campaign-publishing');
});

test(
  'Live campaign',
  { tag: '@main' },
  async ({ page, i18n: { t }, openCampaign, captureScreen }) => {
    const campaign = await createIllustratedCampaign({
      drops: [
        { title: 'Golden boot' },
        { title: 'The league trophy', kind: 'showcase', coins: 30 },
        { title: 'Selfie with the mascot', kind: 'moment', active: false },
      ],
    });
    await addDrop(campaign, {
      title: 'Club history',
      kind: 'quiz',
      questions: [{ type: 'stars', prompt: 'How is the atmosphere?' }],
    });
    const member = await createMember(campaign, { coins: 100 });
    await claimReward(member, campaign.rewards[1]!);
    await openCampaign(campaign);
    await captureScreen('campaign-live');
    await selectTab(page, t('organizer:section.drops'));
    await captureScreen('campaign-drops');
    await selectTab(page, t('organizer:section.rewards'));
    await captureScreen('campaign-rewards');
    await page.getByRole('button', { name: 'Match ball' }).click();
    await captureScreen('reward-editor');
    await getButton(page, t('back')).click();
    await getButton(page, t('organizer:share.title')).click();
    await captureScreen('campaign-share');
  },
);
