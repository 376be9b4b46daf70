import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import type {
  LocationFailure,
  LocationFix,
  LocationListener,
  LocationService,
} from '../services/location.service';

const FIX_TIMEOUT_MS = 15_000;
const DISABLED_RETRY_DELAY_MS = 3_000;
const PERMISSION_DENIED_CODE = 1;

// The defaults, 100 m and 10 s, would give a stationary player a single fix.
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: 1000,
};

function convertPosition(position: GeolocationResponse): LocationFix {
  return {
    lat: position.coords.latitude,
    lng: position.coords.longitude,
    accuracyM: position.coords.accuracy,
    // Android may stamp a fix with satellite time, by which every fix would be
    // stale on a device whose clock is ahead. With `maximumAge: 0` none is cached.
    timestamp: Platform.OS === 'android' ? Date.now() : position.timestamp,
    // Both platforms send `mocked`, but the library's type omits it.
    mocked: 'mocked' in position && position.mocked === true,
  };
}

/**
 * iOS reports disabled location services as a denial. Android uses one code for
 * them and for transient gaps, so only the message distinguishes the two.
 */
function isServicesDisabledError(error: GeolocationError) {
  return Platform.OS === 'ios'
    ? error.code === PERMISSION_DENIED_CODE
    : /FusedLocationProvider\/settings|No location provider/.test(
        error.message,
      );
}

function openLocationSettings() {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

/** Keeps one native watcher, because the library's watch ids can collide. */
export function createLocationService(): LocationService {
  const listeners = new Set<LocationListener>();
  let watchId: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });

  function scheduleTask(task: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(task, delayMs);
  }

  function reportFailure(failure: LocationFailure) {
    listeners.forEach(listener => listener.onFailure(failure));
  }

  function handlePosition(position: GeolocationResponse) {
    // iOS marks invalid coordinates with a negative accuracy.
    if (position.coords.accuracy < 0) {
      return;
    }
    scheduleTask(handleTimeout, FIX_TIMEOUT_MS);
    const fix = convertPosition(position);
    listeners.forEach(listener => listener.onFix(fix));
  }

  function handleError(error: GeolocationError) {
    if (isServicesDisabledError(error)) {
      // Android abandons a watch that began with location switched off.
      scheduleTask(restartWatcher, DISABLED_RETRY_DELAY_MS);
      reportFailure('servicesDisabled');
    }
  }

  // The fused provider ignores the library's `timeout` option.
  function handleTimeout() {
    restartWatcher();
    reportFailure('unavailable');
  }

  function stopWatcher() {
    clearTimeout(timer);
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  function restartWatcher() {
    stopWatcher();
    scheduleTask(handleTimeout, FIX_TIMEOUT_MS);
    watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );
  }

  return {
    watchPosition(listener) {
      listeners.add(listener);
      if (watchId === null) {
        restartWatcher();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopWatcher();
        }
      };
    },
    openLocationSettings,
  };
}
