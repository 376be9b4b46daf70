import { useImperativeHandle, useRef, type Ref } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewHandle } from '../../services/map.service';
import {
  computeAreaRegion,
  computeBoundingRegion,
  convertToLatLng,
} from './regions';

const ANIMATION_DURATION_MS = 400;

type CameraMove = (map: MapView) => void;

/**
 * Implements `MapViewHandle`. The native map ignores moves until it is ready, so
 * the latest early one is kept for `handleMapReady`.
 */
export function useMapCamera(handleRef: Ref<MapViewHandle> | undefined) {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const pendingMoveRef = useRef<CameraMove>(null);

  useImperativeHandle(handleRef, () => {
    function moveCamera(move: CameraMove) {
      if (isReadyRef.current && mapRef.current) {
        move(mapRef.current);
      } else {
        pendingMoveRef.current = move;
      }
    }

    return {
      centerOn(center) {
        moveCamera(map =>
          map.animateCamera(
            { center: convertToLatLng(center) },
            { duration: ANIMATION_DURATION_MS },
          ),
        );
      },
      fitArea(area) {
        const region = computeAreaRegion(area);
        moveCamera(map => map.animateToRegion(region, ANIMATION_DURATION_MS));
      },
      fitCoordinates(points) {
        if (points.length > 0) {
          const region = computeBoundingRegion(points);
          moveCamera(map => map.animateToRegion(region, ANIMATION_DURATION_MS));
        }
      },
    };
  }, []);

  function handleMapReady() {
    isReadyRef.current = true;
    if (mapRef.current) {
      pendingMoveRef.current?.(mapRef.current);
    }
    pendingMoveRef.current = null;
  }

  return { mapRef, handleMapReady };
}
