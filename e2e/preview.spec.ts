import { API_URL, createUser, devApi, expect, test } from './harness';

test('a test login in the control panel signs the app in', async ({ page }) => {
  const logins = await devApi.listLogins();
  const organizer = logins.find(login => login.role === 'organizer')!;
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe[title="Perambo"]');

  await page.getByRole('button', { name: organizer.displayName }).click();
  await app.getByRole('button', { name: 'Continue' }).click();

  await expect(app.getByRole('tab', { name: 'Organizer' })).toBeVisible();
});

test('a restart keeps the session while the device is offline', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ user: await createUser() });
  await phone.updateDevice({ isOnline: false });

  await phone.restartApp();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('an offline device fails requests, uploads and sockets', async ({
  page,
  phone,
}) => {
  await phone.launchApp({ device: { isOnline: false } });

  const outcomes = await page.evaluate(apiUrl => {
    const request = new XMLHttpRequest();
    request.open('GET', `${apiUrl}/healthz`);
    request.send();
    const socket = new WebSocket(`${apiUrl}/events`);
    return Promise.all([
      fetch(`${apiUrl}/healthz`).then(
        () => 'load',
        () => 'error',
      ),
      new Promise(resolve => {
        request.onload = request.onerror = event => resolve(event.type);
      }),
      new Promise(resolve => {
        socket.onopen = socket.onerror = event => resolve(event.type);
      }),
    ]);
  }, API_URL);

  expect(outcomes).toEqual(['error', 'error', 'error']);
});
