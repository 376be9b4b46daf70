import { offsetPosition } from '../../../../dev/offsetPosition';
import type { LocationFix } from '../../../services/location.service';

export const TARGET = { id: 'drop-1', lat: 38.7137, lng: -9.1379, radiusM: 40 };

/** A fix `distanceM` north of `TARGET`. */
export function buildFix(
  distanceM: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    ...offsetPosition(TARGET, { northM: distanceM }),
    accuracyM: 10,
    timestamp: 0,
    mocked: false,
    ...overrides,
  };
}
