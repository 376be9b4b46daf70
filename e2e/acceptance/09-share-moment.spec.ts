import { createUser, expect, fetchCoinBalance, test } from '../harness';

test('check 9: a shared moment pays 50 when a new user joins through it, and nothing for its own link', async ({
  page,
  phone,
  hunt,
  createPhone,
}) => {
  const { drop, user } = await hunt.start({
    drops: [{ kind: 'moment', title: 'Fan photo' }],
  });
  await hunt.play(drop);
  await hunt.getButton('Take photo').click();
  await hunt.getButton('Share').click();
  const { file, message } = await phone.waitForShare();
  const link = message!.match(/http\S+/)![0];
  expect(file?.mimeType).toBe('image/jpeg');
  await hunt.returnToMap();

  await phone.openLink(link);
  await page.getByRole('button', { name: 'Open map' }).click();
  await expect(hunt.getBalance(0)).toBeVisible();
  expect(await fetchCoinBalance(user)).toBe(0);

  const friendPhone = await createPhone();
  await friendPhone.launchApp({ user: await createUser(), link });
  await friendPhone.page
    .getByRole('button', { name: 'Join', exact: true })
    .click();

  await expect(hunt.getBalance(50)).toBeVisible();
  expect(await fetchCoinBalance(user)).toBe(50);
});
