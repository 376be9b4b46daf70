import {
  BYTES_PER_KILOBYTE,
  BYTES_PER_MEGABYTE,
  METERS_PER_KILOMETER,
} from '../units';
import { getNumberFormat } from './intlCache';

/** Converts a fraction to a percentage, rounding down so that an unmet goal never reads 100%. */
export function getWholePercent(fraction: number): number {
  // The offset absorbs binary rounding: 0.29 * 100 is 28.999999999999996.
  return Math.floor(fraction * 100 + 1e-9);
}

export function createNumberFormatters(deviceLocale: string) {
  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return getNumberFormat(deviceLocale, { maximumFractionDigits }).format(
      value,
    );
  }

  function formatPercent(fraction: number): string {
    return `${formatNumber(getWholePercent(fraction))}%`;
  }

  /** A no-break space keeps the unit on the number’s line. */
  function formatDistance(meters: number): string {
    if (Math.round(meters) < METERS_PER_KILOMETER) {
      return `${formatNumber(meters)}\u00a0m`;
    }
    const kilometers = meters / METERS_PER_KILOMETER;
    return `${formatNumber(kilometers, kilometers < 100 ? 1 : 0)}\u00a0km`;
  }

  function formatBytes(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    return kilobytes < 1000
      ? `${formatNumber(kilobytes)}\u00a0KB`
      : `${formatNumber(byteCount / BYTES_PER_MEGABYTE, 1)}\u00a0MB`;
  }

  return { formatNumber, formatPercent, formatDistance, formatBytes };
}
