import type { Coordinates } from '../libs/geo/coordinates';
import type { Unsubscribe } from './subscription';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** Epoch milliseconds of the measurement, by the device's clock. */
  timestamp: number;
  /** True when the system reports that a mock provider produced the fix. */
  mocked: boolean;
}

/**
 * - `servicesDisabled`: location is switched off for the whole device.
 * - `unavailable`: no fix has arrived for a while.
 */
export type LocationFailure = 'servicesDisabled' | 'unavailable';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  /** The subscription stays active; the next fix ends the failure. */
  onFailure(failure: LocationFailure): void;
}

export interface LocationService {
  /**
   * Subscribes to the single GPS watcher, which runs while it has a listener.
   * Never prompts: subscribe only while the location permission is granted and
   * the app is active. Fixes arrive about once a second, even when stationary.
   */
  watchPosition(listener: LocationListener): Unsubscribe;
  /** Opens the system settings in which location is switched on. */
  openLocationSettings(): Promise<void>;
}
