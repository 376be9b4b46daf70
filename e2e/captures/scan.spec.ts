import { createUser, test } from '../harness';

test(
  'Scan QR',
  { tag: '@main' },
  async ({ page, phone, i18n, captureScreen }) => {
    await phone.launchApp({ user: await createUser() });
    await page.getByRole('button', { name: i18n.t('discover:scanQr') }).click();
    await captureScreen('scan');

    await page.getByRole('switch', { name: i18n.t('scan:torch') }).click();
    await phone.presentQrCode('https://example.com/menu');
    await page.getByText(i18n.t('scan:unknownCode')).waitFor();
    await captureScreen('scan-unknown-code-with-torch');

    await page.getByRole('button', { name: i18n.t('scan:enterCode') }).click();
    await page.getByRole('textbox').fill('no-such-hunt');
    await page.getByRole('button', { name: i18n.t('continue') }).click();
    await captureScreen('scan-typed-code');
  },
);

test('Scan QR without a camera', async ({
  page,
  phone,
  i18n,
  captureScreen,
}) => {
  await phone.launchApp({
    user: await createUser(),
    device: { permissions: { camera: 'denied' } },
  });
  await page.getByRole('button', { name: i18n.t('discover:scanQr') }).click();
  await captureScreen('scan-camera-request');

  await phone.updateDevice({ permissions: { camera: 'blocked' } });
  await captureScreen('scan-camera-denied');

  await phone.updateDevice({
    permissions: { camera: 'granted' },
    hasCamera: false,
  });
  await captureScreen('scan-camera-failed');
});
