import { useEffect, useState } from 'react';
import { Circle } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { applyOpacity } from '../../libs/theme';
import type { MapCircle } from '../../services/map.service';
import { useIsAppActive } from '../../services/useIsAppActive';
import { convertToLatLng } from './regions';

const FRAME_INTERVAL_MS = 60;
const FRAME_COUNT = 30;
const INITIAL_OPACITY = 0.35;

/** A disc that grows and fades. Map overlays are not views, so a timer drives it. */
export function CirclePulse({ circle }: { circle: MapCircle }) {
  const isMotionReduced = useReducedMotion();
  const isAppActive = useIsAppActive();
  const isAnimating = isAppActive && !isMotionReduced;
  const [frameIndex, setFrameIndex] = useState(0);

  useEffect(() => {
    if (!isAnimating) {
      return;
    }
    const timer = setInterval(
      () => setFrameIndex(index => (index + 1) % FRAME_COUNT),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isAnimating]);

  if (!isAnimating) {
    return null;
  }
  const progress = (frameIndex + 1) / FRAME_COUNT;
  return (
    <Circle
      center={convertToLatLng(circle.center)}
      radius={circle.radiusM * progress}
      strokeColor="transparent"
      fillColor={applyOpacity(circle.color, INITIAL_OPACITY * (1 - progress))}
    />
  );
}
