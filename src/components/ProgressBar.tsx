import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { getWholePercent } from '../libs/format';
import { radii, useTheme } from '../libs/theme';

interface ProgressBarProps {
  value: number;
  max?: number;
  /** The accessible name. */
  label: string;
  /** Spoken instead of the percentage, such as "5 of 12 drops". */
  valueText?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** An animated bar that exposes `value / max` as a whole percentage, rounded down. */
export function ProgressBar({
  value,
  max = 1,
  label,
  valueText,
  height = 8,
  style,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent =
    max > 0 ? getWholePercent(Math.min(Math.max(value / max, 0), 1)) : 0;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
      style={[styles.track, { height, backgroundColor: colors.border }, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
