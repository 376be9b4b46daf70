import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapViewHandle } from '../../services/map.service';
import { computeHuntArea, computePlayerArea } from './mapAreas';
import type { Hunt } from './useHunt';

/** Shows the whole hunt at first, and moves to the player once they are near a drop. */
export function useHuntCamera(hunt: Hunt) {
  const mapRef = useRef<MapViewHandle>(null);
  const { fix } = hunt.location;

  function showPlayer() {
    if (fix) {
      mapRef.current?.fitArea(computePlayerArea(fix, hunt.nearestDrops));
    }
  }

  function showHunt() {
    mapRef.current?.fitArea(computeHuntArea(hunt.campaign, hunt.drops));
  }

  const isNearDrop = hunt.nearestDrops.length > 0 && !hunt.isFar;
  const handleArrival = useEffectEvent(showPlayer);
  useEffect(() => {
    if (isNearDrop) {
      handleArrival();
    }
  }, [isNearDrop]);

  return { mapRef, showPlayer, showHunt };
}
