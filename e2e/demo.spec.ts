import {
  CAMPAIGN_CENTER,
  createUser,
  expect,
  offsetPosition,
  readData,
  test,
  type TestUser,
} from './harness';

async function findCollectible(user: TestUser) {
  const memberships = await readData(user.client.GET('/me/memberships'));
  const { items } = await readData(
    user.client.GET('/campaigns/{id}/drops', {
      params: { path: { id: memberships.items[0]!.campaignId } },
    }),
  );
  return items.find(drop => drop.kind === 'collectible')!;
}

test('a new player tries the demo, walks to a drop and collects it', async ({
  phone,
  hunt,
}) => {
  const user = await createUser();
  await phone.launchApp({ user });
  await hunt.getButton('Try demo').click();
  await hunt.getButton('Join').click();
  await expect(hunt.getBalance(0)).toBeVisible();
  const drop = await findCollectible(user);

  await phone.moveTo(drop);
  await hunt.collect(drop);
  await hunt.returnToMap();

  await expect(hunt.getBalance(drop.coins)).toBeVisible();
});

test('Move demo here brings the drops to a player who has travelled', async ({
  page,
  phone,
  hunt,
}) => {
  await phone.launchApp({ user: await createUser() });
  await hunt.getButton('Try demo').click();
  await hunt.getButton('Join').click();
  await expect(hunt.getBalance(0)).toBeVisible();

  await phone.moveTo(offsetPosition(CAMPAIGN_CENTER, { northM: 5000 }));
  await hunt.getButton('Move demo here').click();

  await expect(
    page.getByRole('button', { name: /^Nearest drop.*, \d+ m / }),
  ).toBeVisible();
});
