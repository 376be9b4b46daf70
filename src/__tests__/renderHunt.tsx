import { act, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/fakes/storage';
import type { Drop, Membership } from '../api/types';
import { createPreferencesStore } from '../stores/preferencesStore';
import { buildDrop, buildMembership, buildUser } from './fixtures';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import type { EnvironmentOptions } from './renderWithProviders';

export const COMPLETE_ROUTE = 'POST /drops/drop-1/complete';

export const AWARD = {
  coinsAwarded: 20,
  coinBalance: 20,
  source: 'online',
} as const;

export interface HuntOptions extends EnvironmentOptions {
  drops?: Drop[];
  membership?: Membership;
  hasSeenSafetyNotice?: boolean;
}

export function buildHuntRoutes({
  drops = [buildDrop()],
  membership = buildMembership(),
}: HuntOptions = {}) {
  return {
    'GET /me': buildUser(),
    'GET /me/memberships': { items: [membership] },
    'GET /campaigns/campaign-1/drops': { items: drops },
    'GET /campaigns/campaign-1/rewards': { items: [] },
    [COMPLETE_ROUTE]: AWARD,
  };
}

/** Launches the app and opens the map. By default the player stands on its only drop. */
export async function renderHunt({
  hasSeenSafetyNotice = true,
  ...options
}: HuntOptions = {}) {
  const storage = options.services?.storage ?? createMemoryStorage();
  createPreferencesStore(storage).setState({
    hasSeenPermissions: true,
    hasSeenSafetyNotice,
  });
  const app = await renderApp({
    ...options,
    services: { ...options.services, storage },
    routes: { ...buildHuntRoutes(options), ...options.routes },
  });
  await pressButton(/Baixa Match Day/);
  await act(async () => {});
  return app;
}

export function openDropSheet() {
  return pressButton(/^Golden boot, /);
}

export async function playDrop() {
  await openDropSheet();
  await pressButton('Play');
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}
