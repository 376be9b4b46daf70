import { act } from '@testing-library/react-native';
import { buildFix } from '../libs/geo/__tests__/fixes';
import { advanceTimers } from '../__tests__/advanceTimers';
import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import { setAppState } from '../__tests__/setAppState';
import type { LocationListener } from './location.service';
import { useLocation } from './useLocation';

async function renderWithGps(isEnabled = true) {
  const listeners = new Set<LocationListener>();
  const location = {
    watchPosition(listener: LocationListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openLocationSettings: async () => {},
  };
  const view = await renderHookWithProviders(() => useLocation(isEnabled), {
    services: { location },
  });
  return { ...view, listeners };
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
});

it.each([
  [{}, 'ready'],
  [{ accuracyM: 51 }, 'improving'],
  [{ position: null }, 'improving'],
  [{ isLocationEnabled: false }, 'servicesDisabled'],
  [{ permissions: { location: 'approximate' } }, 'approximate'],
  [{ permissions: { location: 'blocked' } }, 'blocked'],
] as const)('with %j the status is %s', async (device, expected) => {
  const { result } = await renderHookWithProviders(useLocation, { device });

  expect(result.current.status).toBe(expected);
});

it('stops being ready when the fix is older than 30 seconds', async () => {
  const { result } = await renderHookWithProviders(useLocation);

  await advanceTimers(30_001);

  expect(result.current.status).toBe('improving');
});

it('is not ready on a cached fix from long ago', async () => {
  const { result, listeners } = await renderWithGps();

  act(() =>
    listeners.forEach(({ onFix }) =>
      onFix(buildFix(0, { timestamp: Date.now() - 60_000 })),
    ),
  );

  expect(result.current.status).toBe('improving');
});

it('stops the GPS in the background and resumes it afterwards', async () => {
  const { listeners } = await renderWithGps();

  setAppState('background');
  expect(listeners.size).toBe(0);

  setAppState('active');
  await advanceTimers(0);
  expect(listeners.size).toBe(1);
});

it('stops the GPS on unmount', async () => {
  const { listeners, unmount } = await renderWithGps();

  unmount();

  expect(listeners.size).toBe(0);
});

it('does not start the GPS while disabled', async () => {
  const { listeners } = await renderWithGps(false);

  expect(listeners.size).toBe(0);
});

it('opens the settings when precise location is refused', async () => {
  const { result, device } = await renderHookWithProviders(useLocation, {
    device: {
      permissions: { location: 'approximate' },
      promptResponse: 'denied',
    },
  });

  await act(() => result.current.requestAccess());

  expect(device.getState().openedSettings).toEqual(['app']);
});
