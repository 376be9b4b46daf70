import { createUser, test } from '../harness';

test('a render error', async ({ page, phone, i18n, captureScreen }) => {
  // Discover throws while rendering a membership that has no campaign.
  await page.route('**/me/memberships*', route =>
    route.fulfill({ json: { items: [{ id: 'incomplete' }] } }),
  );
  await phone.launchApp({ user: await createUser() });
  await page.getByText(i18n.t('errors:crashTitle')).waitFor();
  await captureScreen('crash');
});
