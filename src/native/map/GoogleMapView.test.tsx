import '../__tests__/mockNativeLibraries';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { MapViewHandle } from '../../services/map.service';
import { buildMap, buildPin, MAP_CENTER } from '../__tests__/mapFixtures';
import { nativeMap, redrawMarker } from '../__tests__/mapsMock';
import { advanceTimers } from '../../__tests__/advanceTimers';
import { setBuildVariables } from '../__tests__/platform';
import { mapStyles } from './mapStyles';

const COORDINATE = { latitude: 38.7, longitude: -9.1 };

function emitMapEvent(name: string, nativeEvent = {}) {
  fireEvent(screen.getByTestId('MapView'), name, { nativeEvent });
}

function renderWithHandle() {
  const ref = createRef<MapViewHandle>();
  render(buildMap({ ref }));
  return ref;
}

beforeEach(() => setBuildVariables({ GOOGLE_MAPS_API_KEY: 'key' }));

describe('pins', () => {
  it('reports a press to the latest callback', () => {
    const pins = [buildPin('a')];
    const onPinPress = jest.fn();
    render(buildMap({ pins }));
    screen.rerender(buildMap({ pins, onPinPress }));

    fireEvent.press(screen.getByLabelText('Drop a'));

    expect(onPinPress).toHaveBeenCalledWith('a');
  });

  it('draws the image of the kind and state', () => {
    render(
      buildMap({ pins: [buildPin('a', { kind: 'quiz', state: 'done' })] }),
    );

    expect(screen.getByLabelText('Drop a').props.image.testUri).toMatch(
      /quiz-done\.png$/,
    );
  });

  it('follows a pin that moves', () => {
    render(buildMap({ pins: [buildPin('a')] }));

    screen.rerender(buildMap({ pins: [buildPin('a', { lat: 38.701 })] }));

    expect(screen.getByLabelText('Drop a').props.coordinate.latitude).toBe(
      38.701,
    );
  });

  it('replaces a removed pin with an added one', () => {
    render(buildMap({ pins: [buildPin('a')] }));

    screen.rerender(buildMap({ pins: [buildPin('b')] }));

    expect(screen.queryByLabelText('Drop a')).toBeNull();
    expect(screen.getByLabelText('Drop b')).toBeOnTheScreen();
  });
});

describe('clusters', () => {
  beforeEach(() => {
    render(
      buildMap({
        pins: [buildPin('a'), buildPin('b', { lat: 38.7001 })],
        userPosition: { ...MAP_CENTER, accuracyM: 10 },
        getClusterLabel: pinCount => `${pinCount} drops`,
      }),
    );
  });

  it('groups nearby pins, but not the user', () => {
    expect(screen.getByLabelText('2 drops')).toBeOnTheScreen();
    expect(screen.getAllByTestId('Marker')).toHaveLength(2);
  });

  it('separates them when zoomed in', () => {
    fireEvent(screen.getByTestId('MapView'), 'regionChangeComplete', {
      ...COORDINATE,
      latitudeDelta: 0.0004,
      longitudeDelta: 0.0004,
    });

    expect(screen.getByLabelText('Drop b')).toBeOnTheScreen();
  });

  it('zooms to a pressed cluster', () => {
    fireEvent.press(screen.getByLabelText('2 drops'));

    expect(nativeMap.fitToCoordinates.mock.lastCall[0]).toHaveLength(2);
  });

  it('redraws a cluster after layout, since the map captures it earlier', () => {
    fireEvent(screen.getByText('2'), 'layout');

    expect(redrawMarker).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  it('defers a move until the map is ready', () => {
    renderWithHandle().current?.centerOn(MAP_CENTER);
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();

    emitMapEvent('mapReady');

    expect(nativeMap.animateCamera.mock.lastCall[0]).toEqual({
      center: COORDINATE,
    });
  });

  it('fits a single point at street level', () => {
    const ref = renderWithHandle();
    emitMapEvent('mapReady');

    ref.current?.fitCoordinates([MAP_CENTER]);

    expect(nativeMap.animateToRegion.mock.lastCall[0]).toMatchObject({
      ...COORDINATE,
      latitudeDelta: expect.closeTo(0.0014, 4),
    });
  });

  it('stays still when there are no points to fit', () => {
    const ref = renderWithHandle();
    emitMapEvent('mapReady');

    ref.current?.fitCoordinates([]);

    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
  });
});

it('reports a press on the map, but not one that bubbled from a marker', () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));

  emitMapEvent('press', { action: 'marker-press', coordinate: COORDINATE });
  emitMapEvent('press', { coordinate: COORDINATE });

  expect(onPress.mock.calls).toEqual([[MAP_CENTER]]);
});

it('switches theme through the custom style alone', () => {
  render(buildMap({ colorScheme: 'light' }));

  screen.rerender(buildMap({ colorScheme: 'dark' }));

  expect(screen.getByTestId('MapView').props).toMatchObject({
    userInterfaceStyle: 'light',
    customMapStyle: mapStyles.dark,
  });
});

it('grows the pulse up to the radius of its circle', async () => {
  jest.useFakeTimers();
  const circle = { id: 'a', center: MAP_CENTER, radiusM: 40, color: '#FF9500' };
  render(buildMap({ circles: [{ ...circle, isPulsing: true }] }));

  await advanceTimers(840);

  const circles = screen.getAllByTestId('Circle');
  expect(circles.map(({ props }) => props.radius)).toEqual([40, 20]);
});
