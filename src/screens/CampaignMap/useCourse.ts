import { useFormat } from '../../libs/format';
import type { Coordinates } from '../../libs/geo/coordinates';
import {
  computeBearingDegrees,
  computeDistanceM,
} from '../../libs/geo/distance';

/** Describes the way from `origin` to `target`, or returns null without an origin. */
export function useCourse(origin: Coordinates | null, target: Coordinates) {
  const { formatDirection, formatDistance } = useFormat();
  if (!origin) {
    return null;
  }
  const bearingDegrees = computeBearingDegrees(origin, target);
  return {
    bearingDegrees,
    distance: formatDistance(computeDistanceM(origin, target)),
    direction: formatDirection(bearingDegrees),
  };
}
