import '../__tests__/mockNativeLibraries';
import { render, screen } from '@testing-library/react-native';
import { buildMap, buildPin, MAP_CENTER } from '../__tests__/mapFixtures';
import { Marker } from '../__tests__/mapsMock';
import { setBuildVariables } from '../__tests__/platform';

const PIN_COUNT = 2_000;
const COLUMN_COUNT = 50;
const SPACING_DEGREES = 0.0008;

/** The clustering library builds its index with this method. */
const buildIndex = jest.spyOn(
  require('supercluster').default.prototype,
  'load',
);

/** Returns new objects on each call, as a screen does for each fix. */
function buildPins(inRangeId?: string) {
  return Array.from({ length: PIN_COUNT }, (_, index) => {
    const id = String(index);
    return buildPin(id, {
      lat: MAP_CENTER.lat + Math.floor(index / COLUMN_COUNT) * SPACING_DEGREES,
      lng: MAP_CENTER.lng + (index % COLUMN_COUNT) * SPACING_DEGREES,
      state: id === inRangeId ? 'inRange' : 'outOfRange',
    });
  });
}

function buildMapForFix(lat: number, inRangeId?: string) {
  return buildMap({
    pins: buildPins(inRangeId),
    userPosition: { ...MAP_CENTER, lat, accuracyM: 10 },
    onPinPress: () => {},
  });
}

function listRenderedPinIds() {
  return Marker.mock.calls.flatMap(([props]) => props.identifier ?? []);
}

beforeEach(() => {
  setBuildVariables({ GOOGLE_MAPS_API_KEY: 'key' });
  render(buildMapForFix(38.7));
  expect(buildIndex).toHaveBeenCalledTimes(1);
  expect(listRenderedPinIds().length).toBeGreaterThan(20);
  jest.clearAllMocks();
});

it('renders no pin again for a fix that changes no state', () => {
  screen.rerender(buildMapForFix(38.70001));

  expect(listRenderedPinIds()).toEqual([]);
});

it('renders only the pin whose state changed', () => {
  screen.rerender(buildMapForFix(38.70001, '51'));

  expect(listRenderedPinIds()).toEqual(['51']);
});

it('keeps the cluster index across fixes and state changes', () => {
  screen.rerender(buildMapForFix(38.70001));
  screen.rerender(buildMapForFix(38.70002, '51'));

  expect(buildIndex).not.toHaveBeenCalled();
});
