import { createUser, test } from '../harness';

test(
  'Account',
  { tag: '@main' },
  async ({ page, phone, i18n, captureScreen }) => {
    await phone.launchApp({
      user: await createUser(),
      device: { permissions: { notifications: 'blocked' } },
    });
    await page
      .getByRole('tab', { name: i18n.t('account:tabs.Account') })
      .click();
    await captureScreen('account');

    const dialogs = [
      ['name', 'Marta Silva', i18n.t('close')],
      ['language', i18n.t('account:language'), i18n.t('close')],
      ['notifications', i18n.t('account:notifications.title'), i18n.t('close')],
      ['sign-out', i18n.t('account:signOut.action'), i18n.t('cancel')],
      ['deletion', i18n.t('account:deletion.action'), i18n.t('cancel')],
    ];
    for (const [name, openLabel, closeLabel] of dialogs) {
      await page.getByRole('button', { name: openLabel }).click();
      await captureScreen(`account-${name}`);
      await page.getByRole('button', { name: closeLabel }).last().click();
    }
    await page.getByText(/^Perambo \d/).scrollIntoViewIfNeeded();
    await captureScreen('account-end');
  },
);

test(
  'Account of an admin with a long name',
  { tag: '@main' },
  async ({ page, phone, i18n, captureScreen }) => {
    const displayName =
      'Maria Eduarda de Albuquerque Vasconcelos Figueiredo dos Santos Nascimento Lima';
    await phone.launchApp({
      user: await createUser({ role: 'admin', displayName }),
    });
    await page
      .getByRole('tab', { name: i18n.t('account:tabs.Account') })
      .click();
    await captureScreen('account-admin');
  },
);

test('signing out with a queued drop', async ({
  page,
  phone,
  hunt,
  i18n,
  captureScreen,
}) => {
  const { drop } = await hunt.start();
  await hunt.getPin(drop.title).waitFor();
  await phone.updateDevice({ isOnline: false });
  await hunt.collect(drop);
  await hunt.returnToMap();
  await phone.restartApp();

  await page.getByRole('tab', { name: i18n.t('account:tabs.Account') }).click();
  await page
    .getByRole('button', { name: i18n.t('account:signOut.action') })
    .click();
  await captureScreen('account-sign-out-queued');
});
