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
const MISS_COUNT_TO_RELEASE = 5;
const REENTRY_DELAY_MS = 5000;

/** Keeps a target playable while GPS noise moves single fixes out of its range. */
interface RangeHold {
  /** The latest fix that was strictly in range. A completion sends this one. */
  fix: LocationFix;
  /** Consecutive later fixes that were inaccurate or clearly outside. */
  missCount: number;
}

interface RangeState {
  /** The playable targets, by ID. */
  holds: ReadonlyMap<string, RangeHold>;
  /** The device time at which a target's hold ended, while that is recent. */
  releaseTimes: ReadonlyMap<string, number>;
  lastFix: LocationFix | null;
}

export const INITIAL_RANGE_STATE: RangeState = {
  holds: new Map(),
  releaseTimes: new Map(),
  lastFix: null,
};

function isClearlyOutside(fix: LocationFix, target: RangeTarget) {
  const marginM = Math.max(
    MIN_EXIT_MARGIN_M,
    fix.accuracyM * EXIT_MARGIN_PER_ACCURACY,
  );
  return computeDistanceM(fix, target) > target.radiusM + marginM;
}

/** A jump into range from clearly outside may be an outlier, so the next fix has to confirm it. */
function canStartHold(
  { lastFix, releaseTimes }: RangeState,
  target: RangeTarget,
  deviceTime: number,
) {
  const isJump =
    lastFix !== null &&
    isFixFresh(lastFix, deviceTime) &&
    isClearlyOutside(lastFix, target);
  return !isJump && !releaseTimes.has(target.id);
}

function updateHold(
  state: RangeState,
  target: RangeTarget,
  fix: LocationFix,
  deviceTime: number,
): RangeHold | null {
  const hold = state.holds.get(target.id);
  if (isFixInRange(fix, target)) {
    return hold || canStartHold(state, target, deviceTime)
      ? { fix, missCount: 0 }
      : null;
  }
  // An organizer may have moved the target since the hold began.
  if (!hold || !isFixInRange(hold.fix, target)) {
    return null;
  }
  if (fix === state.lastFix) {
    return hold;
  }
  const isMiss = !isFixAccurate(fix) || isClearlyOutside(fix, target);
  const missCount = isMiss ? hold.missCount + 1 : 0;
  return missCount < MISS_COUNT_TO_RELEASE ? { ...hold, missCount } : null;
}

/**
 * A fix in range starts a hold, and repeated misses or the age of that fix end it.
 * Passing the same `fix` again applies only changes of `targets` and `deviceTime`.
 */
export function updateRangeState(
  previousState: RangeState,
  targets: readonly RangeTarget[],
  fix: LocationFix,
  deviceTime: number,
): RangeState {
  const releaseTimes = new Map(
    [...previousState.releaseTimes].filter(
      ([, releaseTime]) => deviceTime - releaseTime < REENTRY_DELAY_MS,
    ),
  );
  const state = { ...previousState, releaseTimes };
  const holds = new Map<string, RangeHold>();

  for (const target of targets) {
    const hold = updateHold(state, target, fix, deviceTime);
    if (hold && isFixFresh(hold.fix, deviceTime)) {
      holds.set(target.id, hold);
    } else if (state.holds.has(target.id)) {
      releaseTimes.set(target.id, deviceTime);
    }
  }
  return { holds, releaseTimes, lastFix: fix };
}
