import { act } from '@testing-library/react-native';
import type { User } from '../api/types';
import type { Settings } from '../stores/preferencesStore';
import { useSettings } from '../stores/useSettings';
import { buildUser } from '../__tests__/fixtures';
import { failConnection, type RecordedRequest } from '../__tests__/mockApi';
import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import { SETTINGS_RETRY_DELAY_MS, useSettingsSync } from './useSettingsSync';

const ROUTE = 'PATCH /me';

const updateUser = ({ body }: RecordedRequest) =>
  buildUser(body as Partial<User>);
const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderSync() {
  const view = await renderHookWithProviders(
    () => {
      useSettingsSync();
      return useSettings();
    },
    { routes: { [ROUTE]: updateUser } },
  );
  const { preferences } = view.stores;
  return {
    ...view,
    async changeSettings(settings: Partial<Settings>) {
      await act(async () => preferences.getState().changeSettings(settings));
      await advanceTime();
    },
    getSentBodies: () => view.api.getRequests(ROUTE).map(({ body }) => body),
    getUnsynced: () => preferences.getState().unsyncedSettings,
  };
}

beforeEach(() => jest.useFakeTimers());

test('applies a choice while offline and sends it on reconnect', async () => {
  const { result, device, changeSettings, getSentBodies } = await renderSync();
  act(() => device.update({ isOnline: false }));

  await changeSettings({ theme: 'light' });
  expect(result.current.theme).toBe('light');
  act(() => device.update({ isOnline: true }));
  await advanceTime();

  expect(getSentBodies()).toEqual([{ theme: 'light' }]);
});

test('retries after a failure', async () => {
  const { api, changeSettings, getUnsynced } = await renderSync();
  api.routes[ROUTE] = failConnection;
  await changeSettings({ locale: 'pt' });
  expect(getUnsynced()).toEqual({ locale: 'pt' });

  api.routes[ROUTE] = updateUser;
  await advanceTime(SETTINGS_RETRY_DELAY_MS);

  expect(getUnsynced()).toEqual({});
});

test('keeps a choice that is made while an earlier one is being sent', async () => {
  const { result, api, changeSettings, getSentBodies } = await renderSync();
  api.routes[ROUTE] = (request: RecordedRequest) =>
    new Promise(resolve =>
      setTimeout(() => resolve(updateUser(request)), 1000),
    );
  await changeSettings({ theme: 'light' });
  await changeSettings({ theme: 'dark' });

  await advanceTime(1000);
  expect(result.current.theme).toBe('dark');
  await advanceTime(1000);

  expect(getSentBodies()).toEqual([{ theme: 'light' }, { theme: 'dark' }]);
});

test('follows the account once a choice is stored', async () => {
  const { result, stores, changeSettings } = await renderSync();
  await changeSettings({ theme: 'light' });

  await act(async () =>
    stores.session.getState().setUser(buildUser({ theme: 'dark' })),
  );

  expect(result.current.theme).toBe('dark');
});
