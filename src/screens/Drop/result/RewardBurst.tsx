import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { buildStarPath } from '../../../components/artwork/shapes';
import { fixedColors, radii, sizes } from '../../../libs/theme';
import { FLYING_COIN_COUNT, FlyingCoin, type Offset } from './FlyingCoin';

export const EMBLEM_SIZE = 156;

const GLOW_SIZE = 420;
/** From the right edge to the coin symbol of a three-digit balance. */
const BALANCE_INSET = 64;
const SPARKLES = [
  [92, 150, 13],
  [322, 118, 17],
  [338, 268, 10],
  [108, 292, 8],
  [186, 84, 7],
] as const;

interface RewardBurstProps {
  progress: SharedValue<number>;
  /** Sends coins into the balance, which sits in the row above at the right. */
  hasFlyingCoins: boolean;
  children: ReactNode;
}

function Glow() {
  const gradientId = useId();
  const center = GLOW_SIZE / 2;
  return (
    <Svg width={GLOW_SIZE} height={GLOW_SIZE}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop
            offset="0.25"
            stopColor={fixedColors.coinFace}
            stopOpacity={0.6}
          />
          <Stop
            offset="0.6"
            stopColor={fixedColors.coinFace}
            stopOpacity={0.16}
          />
          <Stop offset="1" stopColor={fixedColors.coinFace} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={center} cy={center} r={center} fill={`url(#${gradientId})`} />
      {SPARKLES.map(([x, y, radius]) => (
        <Path
          key={x}
          d={buildStarPath(x, y, radius)}
          fill={fixedColors.coinRim}
        />
      ))}
    </Svg>
  );
}

/** Pops `children` out of a shock wave and a glow. */
export function RewardBurst({
  progress,
  hasFlyingCoins,
  children,
}: RewardBurstProps) {
  const [target, setTarget] = useState<Offset>({ x: 0, y: 0 });

  const glowStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 0.2, 1], [0.3, 1.1, 1]) },
      {
        rotate: `${interpolate(progress.get(), [0, 0.3, 1], [-40, -8, 0])}deg`,
      },
    ],
  }));
  const waveStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.3], [0.9, 0], 'clamp'),
    transform: [
      { scale: interpolate(progress.get(), [0, 0.3], [0.4, 2.6], 'clamp') },
    ],
  }));
  const emblemStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: interpolate(
          progress.get(),
          [0, 0.14, 0.24, 0.32],
          [0.2, 1.2, 0.95, 1],
          'clamp',
        ),
      },
    ],
  }));

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setTarget({
          x: layout.width / 2 - BALANCE_INSET,
          y: -(layout.height + sizes.touchTarget) / 2,
        })
      }
      style={styles.stage}
    >
      <Animated.View style={[styles.layer, glowStyle]}>
        <Glow />
      </Animated.View>
      <Animated.View style={[styles.layer, styles.wave, waveStyle]} />
      {hasFlyingCoins &&
        Array.from({ length: FLYING_COIN_COUNT }, (_, index) => (
          <FlyingCoin
            key={index}
            index={index}
            target={target}
            progress={progress}
          />
        ))}
      <Animated.View style={emblemStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    minHeight: EMBLEM_SIZE + 40,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  layer: { position: 'absolute' },
  wave: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderWidth: 4,
    borderColor: fixedColors.coinRim,
    borderRadius: radii.full,
  },
});
