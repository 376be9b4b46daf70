import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Coin } from '../../../components';

export const FLYING_COIN_COUNT = 10;

const BURST_END = 0.25;
const FLIGHT_DURATION = 0.3;
const STAGGER = 0.04;

export interface Offset {
  x: number;
  y: number;
}

interface FlyingCoinProps {
  index: number;
  /** The balance's position, relative to the center of the burst. */
  target: Offset;
  progress: SharedValue<number>;
}

/** Bursts out of the center, and then arcs into the balance. */
export function FlyingCoin({ index, target, progress }: FlyingCoinProps) {
  const angle = (index / FLYING_COIN_COUNT) * 2 * Math.PI;
  const radius = index % 2 === 0 ? 140 : 110;
  const burstX = Math.cos(angle) * radius;
  const burstY = Math.sin(angle) * radius;
  const takeoff = BURST_END + index * STAGGER;

  const style = useAnimatedStyle(() => {
    const time = progress.get();
    const burst = 1 - interpolate(time, [0, BURST_END], [1, 0], 'clamp') ** 3;
    const flight = interpolate(
      time,
      [takeoff, takeoff + FLIGHT_DURATION],
      [0, 1],
      'clamp',
    );
    // Linear in x and quadratic in y, which bends the path into an arc.
    return {
      opacity: interpolate(flight, [0.9, 1], [1, 0], 'clamp'),
      transform: [
        { translateX: burstX * burst + (target.x - burstX) * flight },
        { translateY: burstY * burst + (target.y - burstY) * flight ** 2 },
        { scale: burst * (1 - flight * 0.3) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.coin, style]}>
      <Coin size={22 + (index % 3) * 6} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  coin: { position: 'absolute' },
});
