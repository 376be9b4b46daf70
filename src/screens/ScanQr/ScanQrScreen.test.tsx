import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCampaign } from '../../__tests__/fixtures';
import { buildProblem } from '../../__tests__/mockApi';
import { pressButton } from '../../__tests__/pressButton';
import { renderApp } from '../../__tests__/renderApp';
import type { EnvironmentOptions } from '../../__tests__/renderWithProviders';

const campaign = buildCampaign();

async function openScanner({ routes, ...options }: EnvironmentOptions = {}) {
  const view = await renderApp({
    ...options,
    routes: {
      'GET /campaigns/baixa': campaign,
      'GET /campaigns/campaign-1/rewards': { items: [] },
      ...routes,
    },
  });
  await pressButton('Scan QR');
  const scanCode = (qrCodeText: string) =>
    act(async () => view.device.update({ qrCodeText }));
  return { ...view, scanCode };
}

async function typeCode(text: string) {
  await pressButton('Enter a code');
  fireEvent.changeText(
    screen.getByLabelText('Campaign or invitation code'),
    text,
  );
  await pressButton('Continue');
}

beforeEach(() => jest.useFakeTimers());

test('opens the campaign of a scanned link', async () => {
  const { scanCode } = await openScanner();

  await scanCode(campaign.url);

  expect(await screen.findByText(campaign.description)).toBeOnTheScreen();
});

test.each([
  'https://example.com/c/baixa',
  'https://perambo.test/c/unknown',
  'https://perambo.test/sign-in?token=abc',
  'WIFI:S:Stadium;;',
  'hello',
])('refuses %s', async text => {
  const { scanCode } = await openScanner();

  await scanCode(text);

  expect(await screen.findByText('Not a campaign code')).toBeOnTheScreen();
});

test('keeps a link that was scanned offline until the connection returns', async () => {
  const { device, scanCode } = await openScanner();
  act(() => device.update({ isOnline: false }));
  await scanCode(campaign.url);
  await screen.findByText('You’re offline');

  act(() => device.update({ isOnline: true }));

  expect(await screen.findByText(campaign.description)).toBeOnTheScreen();
});

test('accepts a typed invitation code while the camera is blocked', async () => {
  await openScanner({
    device: { permissions: { camera: 'blocked' } },
    routes: { 'GET /referrals/7KQ4M2X0': { campaignSlug: 'baixa' } },
  });

  await typeCode('7kq4 m2xo');

  expect(await screen.findByText(campaign.description)).toBeOnTheScreen();
});

test('does not call a typed code unknown when the server fails', async () => {
  await openScanner({
    routes: { 'GET /campaigns/baixa': buildProblem(503, 'unavailable') },
  });

  await typeCode('baixa');

  expect(await screen.findByText(/^Perambo is busy/)).toBeOnTheScreen();
});

test('asks for the camera again where it is needed', async () => {
  const { device } = await openScanner();
  act(() => device.update({ permissions: { camera: 'denied' } }));

  await pressButton('Allow camera');

  expect(screen.getByRole('switch', { name: 'Torch' })).toBeOnTheScreen();
});

test('leads to the settings when the camera is blocked', async () => {
  const { device } = await openScanner({
    device: { permissions: { camera: 'blocked' } },
  });

  await pressButton('Open Settings');

  expect(device.getState().openedSettings).toEqual(['app']);
});
