import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../../libs/geo/coordinates';
import { METERS_PER_DEGREE_OF_LATITUDE } from '../../libs/units';
import type { MapArea } from '../../services/map.service';

const MARGIN_FACTOR = 1.3;

/** Keeps a single point from zooming in beyond its streets. */
const MIN_RADIUS_M = 60;

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToCoordinates(latLng: LatLng): Coordinates {
  return { lat: latLng.latitude, lng: latLng.longitude };
}

export function computeAreaRegion({ center, radiusM }: MapArea): Region {
  const spanM = 2 * Math.max(radiusM, MIN_RADIUS_M) * MARGIN_FACTOR;
  const latitudeDelta = spanM / METERS_PER_DEGREE_OF_LATITUDE;
  return {
    ...convertToLatLng(center),
    latitudeDelta,
    longitudeDelta: latitudeDelta / Math.cos((center.lat * Math.PI) / 180),
  };
}

function measureRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: (max - min) * MARGIN_FACTOR };
}

/** `points` must not be empty. */
export function computeBoundingRegion(points: readonly Coordinates[]): Region {
  const lat = measureRange(points.map(point => point.lat));
  const lng = measureRange(points.map(point => point.lng));
  const smallestRegion = computeAreaRegion({
    center: { lat: lat.middle, lng: lng.middle },
    radiusM: MIN_RADIUS_M,
  });
  return {
    ...smallestRegion,
    latitudeDelta: Math.max(lat.span, smallestRegion.latitudeDelta),
    longitudeDelta: Math.max(lng.span, smallestRegion.longitudeDelta),
  };
}
