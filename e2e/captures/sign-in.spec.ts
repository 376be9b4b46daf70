import {
  API_URL,
  createEmail,
  createSignInLink,
  createUser,
  enterSignInCode,
  requestSignInMail,
  test,
} from '../harness';

test(
  'Welcome',
  { tag: '@main' },
  async ({ page, phone, i18n, captureScreen }) => {
    await phone.launchApp();
    await page.getByText(i18n.t('welcome:continueWith.google')).waitFor();
    await captureScreen('welcome');

    await phone.openLink(`${API_URL}/c/baixa-match-day`);
    await captureScreen('welcome-pending-link');
  },
);

test('Welcome after a session has ended', async ({
  page,
  phone,
  i18n,
  captureScreen,
}) => {
  const user = await createUser();
  await phone.launchApp({ user });
  await user.client.POST('/auth/sign-out');
  await phone.restartApp();
  await page.getByText(i18n.t('welcome:continueWith.google')).waitFor();
  await captureScreen('welcome-session-ended');
});

test('Welcome with an unreachable server', async ({
  page,
  phone,
  i18n,
  captureScreen,
}) => {
  await page.route(`${API_URL}/**`, route => route.abort());
  await phone.launchApp();
  await page.getByText(i18n.t('errors:unreachable')).waitFor();
  await captureScreen('welcome-unreachable');
});

test('email entry', async ({ page, phone, i18n, captureScreen }) => {
  await phone.launchApp();
  await page.getByText(i18n.t('welcome:continueWith.email')).click();
  await captureScreen('sign-in-email');

  await page.getByRole('textbox').fill('marta@example');
  await page.getByText(i18n.t('welcome:email.submit')).click();
  await captureScreen('sign-in-email-invalid');
});

test(
  'code entry and permissions',
  { tag: '@main' },
  async ({ page, phone, i18n, captureScreen }) => {
    await phone.launchApp();
    const { code } = await requestSignInMail(page, i18n, createEmail());
    await captureScreen('sign-in-code');

    await enterSignInCode(page, i18n, '7KQ4M2XD');
    await page.getByText(i18n.t('errors:code.invalid_sign_in_code')).waitFor();
    await captureScreen('sign-in-code-wrong');

    await enterSignInCode(page, i18n, code);
    await page.getByText(i18n.t('welcome:permissions.title')).waitFor();
    await captureScreen('permissions');
  },
);

test('an expired sign-in link', async ({
  page,
  phone,
  i18n,
  captureScreen,
}) => {
  await phone.launchApp({ link: `${API_URL}/sign-in?token=expired` });
  await page.getByText(i18n.t('welcome:link.expiredTitle')).waitFor();
  await captureScreen('sign-in-link-expired');
});

test('a sign-in link while signed in', async ({
  page,
  phone,
  i18n,
  captureScreen,
}) => {
  const link = await createSignInLink(createEmail());
  await phone.launchApp({ user: await createUser(), link });
  await page.getByText(i18n.t('welcome:link.switchTitle')).waitFor();
  await captureScreen('sign-in-link-signed-in');
});
