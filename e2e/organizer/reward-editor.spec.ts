import {
  claimReward,
  createCampaign,
  createMember,
  expect,
  getButton,
  getTextbox,
  organizerTest as test,
} from '../harness';

test('a claim during editing updates the stock and keeps the input', async ({
  page,
  openCampaign,
}) => {
  const campaign = await createCampaign();
  const member = await createMember(campaign, { coins: 100 });
  await openCampaign(campaign, 'rewards');
  await page.getByText('Replica trophy').click();
  await getTextbox(page, 'Title').fill('Signed trophy');

  await claimReward(member, campaign.rewards[0]!);

  await expect(page.getByText('9 of 10 left · 1 claimed').last()).toBeVisible({
    timeout: 30_000,
  });
  await expect(getTextbox(page, 'Title')).toHaveValue('Signed trophy');
});

test('a saved reward shows its new stock in the list', async ({
  page,
  openCampaign,
}) => {
  await openCampaign(await createCampaign(), 'rewards');
  await page.getByText('Replica trophy').click();

  await getTextbox(page, 'Total stock').fill('2,500');
  await getButton(page, 'Save reward').click();

  await expect(
    page.getByRole('button', { name: '2,500 of 2,500 left' }),
  ).toBeVisible();
});

test('an unclaimed reward is deleted', async ({ page, openCampaign }) => {
  await openCampaign(await createCampaign(), 'rewards');
  await page.getByText('Replica trophy').click();

  await getButton(page, 'Delete reward').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No rewards yet')).toBeVisible();
});

test.describe('in Portuguese', () => {
  test.use({ language: 'pt' });

  test('an error states the limit', async ({ page, openCampaign }) => {
    await openCampaign(await createCampaign(), 'rewards');
    await getButton(page, 'Adicionar prêmio').click();

    await getTextbox(page, 'Custo em moedas').fill('0');

    await expect(page.getByRole('alert')).toContainText(
      'Digite um número de 1 a 1.000.000',
    );
  });
});
