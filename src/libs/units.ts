export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const METERS_PER_KILOMETER = 1000;
export const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export const BYTES_PER_KILOBYTE = 2 ** 10;
export const BYTES_PER_MEGABYTE = 2 ** 20;
