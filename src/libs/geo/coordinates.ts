/** A WGS 84 position in decimal degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}
