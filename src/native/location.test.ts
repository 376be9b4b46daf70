import './__tests__/mockNativeLibraries';
import { createLocationService } from './location';
import Geolocation, { gps } from './__tests__/geolocationMock';
import { setPlatform } from './__tests__/platform';

const DISABLED_MESSAGE =
  'Location not available (FusedLocationProvider/settings).';

function watchPosition(location = createLocationService()) {
  const listener = { onFix: jest.fn(), onFailure: jest.fn() };
  return { ...listener, unsubscribe: location.watchPosition(listener) };
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('android');
});

afterEach(() => jest.clearAllTimers());

it('selects the fused provider, without prompts or background updates', () => {
  createLocationService();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    locationProvider: 'playServices',
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

it('keeps reporting fixes to a stationary player', () => {
  const { onFix } = watchPosition();

  gps.emitFix({ accuracyM: 80 });
  gps.emitFix({ accuracyM: 12 });

  expect(onFix.mock.calls.map(([fix]) => fix.accuracyM)).toEqual([80, 12]);
});

it('stamps an Android fix by the device’s clock, which may differ from satellite time', () => {
  const { onFix } = watchPosition();

  gps.emitFix({ timestamp: Date.now() - 600_000 });

  expect(onFix.mock.lastCall[0].timestamp).toBe(Date.now());
});

it('reports a cached iOS fix with its original timestamp and mock flag', () => {
  setPlatform('ios');
  const { onFix } = watchPosition();
  const expected = {
    lat: 38.71,
    lng: -9.14,
    accuracyM: 5,
    timestamp: Date.now() - 600_000,
    mocked: true,
  };

  gps.emitFix(expected);

  expect(onFix).toHaveBeenCalledWith(expected);
});

it('ignores a fix that iOS marks as invalid', () => {
  const { onFix } = watchPosition();

  gps.emitFix({ accuracyM: -1 });

  expect(onFix).not.toHaveBeenCalled();
});

it('keeps every listener when subscriptions overlap', () => {
  const location = createLocationService();
  const first = watchPosition(location);
  const second = watchPosition(location);
  first.unsubscribe();
  const third = watchPosition(location);

  gps.emitFix();

  expect(first.onFix).not.toHaveBeenCalled();
  expect(second.onFix).toHaveBeenCalledTimes(1);
  expect(third.onFix).toHaveBeenCalledTimes(1);
});

it('stops the GPS when the last listener leaves', () => {
  watchPosition().unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(gps.getWatcherCount()).toBe(0);
});

it('ignores a transient gap of the fused provider', () => {
  const { onFailure } = watchPosition();

  gps.emitError(2, 'Location not available (FusedLocationProvider).');

  expect(onFailure).not.toHaveBeenCalled();
});

it('reports a timeout and keeps watching', () => {
  const { onFix, onFailure } = watchPosition();

  jest.advanceTimersByTime(15_000);
  gps.emitFix();

  expect(onFailure.mock.calls).toEqual([['unavailable']]);
  expect(onFix).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', 2, DISABLED_MESSAGE],
  ['android', 2, 'No location provider available.'],
  ['ios', 1, 'User denied access to location services.'],
] as const)(
  'reports disabled services on %s for %i "%s"',
  (os, code, message) => {
    setPlatform(os);
    const { onFailure } = watchPosition();

    gps.emitError(code, message);

    expect(onFailure).toHaveBeenCalledWith('servicesDisabled');
  },
);

it('starts a new watch after finding location switched off', () => {
  watchPosition();

  gps.emitError(2, DISABLED_MESSAGE);
  jest.advanceTimersByTime(3_000);

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  expect(gps.getWatcherCount()).toBe(1);
});
