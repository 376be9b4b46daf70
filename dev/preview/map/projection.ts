import type { Coordinates } from '../../../src/libs/geo/coordinates';

const EARTH_RADIUS_M = 6378137;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ZOOM_0_WORLD_WIDTH_PX = 256;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the world point at the top left corner of the view. */
export interface Camera extends Point {
  /** Pixels per world unit. */
  scale: number;
}

/** Web Mercator. A world unit is a meter at the equator, and y grows southward. */
export function projectToWorld({ lat, lng }: Coordinates): Point {
  return {
    x: EARTH_RADIUS_M * lng * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function projectToScreen(camera: Camera, position: Coordinates): Point {
  const { x, y } = projectToWorld(position);
  return { x: (x - camera.x) * camera.scale, y: (y - camera.y) * camera.scale };
}

export function unprojectFromScreen(camera: Camera, point: Point): Coordinates {
  const x = (camera.x + point.x / camera.scale) / EARTH_RADIUS_M;
  const y = (camera.y + point.y / camera.scale) / EARTH_RADIUS_M;
  return {
    lat: Math.atan(Math.sinh(-y)) / RADIANS_PER_DEGREE,
    lng: x / RADIANS_PER_DEGREE,
  };
}

export function convertToWorldUnits(meters: number, { lat }: Coordinates) {
  return meters / Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getZoomLevel({ scale }: Camera) {
  const worldWidthPx = 2 * Math.PI * EARTH_RADIUS_M * scale;
  return Math.floor(Math.log2(worldWidthPx / ZOOM_0_WORLD_WIDTH_PX));
}
