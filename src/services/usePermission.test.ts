import { act, waitFor } from '@testing-library/react-native';
import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import { setAppState } from '../__tests__/setAppState';
import type {
  PermissionsService,
  PermissionStatus,
} from './permissions.service';
import { usePermission } from './usePermission';

async function renderPermission(initialStatus: PermissionStatus) {
  const permissions: jest.Mocked<PermissionsService> = {
    checkPermission: jest.fn().mockResolvedValue(initialStatus),
    requestPermission: jest.fn(),
    requestPreciseLocation: jest.fn(),
    onStatusChange: jest.fn(),
    openSettings: jest.fn(),
  };
  const { result } = await renderHookWithProviders(
    () => usePermission('location'),
    {
      services: { permissions },
    },
  );
  await waitFor(() => expect(result.current.status).toBe(initialStatus));
  return { permissions, result };
}

it('notices a change made in the settings on returning to the app', async () => {
  const { permissions, result } = await renderPermission('blocked');

  setAppState('background');
  permissions.checkPermission.mockResolvedValue('granted');
  setAppState('active');

  await waitFor(() => expect(result.current.status).toBe('granted'));
});

it('follows requests for its own permission from any screen', async () => {
  const { permissions, result } = await renderPermission('denied');
  const reportStatus = permissions.onStatusChange.mock.lastCall?.[0];

  act(() => {
    reportStatus?.('location', 'granted');
    reportStatus?.('camera', 'blocked');
  });

  expect(result.current.status).toBe('granted');
});

it('asks for precise location when it is approximate', async () => {
  const { permissions, result } = await renderPermission('approximate');

  await result.current.request();

  expect(permissions.requestPreciseLocation).toHaveBeenCalledTimes(1);
  expect(permissions.requestPermission).not.toHaveBeenCalled();
});
