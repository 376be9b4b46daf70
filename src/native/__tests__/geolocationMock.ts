import type {
  GeolocationError,
  GeolocationOptions,
} from '@react-native-community/geolocation';
import type { LocationFix } from '../../services/location.service';

interface Watcher {
  onPosition(position: object): void;
  onError(error: Pick<GeolocationError, 'code' | 'message'>): void;
  options: GeolocationOptions;
  lastPositionKey?: string;
}

const watchers = new Map<number, Watcher>();

beforeEach(() => watchers.clear());

export const gps = {
  getWatcherCount: () => watchers.size,

  /** An unchanged position reaches only watchers without a distance filter. */
  emitFix(fix: Partial<LocationFix> = {}) {
    const { lat = 38.7, lng = -9.1, accuracyM = 10, mocked = false } = fix;
    const positionKey = `${lat},${lng}`;
    for (const watcher of [...watchers.values()]) {
      const { distanceFilter = 100 } = watcher.options;
      if (distanceFilter > 0 && watcher.lastPositionKey === positionKey) {
        continue;
      }
      watcher.lastPositionKey = positionKey;
      watcher.onPosition({
        coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
        timestamp: fix.timestamp ?? Date.now(),
        mocked,
      });
    }
  },

  emitError(code: number, message: string) {
    [...watchers.values()].forEach(watcher =>
      watcher.onError({ code, message }),
    );
  },
};

export default {
  setRNConfiguration: jest.fn(),
  // The library derives ids from the watcher count, so they can collide.
  watchPosition: jest.fn(
    (
      onPosition: Watcher['onPosition'],
      onError: Watcher['onError'],
      options: GeolocationOptions,
    ) => {
      const watchId = watchers.size + 1000;
      watchers.set(watchId, { onPosition, onError, options });
      return watchId;
    },
  ),
  clearWatch: (watchId: number) => watchers.delete(watchId),
};
