import { act, waitFor } from '@testing-library/react-native';
import { useMembershipsQuery } from '../api/memberships';
import { mockSockets } from '../__tests__/mockSockets';
import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import { setAppState } from '../__tests__/setAppState';
import { useLiveUpdates } from './useLiveUpdates';

const ROUTE = 'GET /me/memberships';

async function renderLiveUpdates() {
  const sockets = mockSockets();
  const view = await renderHookWithProviders(
    () => {
      useLiveUpdates(() => {});
      return useMembershipsQuery().isSuccess;
    },
    { routes: { [ROUTE]: { items: [] } } },
  );
  await waitFor(() => expect(view.result.current).toBe(true));

  async function acceptConnection() {
    sockets.at(-1)!.accept();
    await act(() => jest.advanceTimersByTimeAsync(10_000));
  }
  await acceptConnection();
  return { ...view, sockets, acceptConnection };
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
});

test('refetches nothing for the first connection', async () => {
  const { api } = await renderLiveUpdates();

  expect(api.getRequests(ROUTE)).toHaveLength(1);
});

test('refetches after a reconnect', async () => {
  const { api, sockets, acceptConnection } = await renderLiveUpdates();
  sockets[0]!.emitClose();
  await act(() => jest.advanceTimersByTimeAsync(6000));

  await acceptConnection();

  expect(api.getRequests(ROUTE)).toHaveLength(2);
});

test('closes the socket in the background', async () => {
  const { sockets } = await renderLiveUpdates();

  setAppState('background');

  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
});

test('refetches on returning from the background', async () => {
  const { api, acceptConnection } = await renderLiveUpdates();
  setAppState('background');
  setAppState('active');

  await acceptConnection();

  expect(api.getRequests(ROUTE)).toHaveLength(2);
});

test('ends a session that the server has revoked', async () => {
  const { sockets, stores } = await renderLiveUpdates();

  await act(async () => sockets[0]!.emitClose(4401));

  expect(stores.session.getState().current).toEqual({ status: 'expired' });
});
