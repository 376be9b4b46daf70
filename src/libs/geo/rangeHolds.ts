import type { LocationFix } from '../../services/location.service';
import { computeDistanceM } from './distance';
import {
  isFixAccurate,
  isFixFresh,
  isFixInRange,
  type RangeTarget,
} from './range';

const MIN_EXIT_MARGIN_M = 15;
const EXIT_MARGIN_PER_ACCURACY = 2;
const MISS_COUNT_TO_RELEASE = 3;

/** Keeps a target playable while GPS noise moves single fixes out of its range. */
export interface RangeHold {
  /** The latest fix that was strictly in range. A completion sends this one. */
  fix: LocationFix;
  /** Consecutive later fixes that were inaccurate or clearly outside. */
  missCount: number;
}

/** Holds by target ID. */
export type RangeHolds = ReadonlyMap<string, RangeHold>;

function isMiss(fix: LocationFix, target: RangeTarget) {
  const marginM = Math.max(
    MIN_EXIT_MARGIN_M,
    fix.accuracyM * EXIT_MARGIN_PER_ACCURACY,
  );
  return (
    !isFixAccurate(fix) ||
    computeDistanceM(fix, target) > target.radiusM + marginM
  );
}

function updateHold(
  hold: RangeHold | undefined,
  target: RangeTarget,
  fix: LocationFix,
): RangeHold | null {
  if (isFixInRange(fix, target)) {
    return { fix, missCount: 0 };
  }
  // An organizer may have moved the target since the hold began.
  if (!hold || !isFixInRange(hold.fix, target)) {
    return null;
  }
  const missCount = isMiss(fix, target) ? hold.missCount + 1 : 0;
  return missCount < MISS_COUNT_TO_RELEASE ? { ...hold, missCount } : null;
}

/** One fix in range starts a hold. Repeated misses or the age of its fix end it. */
export function updateRangeHolds(
  holds: RangeHolds,
  targets: readonly RangeTarget[],
  fix: LocationFix,
  deviceTime: number,
): RangeHolds {
  const nextHolds = new Map<string, RangeHold>();
  for (const target of targets) {
    const hold = updateHold(holds.get(target.id), target, fix);
    if (hold) {
      nextHolds.set(target.id, hold);
    }
  }
  return removeStaleHolds(nextHolds, deviceTime);
}

export function removeStaleHolds(
  holds: RangeHolds,
  deviceTime: number,
): RangeHolds {
  return new Map(
    [...holds].filter(([, { fix }]) => isFixFresh(fix, deviceTime)),
  );
}
