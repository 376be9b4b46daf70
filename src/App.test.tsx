import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import {
  buildCampaign,
  buildMembership,
  buildRedemption,
  buildUser,
} from './__tests__/fixtures';
import { buildProblem, failConnection } from './__tests__/mockApi';
import { pressButton } from './__tests__/pressButton';
import { renderApp } from './__tests__/renderApp';

const SIGN_IN_URL = 'https://perambo.test/sign-in?token=link-token';
const campaign = buildCampaign();
const otherSession = { token: 'other', user: buildUser({ id: 'user-2' }) };

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

describe('session', () => {
  test('a 401 returns to Welcome', async () => {
    await renderApp({
      routes: { 'GET /me': buildProblem(401, 'unauthenticated') },
    });

    expect(
      await screen.findByText(/^Your session has ended/),
    ).toBeOnTheScreen();
  });

  test('the end of a session deletes the user’s files and notifications', async () => {
    const { device, services, sockets } = await renderApp({
      routes: { 'GET /me/redemptions': { items: [buildRedemption()] } },
    });
    const deleteUserFiles = jest.spyOn(services.files, 'deleteUserFiles');
    await screen.findByText('No hunts yet');
    await services.push.show({ id: '1', title: 'Match ball', body: '' });
    expect(device.getState().reminders).not.toEqual([]);

    await act(async () => sockets[0]!.emitClose(4401));

    expect(deleteUserFiles).toHaveBeenCalled();
    expect(device.getState()).toMatchObject({
      reminders: [],
      notifications: [],
    });
  });

  test('a launch deletes the files of the previous one', async () => {
    const { services, restartApp } = await renderApp();
    const deleteUserFiles = jest.spyOn(services.files, 'deleteUserFiles');

    await restartApp();

    expect(deleteUserFiles).toHaveBeenCalledTimes(1);
  });

  test('a role that the server grants adds its tab', async () => {
    await renderApp({
      routes: { 'GET /me': buildUser({ role: 'organizer' }) },
    });

    expect(
      await screen.findByRole('tab', { name: 'Organizer' }),
    ).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a campaign link survives a restart and a sign-in link', async () => {
    const { device, restartApp } = await renderApp({
      user: null,
      routes: {
        'POST /auth/verify': otherSession,
        'GET /campaigns/baixa': campaign,
      },
    });
    await act(async () => device.openLink(campaign.url));
    await restartApp();

    await act(async () => device.openLink(SIGN_IN_URL));

    expect(await screen.findByText(campaign.description)).toBeOnTheScreen();
  });

  test('a sign-in link can be retried after a network failure', async () => {
    const { device, api } = await renderApp({
      user: null,
      routes: { 'POST /auth/verify': failConnection },
    });
    await act(async () => device.openLink(SIGN_IN_URL));
    await screen.findByText('Couldn’t sign you in');
    api.routes['POST /auth/verify'] = otherSession;

    await pressButton('Retry');

    expect(await screen.findByText('No hunts yet')).toBeOnTheScreen();
  });

  test('a sign-in link is not used while signed in, unless the user agrees', async () => {
    const { device, api } = await renderApp();
    await act(async () => device.openLink(SIGN_IN_URL));

    await pressButton('Stay signed in');

    await screen.findByText('No hunts yet');
    expect(api.getRequests('POST /auth/verify')).toEqual([]);
  });

  test('switching accounts shows nothing of the previous user', async () => {
    const { device, api } = await renderApp({
      routes: {
        'GET /me/memberships': { items: [buildMembership()] },
        'POST /auth/verify': otherSession,
      },
    });
    await screen.findByText(campaign.name);
    api.routes['GET /me/memberships'] = { items: [] };
    await act(async () => device.openLink(SIGN_IN_URL));

    await pressButton('Switch account');

    expect(await screen.findByText('No hunts yet')).toBeOnTheScreen();
  });

  test('a tapped notification opens its ticket', async () => {
    const { id: redemptionId } = buildRedemption();
    const { device } = await renderApp({
      routes: { 'GET /me/redemptions': { items: [buildRedemption()] } },
    });
    await screen.findByText('No hunts yet');

    await act(async () =>
      device.tapNotification({
        id: '1',
        title: '',
        body: '',
        data: { redemptionId },
      }),
    );

    expect(await screen.findByText('7KQ4 M2XD')).toBeOnTheScreen();
  });
});

test('a render error is reported, and restarting recovers', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const QrScanner = () => {
    throw new Error('Scanner crashed');
  };
  const { device } = await renderApp({
    services: { views: { ...createFakeServices().views, QrScanner } },
  });
  await pressButton('Scan QR');

  await pressButton('Restart Perambo');

  await screen.findByText('No hunts yet');
  expect(device.getState().errorMessages).toEqual(['Scanner crashed']);
});
