import { useEffect, useEffectEvent, useState } from 'react';
import { getFixExpiryTime, type RangeTarget } from '../../libs/geo/range';
import {
  INITIAL_RANGE_STATE,
  updateRangeState,
} from '../../libs/geo/rangeHolds';
import type { LocationFix } from '../../services/location.service';

/** Tracks which targets are playable, as fixes arrive and as they age. */
export function useRangeHolds(
  targets: readonly RangeTarget[],
  fix: LocationFix | null,
) {
  const [state, setState] = useState(INITIAL_RANGE_STATE);
  const { holds } = state;

  const updateState = useEffectEvent(() =>
    setState(current =>
      fix
        ? updateRangeState(current, targets, fix, Date.now())
        : INITIAL_RANGE_STATE,
    ),
  );
  useEffect(() => updateState(), [targets, fix]);

  useEffect(() => {
    if (holds.size > 0) {
      const expiryTime = Math.min(
        ...[...holds.values()].map(hold => getFixExpiryTime(hold.fix)),
      );
      const timer = setTimeout(() => updateState(), expiryTime - Date.now());
      return () => clearTimeout(timer);
    }
  }, [holds]);

  return holds;
}
