import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { ListRow, Touchable, type ListRowProps } from '../../components';
import { fixedColors, radii, useTheme } from '../../libs/theme';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that is a switch across its whole width. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={rowProps.disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            style={[
              styles.track,
              { backgroundColor: value ? colors.accent : colors.inputBorder },
            ]}
          >
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radii.full },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
  },
});
