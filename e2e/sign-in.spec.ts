import type { Page } from '@playwright/test';
import {
  API_URL,
  createEmail,
  createSignInLink,
  createUser,
  enterSignInCode,
  expect,
  readData,
  requestSignInMail,
  signInByEmail,
  test,
} from './harness';

const getPermissionsHeading = (page: Page) =>
  page.getByRole('heading', { name: 'Get ready to hunt' });

test('the mailed code signs in, typed in lower case with a dash', async ({
  page,
  phone,
  i18n,
}) => {
  await phone.launchApp();
  const { code } = await requestSignInMail(page, i18n, createEmail());

  await enterSignInCode(
    page,
    i18n,
    `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(),
  );

  await expect(getPermissionsHeading(page)).toBeVisible();
});

test('a wrong code is refused at the field', async ({ page, phone, i18n }) => {
  await phone.launchApp();
  await requestSignInMail(page, i18n, createEmail());

  await enterSignInCode(page, i18n, '00000000');

  await expect(page.getByText('That code isn’t right')).toBeVisible();
});

test('the mailed link signs in while the code screen is open', async ({
  page,
  phone,
  i18n,
}) => {
  await phone.launchApp();
  const { link } = await requestSignInMail(page, i18n, createEmail());

  await phone.openLink(link);

  await expect(getPermissionsHeading(page)).toBeVisible();
});

test('the mailed link signs in when it launches the app', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ link: await createSignInLink(createEmail()) });

  await expect(getPermissionsHeading(page)).toBeVisible();
});

test('an expired link leads to requesting a new one', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ link: `${API_URL}/sign-in?token=expired` });

  await expect(page.getByText('This link has expired')).toBeVisible();
  await page.getByRole('button', { name: 'Get a new link' }).click();

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('another account’s link switches accounts only after confirmation', async ({
  page,
  phone,
}) => {
  const user = await createUser();
  const otherEmail = createEmail();
  await phone.launchApp({ user, link: await createSignInLink(otherEmail) });
  await expect(page.getByText(`This phone uses ${user.email}`)).toBeVisible();

  await page.getByRole('button', { name: 'Switch account' }).click();

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText(otherEmail)).toBeVisible();
  await expect
    .poll(async () => (await user.client.GET('/me')).response.status)
    .toBe(401);
});

for (const provider of ['Google', 'Apple']) {
  test(`${provider} signs in`, async ({ page, phone }) => {
    await phone.launchApp({ device: { identityEmail: createEmail() } });

    await page
      .getByRole('button', { name: `Continue with ${provider}` })
      .click();

    await expect(getPermissionsHeading(page)).toBeVisible();
  });
}

test('an unreachable server keeps the address and offers Retry', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await page.route(`${API_URL}/auth/email`, route => route.abort());
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmail());
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('We can’t reach Perambo')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Check your email')).toBeVisible();
});

test('the language chosen on Welcome replaces an existing account’s', async ({
  page,
  phone,
  i18n,
}) => {
  const user = await createUser();
  await phone.launchApp();
  await page.getByRole('radio', { name: 'PT' }).click();
  await i18n.changeLanguage('pt');

  await signInByEmail(page, i18n, user.email);

  await expect(page.getByText('Prepare-se para a caçada')).toBeVisible();
  await expect
    .poll(async () => (await readData(user.client.GET('/me'))).locale)
    .toBe('pt');
});
