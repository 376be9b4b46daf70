import {
  createApplicant,
  expect,
  getButton,
  getTextbox,
  organizerTest as test,
  selectTab,
} from '../harness';

test('a rejected applicant applies again with the earlier details', async ({
  page,
  phone,
}) => {
  const { user, organizationName } = await createApplicant({
    decisions: ['reject'],
  });
  await phone.launchApp({ user });
  await selectTab(page, 'Account');
  await page.getByRole('button', { name: 'Become an organizer' }).click();

  await expect(
    page.getByText('Your application wasn’t approved'),
  ).toBeVisible();
  await expect(getTextbox(page, 'Organization name')).toHaveValue(
    organizationName,
  );
  await getButton(page, 'Apply again').click();

  await expect(page.getByText('Application sent')).toBeVisible();
});

test('an admin rejects a pending application', async ({
  page,
  openConsole,
}) => {
  const { admin, organizationName } = await createApplicant();
  await openConsole(admin);
  await getButton(page, 'Review applications').click();

  await getButton(page, `Reject ${organizationName}`).click();
  await getButton(page, 'Reject').click();

  await expect(getButton(page, `Reject ${organizationName}`)).toBeHidden();
  await selectTab(page, 'Rejected');
  await expect(getButton(page, `Approve ${organizationName}`)).toBeVisible();
});

test('a revoked organizer loses the Organizer tab', async ({
  page,
  phone,
  createPhone,
}) => {
  const { user, admin, organizationName } = await createApplicant({
    decisions: ['approve'],
  });
  const organizerPhone = await createPhone();
  await organizerPhone.launchApp({ user });
  const tab = organizerPhone.page.getByRole('tab', { name: 'Organizer' });
  await expect(tab).toBeVisible();
  await phone.launchApp({ user: admin });
  await selectTab(page, 'Account');
  await page.getByRole('button', { name: 'Organizer applications' }).click();
  await selectTab(page, 'Approved');

  await getButton(page, `Revoke ${organizationName}`).click();
  await getButton(page, 'Revoke').click();

  await expect(tab).toBeHidden();
});
