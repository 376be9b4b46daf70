import { useState } from 'react';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CoinPill } from '../../../components';

/** The part of the timeline in which coins land. */
const LANDING_RANGE = [0.5, 0.95];

interface CountingBalanceProps {
  coinBalance: number;
  addedCoins: number;
  progress: SharedValue<number>;
}

export function CountingBalance({
  coinBalance,
  addedCoins,
  progress,
}: CountingBalanceProps) {
  // After a replay, some of the added coins may already have been spent.
  const startBalance = Math.max(0, coinBalance - addedCoins);
  const [amount, setAmount] = useState(startBalance);

  useAnimatedReaction(
    () =>
      Math.round(
        interpolate(
          progress.get(),
          LANDING_RANGE,
          [startBalance, coinBalance],
          'clamp',
        ),
      ),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setAmount, current);
      }
    },
  );
  const bumpStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: interpolate(
          progress.get(),
          [0.5, 0.75, 1],
          [1, 1.15, 1],
          'clamp',
        ),
      },
    ],
  }));

  return (
    <Animated.View style={bumpStyle}>
      <CoinPill amount={amount} />
    </Animated.View>
  );
}
