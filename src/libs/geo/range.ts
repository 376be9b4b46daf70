import type { LocationFix } from '../../services/location.service';
import type { Coordinates } from './coordinates';
import { computeDistanceM } from './distance';

const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 30_000;

export interface RangeTarget extends Coordinates {
  id: string;
  radiusM: number;
}

export function isFixAccurate(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

/** Returns the first device time at which `fix` no longer counts. */
export function getFixExpiryTime(fix: LocationFix): number {
  return fix.timestamp + MAX_FIX_AGE_MS + 1;
}

export function isFixFresh(fix: LocationFix, deviceTime: number): boolean {
  return deviceTime < getFixExpiryTime(fix);
}

/** The rule that the server applies to every completion. */
export function isFixInRange(fix: LocationFix, target: RangeTarget): boolean {
  return isFixAccurate(fix) && computeDistanceM(fix, target) <= target.radiusM;
}
