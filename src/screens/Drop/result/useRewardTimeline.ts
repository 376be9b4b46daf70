import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 1400;

/** Runs from 0 to 1 on mount. Under reduced motion Reanimated jumps to the end. */
export function useRewardTimeline() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATION_MS, easing: Easing.linear }),
    );
  }, [progress]);

  return { progress, skip: () => progress.set(1) };
}
