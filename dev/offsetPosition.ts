import type { Coordinates } from '../src/libs/geo/coordinates';

const METERS_PER_DEGREE = 111_195;

/** Moves `position` by a short distance. Negative values go south and west. */
export function offsetPosition(
  { lat, lng }: Coordinates,
  { northM = 0, eastM = 0 }: { northM?: number; eastM?: number },
): Coordinates {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lng: lng + eastM / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}
