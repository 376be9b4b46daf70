import type {
  LocationListener,
  LocationService,
} from '../../src/services/location.service';
import type { FakeDevice } from './createFakeDevice';
import type { DeviceState } from './deviceState';

const APPROXIMATE_ACCURACY_M = 2000;

function reportLocation(state: DeviceState, listener: LocationListener) {
  if (!state.isLocationEnabled) {
    listener.onFailure('servicesDisabled');
  } else if (!state.position) {
    listener.onFailure('unavailable');
  } else {
    const isApproximate = state.permissions.location === 'approximate';
    listener.onFix({
      lat: state.position.lat,
      lng: state.position.lng,
      accuracyM: isApproximate ? APPROXIMATE_ACCURACY_M : state.accuracyM,
      mocked: state.isLocationMocked,
      timestamp: Date.now(),
    });
  }
}

/** Reports on subscription and on each change, and every `repeatIntervalMs` if given. */
export function createFakeLocation(
  device: FakeDevice,
  repeatIntervalMs?: number,
): LocationService {
  return {
    watchPosition(listener) {
      const report = () => reportLocation(device.getState(), listener);
      const timer = repeatIntervalMs
        ? setInterval(report, repeatIntervalMs)
        : undefined;
      const unsubscribe = device.watchState(
        ['position', 'accuracyM', 'isLocationMocked', 'isLocationEnabled'],
        report,
      );
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    openLocationSettings: async () =>
      device.appendRecord('openedSettings', 'location'),
  };
}
