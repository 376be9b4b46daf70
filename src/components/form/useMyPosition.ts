import { useEffect, useEffectEvent, useState } from 'react';
import type { Coordinates } from '../../libs/geo/coordinates';
import { useLocation } from '../../services/useLocation';

/** Runs the GPS from `startLocating` until it delivers one accurate fix. */
export function useMyPosition(onLocated: (position: Coordinates) => void) {
  const [startTime, setStartTime] = useState<number>();
  const isLocating = startTime !== undefined;
  const { status, fix, requestAccess } = useLocation(isLocating);
  const reportPosition = useEffectEvent(onLocated);

  useEffect(() => {
    // A fix from before the request may be from where the user stood earlier.
    if (isLocating && status === 'ready' && fix && fix.timestamp >= startTime) {
      setStartTime(undefined);
      reportPosition({ lat: fix.lat, lng: fix.lng });
    }
  }, [isLocating, startTime, status, fix]);

  function startLocating() {
    setStartTime(Date.now());
    if (status === 'denied') {
      void requestAccess();
    }
  }

  return {
    isLocating,
    needsAccess: isLocating && status !== 'improving' && status !== 'ready',
    requestAccess,
    startLocating,
    stopLocating: () => setStartTime(undefined),
  };
}
