import './__tests__/mockNativeLibraries';
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { buildDrop, buildMembership, buildUser } from '../__tests__/fixtures';
import { createEnvironment } from '../__tests__/renderWithProviders';
import { createNativeServices } from './createNativeServices';
import { gps } from './__tests__/geolocationMock';
import { advanceTimers } from '../__tests__/advanceTimers';
import {
  PLATFORMS,
  setBuildVariables,
  setPlatform,
} from './__tests__/platform';
import {
  getArAvailability,
  ViroTrackingStateConstants,
} from './__tests__/viroMock';
import { TEARDOWN_DELAY_MS } from './useExclusiveSession';

const DROP = buildDrop({ title: 'Golden boot', coins: 20 });
const MEMBERSHIP = buildMembership();
const COMPLETION_ROUTE = `POST /drops/${DROP.id}/complete`;

/** Mounts the whole app on the real services, and walks to the drop. */
async function walkToDrop(mapsKey: string) {
  setBuildVariables({
    API_URL: 'https://api.perambo.test',
    PUBLIC_URL: 'https://perambo.test',
    GOOGLE_MAPS_API_KEY: mapsKey,
  });
  const services = createNativeServices();
  await services.permissions.requestPermission('location');
  await services.permissions.requestPermission('camera');
  const { api, stores } = await createEnvironment({
    services,
    routes: {
      'GET /me': buildUser(),
      'GET /me/memberships': { items: [MEMBERSHIP] },
      [`GET /campaigns/${DROP.campaignId}/drops`]: { items: [DROP] },
      [COMPLETION_ROUTE]: {
        coinsAwarded: 20,
        coinBalance: 20,
        source: 'online',
      },
    },
  });
  stores.preferences.getState().markPermissionsSeen();
  stores.preferences.getState().markSafetyNoticeSeen();

  render(<App services={services} />);
  fireEvent.press(await screen.findByText(MEMBERSHIP.campaign.name));
  await advanceTimers(1_000);
  act(() => gps.emitFix({ lat: DROP.lat, lng: DROP.lng, accuracyM: 8 }));
  return api;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  jest.useFakeTimers();
  clearAllMockStorages();
});

afterEach(() => advanceTimers(TEARDOWN_DELAY_MS));

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(() => setPlatform(os));

  it('collects a drop from its map pin in AR', async () => {
    const api = await walkToDrop('key');

    await pressButton('Golden boot, Collectible, in range');
    await pressButton('Play');
    fireEvent(
      await screen.findByTestId('ViroARScene'),
      'trackingUpdated',
      ViroTrackingStateConstants.TRACKING_NORMAL,
    );
    fireEvent(screen.getByTestId('Viro3DObject'), 'click');

    expect(await screen.findByText('+20 coins')).toBeOnTheScreen();
    expect(api.getRequests(COMPLETION_ROUTE)).toMatchObject([
      { body: { lat: DROP.lat, lng: DROP.lng, accuracyM: 8 } },
    ]);
  });

  it('collects a drop without a Maps key or AR support', async () => {
    getArAvailability.mockReturnValue('UNSUPPORTED');
    await walkToDrop('');

    await pressButton(/Golden boot/);
    await pressButton('Play');
    await screen.findByTestId('Viro3DSceneNavigator');
    await pressButton('Collect');

    expect(await screen.findByText('+20 coins')).toBeOnTheScreen();
  });
});
