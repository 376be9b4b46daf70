import { useEffect, useState } from 'react';
import { getFixExpiryTime, type RangeTarget } from '../../libs/geo/range';
import {
  removeStaleHolds,
  updateRangeHolds,
  type RangeHolds,
} from '../../libs/geo/rangeHolds';
import type { LocationFix } from '../../services/location.service';

const NO_HOLDS: RangeHolds = new Map();

/** Tracks which targets are playable, as fixes arrive and as they age. */
export function useRangeHolds(
  targets: readonly RangeTarget[],
  fix: LocationFix | null,
): RangeHolds {
  const [holds, setHolds] = useState(NO_HOLDS);

  useEffect(() => {
    setHolds(current =>
      fix ? updateRangeHolds(current, targets, fix, Date.now()) : NO_HOLDS,
    );
  }, [targets, fix]);

  useEffect(() => {
    if (holds.size === 0) {
      return;
    }
    const expiryTime = Math.min(
      ...[...holds.values()].map(hold => getFixExpiryTime(hold.fix)),
    );
    const timer = setTimeout(
      () => setHolds(current => removeStaleHolds(current, Date.now())),
      expiryTime - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [holds]);

  return holds;
}
