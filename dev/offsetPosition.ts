import type { Coordinates } from '../src/libs/geo/coordinates';
import { METERS_PER_DEGREE_OF_LATITUDE } from '../src/libs/units';

/** Moves `position` by a short distance. Negative values go south and west. */
export function offsetPosition(
  { lat, lng }: Coordinates,
  { northM = 0, eastM = 0 }: { northM?: number; eastM?: number },
): Coordinates {
  return {
    lat: lat + northM / METERS_PER_DEGREE_OF_LATITUDE,
    lng:
      lng +
      eastM / (METERS_PER_DEGREE_OF_LATITUDE * Math.cos((lat * Math.PI) / 180)),
  };
}
