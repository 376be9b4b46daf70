import '../../native/__tests__/mockNativeLibraries';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { DEFAULT_POSITION } from '../../../dev/fakes/deviceState';
import { offsetPosition } from '../../../dev/offsetPosition';
import { GoogleMapView } from '../../native/map/GoogleMapView';
import { Marker } from '../../native/__tests__/mapsMock';
import { setBuildVariables } from '../../native/__tests__/platform';
import { buildDrop } from '../../__tests__/fixtures';
import { renderHunt } from '../../__tests__/renderHunt';

const COLUMN_COUNT = 50;
const SPACING_M = 100;
const DROPS = Array.from({ length: 2000 }, (_, index) =>
  buildDrop({
    id: `drop-${index}`,
    ...offsetPosition(DEFAULT_POSITION, {
      northM: Math.floor(index / COLUMN_COUNT) * SPACING_M,
      eastM: (index % COLUMN_COUNT) * SPACING_M,
    }),
  }),
);

const getPosition = (northM: number) =>
  offsetPosition(DEFAULT_POSITION, { northM });

const listRenderedPinIds = () =>
  Marker.mock.calls.flatMap(([props]) => props.identifier ?? []);

it('renders only the pin whose state a fix changes, among 2,000', async () => {
  jest.useFakeTimers();
  setBuildVariables({ GOOGLE_MAPS_API_KEY: 'key' });
  const { device } = await renderHunt({
    drops: DROPS,
    device: { position: getPosition(-55) },
    services: {
      views: { ...createFakeServices().views, MapView: GoogleMapView },
    },
  });
  fireEvent(await screen.findByTestId('MapView'), 'regionChangeComplete', {
    latitude: DEFAULT_POSITION.lat,
    longitude: DEFAULT_POSITION.lng,
    latitudeDelta: 0.004,
    longitudeDelta: 0.004,
  });
  expect(new Set(listRenderedPinIds()).size).toBeGreaterThan(10);
  Marker.mockClear();

  act(() => device.update({ position: getPosition(-50) }));
  act(() => device.update({ position: getPosition(-35) }));

  expect(listRenderedPinIds()).toEqual(['drop-0']);
});
