import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { mockSockets } from './mockSockets';
import {
  createEnvironment,
  type EnvironmentOptions,
} from './renderWithProviders';

/** Launches the whole app. By default the user has no campaigns and no provider is configured. */
export async function renderApp(options: EnvironmentOptions = {}) {
  const sockets = mockSockets();
  const { device, services, api } = await createEnvironment({
    ...options,
    routes: {
      'GET /auth/providers': { google: false, apple: false },
      'GET /me/memberships': { items: [] },
      'GET /me/redemptions': { items: [] },
      ...options.routes,
    },
  });

  async function launchApp() {
    render(<App services={services} />);
    await act(async () => {});
  }

  function restartApp() {
    screen.unmount();
    return launchApp();
  }

  await launchApp();
  return { device, services, api, sockets, restartApp };
}
