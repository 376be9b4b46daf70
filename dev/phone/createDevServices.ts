import type {
  LocationListener,
  LocationService,
} from '../../src/services/location.service';
import type { Services } from '../../src/services/services';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createFakeLocation } from '../fakes/location';

const API_PORT = 8080;
const FIX_INTERVAL_MS = 1000;

/** Android reaches these through `adb reverse`, under the host that the server's links use. */
const LOOPBACK_HOSTS = ['localhost', '10.0.2.2'];

function deriveApiUrl(bundleUrl: string) {
  const host = /^https?:\/\/([^:/]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  const apiHost = LOOPBACK_HOSTS.includes(host) ? '127.0.0.1' : host;
  return `http://${apiHost}:${API_PORT}`;
}

function filterListener(
  listener: LocationListener,
  isEnabled: () => boolean,
): LocationListener {
  return {
    onFix: fix => isEnabled() && listener.onFix(fix),
    onFailure: failure => isEnabled() && listener.onFailure(failure),
  };
}

/** Reports the simulated position while there is one, and the GPS otherwise. */
function createSwitchableLocation(
  gps: LocationService,
  simulatedDevice: FakeDevice,
): LocationService {
  const simulation = createFakeLocation(simulatedDevice, FIX_INTERVAL_MS);
  const isSimulating = () => simulatedDevice.getState().position !== null;

  return {
    ...gps,
    watchPosition(listener) {
      const subscriptions = [
        gps.watchPosition(filterListener(listener, () => !isSimulating())),
        simulation.watchPosition(filterListener(listener, isSimulating)),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

/** Unconfigured URLs default to the machine from which Metro served `bundleUrl`. */
export function createDevServices(
  services: Services,
  simulatedDevice: FakeDevice,
  bundleUrl: string,
): Services {
  const apiUrl = services.config.apiUrl || deriveApiUrl(bundleUrl);
  const publicUrl = services.config.publicUrl || apiUrl;

  return {
    ...services,
    config: { ...services.config, apiUrl, publicUrl },
    location: createSwitchableLocation(services.location, simulatedDevice),
  };
}
