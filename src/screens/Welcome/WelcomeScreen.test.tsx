import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildUser } from '../../__tests__/fixtures';
import { buildProblem } from '../../__tests__/mockApi';
import { pressButton } from '../../__tests__/pressButton';
import { renderApp } from '../../__tests__/renderApp';

const session = { token: 'secret', user: buildUser() };
const providerRoutes = {
  'GET /auth/providers': { google: true, apple: true },
  'POST /auth/nonce': { nonce: 'nonce-1' },
  'POST /auth/apple': session,
};

async function submitEmail(email: string) {
  await pressButton('Continue with email');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['pt-PT', 'Continuar com e-mail'],
  ['es-ES', 'Continue with email'],
])('chooses the language of a %s device', async (localeTag, expected) => {
  const config = { ...createFakeServices().config, localeTag };

  await renderApp({ user: null, services: { config } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('hides a provider that the server has not configured', async () => {
  await renderApp({
    user: null,
    routes: { 'GET /auth/providers': { google: true, apple: false } },
  });

  await screen.findByText('Continue with Google');
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

test('hides a provider that the build has not configured', async () => {
  const identity = {
    ...createFakeServices().identity,
    isGoogleAvailable: false,
  };

  await renderApp({
    user: null,
    routes: providerRoutes,
    services: { identity },
  });

  await screen.findByText('Continue with Apple');
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

test('signs in with Apple using the server’s nonce', async () => {
  const { api } = await renderApp({ user: null, routes: providerRoutes });

  await pressButton('Continue with Apple');

  await screen.findByText('No hunts yet');
  expect(api.getRequests('POST /auth/apple')).toMatchObject([
    { body: { nonce: 'nonce-1' } },
  ]);
});

test('shows no error when the provider’s dialog is cancelled', async () => {
  await renderApp({
    user: null,
    routes: providerRoutes,
    device: { identityEmail: null },
  });

  await pressButton('Continue with Apple');

  expect(
    await screen.findByRole('button', {
      name: 'Continue with Apple',
      disabled: false,
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('opens the terms in the app’s language', async () => {
  const { device } = await renderApp({ user: null });

  fireEvent.press(screen.getByRole('radio', { name: 'PT' }));
  fireEvent.press(screen.getByRole('link', { name: 'Termos' }));

  expect(device.getState().openedUrls).toEqual([
    'https://perambo.test/terms?lang=pt',
  ]);
});

test('refuses an incomplete address without a request', async () => {
  const { api } = await renderApp({ user: null });

  await submitEmail('ana@example');

  expect(screen.getByText(/^Enter an address like/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/email')).toEqual([]);
});

test('offers Retry when the mail cannot be sent', async () => {
  const { api } = await renderApp({
    user: null,
    routes: { 'POST /auth/email': buildProblem(503, 'mail_unavailable') },
  });
  await submitEmail(' o’neil@example.com ');
  await screen.findByText(/^We couldn’t send the email/);
  api.routes['POST /auth/email'] = {};

  await pressButton('Retry');

  expect(await screen.findByText(/to o’neil@example\.com\./)).toBeOnTheScreen();
});

test('resends the mail after a cooldown', async () => {
  const { api } = await renderApp({
    user: null,
    routes: { 'POST /auth/email': {} },
  });
  await submitEmail('ana@example.com');
  expect(
    await screen.findByRole('button', { name: /^Resend in/ }),
  ).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Resend email');

  await screen.findByText('We sent a new code');
  expect(api.getRequests('POST /auth/email')).toHaveLength(2);
});
