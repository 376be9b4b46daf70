import { NavigationContainer } from '@react-navigation/native';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, render, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { DeviceUpdate } from '../../dev/fakes/deviceState';
import { QueryProvider } from '../api/QueryProvider';
import type { User } from '../api/types';
import { AppProviders } from '../AppProviders';
import type { Services } from '../services/services';
import { restoreStores } from '../stores/stores';
import { buildUser } from './fixtures';
import { mockApi, type MockRoutes } from './mockApi';

export interface EnvironmentOptions {
  /** The signed-in user; null starts signed out. */
  user?: User | null;
  routes?: MockRoutes;
  device?: DeviceUpdate;
  /** Services that replace the fakes. */
  services?: Partial<Services>;
}

// Query results arrive outside `act`, and cache timers would keep Jest running.
notifyManager.setNotifyFunction(notify => void act(notify));
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) =>
    unrefTimer(setInterval(callback, delayMs)),
  clearTimeout: timer => clearTimeout(timer as number),
  clearInterval: timer => clearInterval(timer as number),
});

function unrefTimer(timer: ReturnType<typeof setTimeout>) {
  return (timer as unknown as { unref(): number }).unref();
}

/** Creates fake services, a mock API and stores that hold the session of `user`. */
export async function createEnvironment({
  user = buildUser(),
  ...options
}: EnvironmentOptions = {}) {
  const device = createFakeDevice(options.device);
  const services = { ...createFakeServices(device), ...options.services };
  const stores = await restoreStores(services);
  if (user) {
    stores.session.getState().startSession({ token: 'session-token', user });
  }
  return { device, services, stores, api: mockApi(options.routes) };
}

async function renderInEnvironment<View>(
  options: EnvironmentOptions,
  renderView: (wrapper: (props: PropsWithChildren) => ReactElement) => View,
) {
  const environment = await createEnvironment(options);
  const view = renderView(({ children }) => (
    <AppProviders services={environment.services} stores={environment.stores}>
      <QueryProvider>
        <NavigationContainer>{children}</NavigationContainer>
      </QueryProvider>
    </AppProviders>
  ));
  // Children mount after the cache is restored.
  await act(async () => {});
  return { ...view, ...environment };
}

/** Renders `element` inside the app's providers, without its screens and background tasks. */
export function renderWithProviders(
  element: ReactElement,
  options: EnvironmentOptions = {},
) {
  return renderInEnvironment(options, wrapper => render(element, { wrapper }));
}

export function renderHookWithProviders<Result>(
  useSubject: () => Result,
  options: EnvironmentOptions = {},
) {
  return renderInEnvironment(options, wrapper =>
    renderHook(useSubject, { wrapper }),
  );
}
