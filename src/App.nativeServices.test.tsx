import './native/testing/mockNativeLibraries';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { offsetPosition } from '../dev/offsetPosition';
import { createNativeServices } from './native/createNativeServices';
import { gps } from './native/testing/geolocationMock';
import { Marker } from './native/testing/mapsMock';
import {
  PLATFORMS,
  setBuildVariables,
  setPlatform,
} from './native/testing/platform';
import { ViroTrackingStateConstants } from './native/testing/viroMock';
import { advanceTimers } from './testing/advanceTimers';
import { buildDrop } from './testing/fixtures';
import { pressButton } from './testing/pressButton';
import {
  COMPLETE_ROUTE,
  getButton,
  playDrop,
  renderHunt,
  type HuntOptions,
} from './testing/renderHunt';

const { lat, lng } = buildDrop();

/** Opens the map with the real device services, on mocks of their libraries. */
async function renderNativeHunt(options: HuntOptions = {}) {
  setBuildVariables({
    API_URL: 'https://api.perambo.test',
    PUBLIC_URL: 'https://perambo.test',
    GOOGLE_MAPS_API_KEY: 'key',
  });
  const services = createNativeServices();
  await services.storage.removeItem('queryCache');
  const app = await renderHunt({ ...options, services });
  await pressButton('Allow location');
  return app;
}

function emitFix(northM: number) {
  act(() => gps.emitFix(offsetPosition({ lat, lng }, { northM })));
}

beforeEach(() => jest.useFakeTimers());

// The next test's AR scene waits for this one's teardown.
afterEach(async () => {
  screen.unmount();
  await advanceTimers(2000);
});

it.each(PLATFORMS)('collects a drop on %s', async platform => {
  setPlatform(platform);
  const { api } = await renderNativeHunt();
  emitFix(0);

  await playDrop();
  await pressButton('Allow camera');
  fireEvent(
    await screen.findByTestId('ViroARScene'),
    'trackingUpdated',
    ViroTrackingStateConstants.TRACKING_NORMAL,
  );
  fireEvent(screen.getByTestId('Viro3DObject'), 'click');
  await screen.findByText('+20 coins');
  await pressButton('Back to map');

  expect(api.getRequests(COMPLETE_ROUTE).map(({ body }) => body)).toMatchObject(
    [{ lat, lng, source: 'online' }],
  );
  expect(getButton('20 coins. Open Prizes')).toBeOnTheScreen();
  expect(trigger).toHaveBeenCalled();
});

it('renders only the pin whose state a fix changes, among 2,000', async () => {
  setPlatform('android');
  const drops = Array.from({ length: 2000 }, (_, index) =>
    buildDrop({
      id: `drop-${index}`,
      ...offsetPosition(
        { lat, lng },
        { northM: Math.floor(index / 50) * 100, eastM: (index % 50) * 100 },
      ),
    }),
  );
  await renderNativeHunt({ drops });
  emitFix(-55);
  const listRenderedPinIds = () =>
    Marker.mock.calls.flatMap(([props]) => props.identifier ?? []);
  fireEvent(screen.getByTestId('MapView'), 'regionChangeComplete', {
    latitude: lat,
    longitude: lng,
    latitudeDelta: 0.004,
    longitudeDelta: 0.004,
  });
  expect(new Set(listRenderedPinIds()).size).toBeGreaterThan(10);
  Marker.mockClear();

  emitFix(-50);
  emitFix(-35);

  expect(listRenderedPinIds()).toEqual(['drop-0']);
});
