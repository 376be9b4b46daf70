import type { Coordinates } from './coordinates';

/** The mean radius of the Earth. The server uses the same value. */
const EARTH_RADIUS_M = 6_371_008.8;

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance in meters, by the haversine formula. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can exceed 1 between antipodes.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing in degrees clockwise from north, in [0, 360). */
export function computeBearingDegrees(
  from: Coordinates,
  to: Coordinates,
): number {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lngDelta = convertToRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

/** Returns a copy of `points`, nearest to `origin` first. */
export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): Point[] {
  return points
    .map(point => ({ point, distanceM: computeDistanceM(origin, point) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ point }) => point);
}
