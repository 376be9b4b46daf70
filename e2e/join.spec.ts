import {
  createCampaign,
  createMember,
  createUser,
  endCampaign,
  expect,
  getTimeInDays,
  test,
} from './harness';

test('the link of an ended campaign says so and offers no Join', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign();
  await endCampaign(campaign);

  await phone.launchApp({ user: await createUser(), link: campaign.url });

  await expect(page.getByText('This campaign has ended')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Join', exact: true }),
  ).toHaveCount(0);
});

test('an upcoming campaign shows a countdown and can be joined', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign({ startsAt: getTimeInDays(3.1) });

  await phone.launchApp({ user: await createUser(), link: campaign.url });

  await expect(page.getByText('Starts in 3 days')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Join', exact: true }),
  ).toBeEnabled();
});

test('a member who opens the link is offered the map', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign();

  await phone.launchApp({
    user: await createMember(campaign),
    link: campaign.url,
  });

  await expect(page.getByRole('button', { name: 'Open map' })).toBeVisible();
});

test('the link of a draft is not found for a player', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign({ isDraft: true });

  await phone.launchApp({ user: await createUser(), link: campaign.url });

  await expect(page.getByText('We can’t find this campaign')).toBeVisible();
});

test('the rules state that Apple and Google are not sponsors', async ({
  page,
  phone,
}) => {
  const campaign = await createCampaign();
  await phone.launchApp({ user: await createUser(), link: campaign.url });

  await page.getByRole('button', { name: /Official rules/ }).click();

  await expect(
    page.getByText('Apple and Google are not sponsors'),
  ).toBeVisible();
});

test('the demo asks for location before it can be joined', async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    user: await createUser(),
    device: { permissions: { location: 'denied' } },
  });

  await page.getByRole('button', { name: 'Try demo' }).click();
  await page.getByRole('button', { name: 'Allow location' }).click();

  await expect(
    page.getByRole('button', { name: 'Join', exact: true }),
  ).toBeEnabled();
});
