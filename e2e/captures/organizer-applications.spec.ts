import {
  createApplicant,
  createUser,
  expect,
  getButton,
  getTextbox,
  organizerTest,
  selectTab,
  type TestUser,
} from '../harness';

const test = organizerTest.extend<{
  openApplication(user: TestUser): Promise<void>;
}>({
  openApplication: ({ page, phone, i18n }, provide) =>
    provide(async user => {
      await phone.launchApp({ user });
      await selectTab(page, i18n.t('account:tabs.Account'));
      await page
        .getByRole('button', { name: i18n.t('account:becomeOrganizer') })
        .click();
    }),
});

test(
  'Applying',
  { tag: '@main' },
  async ({ page, i18n: { t }, openApplication, captureScreen }) => {
    await openApplication(await createUser());
    await captureScreen('application');
    await getTextbox(page, t('organizer:application.organizationName')).fill(
      'Clube Atlético do Tejo',
    );
    await getButton(page, t('organizer:application.send')).click();
    await expect(
      page.getByText(t('organizer:application.pending.title')),
    ).toBeVisible();
    await captureScreen('application-pending');
  },
);

test('Rejected application', async ({ openApplication, captureScreen }) => {
  const { user } = await createApplicant({ decisions: ['reject'] });
  await openApplication(user);
  await captureScreen('application-rejected');
});

test('Revoked organizer', async ({ openApplication, captureScreen }) => {
  const { user } = await createApplicant({ decisions: ['approve', 'revoke'] });
  await openApplication(user);
  await captureScreen('application-revoked');
});

test('Admin', async ({ page, i18n: { t }, openConsole, captureScreen }) => {
  const { admin } = await createApplicant({
    organizationName: 'Arena Tejo',
  });
  await openConsole(admin);
  await expect(getButton(page, t('admin:review'))).toBeVisible();
  await captureScreen('console-admin');
  await getButton(page, t('admin:review')).click();
  await captureScreen('admin-applications');
  await page
    .getByRole('button', { name: t('admin:approve.label') })
    .first()
    .click();
  await captureScreen('admin-approving');
});
