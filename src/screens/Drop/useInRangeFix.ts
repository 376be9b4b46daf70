import { useState } from 'react';
import { isFixInRange, type RangeTarget } from '../../libs/geo/range';
import type { LocationFix } from '../../services/location.service';
import { useLocation } from '../../services/useLocation';

/** The latest fix that was in range, so that drift after Play cannot lose the drop. */
export function useInRangeFix(
  target: RangeTarget,
  initialFix: LocationFix,
): LocationFix {
  const { fix } = useLocation();
  const [inRangeFix, setInRangeFix] = useState(initialFix);
  if (
    fix &&
    fix.timestamp > inRangeFix.timestamp &&
    isFixInRange(fix, target)
  ) {
    setInRangeFix(fix);
  }
  return inRangeFix;
}
