import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildQueuedCompletion } from '../../__tests__/buildQueuedCompletion';
import { buildCampaign, buildUser } from '../../__tests__/fixtures';
import { failConnection } from '../../__tests__/mockApi';
import { pressButton } from '../../__tests__/pressButton';
import {
  renderWithProviders,
  type EnvironmentOptions,
} from '../../__tests__/renderWithProviders';
import { useOptionalUser } from '../../stores/StoresContext';
import { AccountScreen } from './AccountScreen';

function AccountWhileSignedIn() {
  return useOptionalUser() && <AccountScreen />;
}

async function renderAccount(options?: EnvironmentOptions) {
  const view = await renderWithProviders(<AccountWhileSignedIn />, options);
  const { session, completionQueue } = view.stores;
  const queueCompletion = (userId = 'user-1') =>
    act(() =>
      completionQueue.getState().enqueue(buildQueuedCompletion({ userId })),
    );
  return {
    ...view,
    queueCompletion,
    getStatus: () => session.getState().current.status,
    getQueuedUserIds: () =>
      completionQueue.getState().completions.map(({ userId }) => userId),
  };
}

async function saveName(name: string) {
  await pressButton(/^Ana/);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

test('saves a trimmed name', async () => {
  const { api } = await renderAccount({
    routes: { 'PATCH /me': buildUser({ displayName: 'Inês' }) },
  });

  await saveName(' Inês ');

  await screen.findByText('Inês');
  expect(api.getRequests('PATCH /me')).toMatchObject([
    { body: { displayName: 'Inês' } },
  ]);
});

test('keeps the typed name after a failed save', async () => {
  await renderAccount({ routes: { 'PATCH /me': failConnection } });

  await saveName('Inês');

  await screen.findByText(/^We can’t reach Perambo/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Inês');
});

test('changes the language at once while offline', async () => {
  await renderAccount({ device: { isOnline: false } });

  await pressButton(/^Language/);
  fireEvent.press(screen.getByRole('radio', { name: 'Português' }));

  expect(screen.getByText('Modo claro')).toBeOnTheScreen();
});

test.each([
  ['player', ['Become an organizer']],
  ['organizer', []],
  ['admin', ['Organizer applications']],
] as const)('offers the entries of the role %s', async (role, expected) => {
  await renderAccount({ user: buildUser({ role }) });

  const entries = [
    'Become an organizer',
    'Organizer applications',
    'Prize desk',
  ];
  expect(entries.filter(entry => screen.queryByText(entry))).toEqual(expected);
});

test('offers the prize desk to staff', async () => {
  await renderAccount({
    routes: { 'GET /me/staff-campaigns': { items: [buildCampaign()] } },
  });

  expect(await screen.findByText('Prize desk')).toBeOnTheScreen();
});

test('shares the exported data as a file', async () => {
  const { device } = await renderAccount({
    routes: { 'GET /me/export': { user: {} } },
  });

  await pressButton('Export my data');

  await waitFor(() =>
    expect(device.getState().shares).toMatchObject([
      { file: { name: 'perambo-data.json' } },
    ]),
  );
});

test('warns about queued drops, and keeps them after an offline sign-out', async () => {
  const { queueCompletion, getStatus, getQueuedUserIds } = await renderAccount({
    device: { isOnline: false },
  });
  await queueCompletion();

  await pressButton('Sign out');
  expect(screen.getByText('1 drop hasn’t been sent yet')).toBeOnTheScreen();
  await pressButton('Sign out');

  expect(getStatus()).toBe('signedOut');
  expect(getQueuedUserIds()).toEqual(['user-1']);
});

test('deletes the queued drops of the deleted account only', async () => {
  const { queueCompletion, getStatus, getQueuedUserIds } = await renderAccount({
    routes: { 'DELETE /me': new Response(null, { status: 204 }) },
  });
  await queueCompletion();
  await queueCompletion('user-2');

  await pressButton('Delete account');
  await pressButton('Delete forever');

  await waitFor(() => expect(getStatus()).toBe('signedOut'));
  expect(getQueuedUserIds()).toEqual(['user-2']);
});

test('stays signed in when the deletion fails', async () => {
  const { getStatus } = await renderAccount({
    routes: { 'DELETE /me': failConnection },
  });

  await pressButton('Delete account');
  await pressButton('Delete forever');

  await screen.findByText(/^We can’t reach Perambo/);
  expect(getStatus()).toBe('signedIn');
});
