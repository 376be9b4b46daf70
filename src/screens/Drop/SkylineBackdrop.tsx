import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Skyline } from '../../components/artwork/Skyline';
import { useTheme } from '../../libs/theme';

/** A faint skyline that fades into the background, behind a model or a result. */
export function SkylineBackdrop() {
  const gradientId = useId();
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <View style={styles.skyline}>
        <Skyline seed="night" />
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={colors.background} />
            <Stop
              offset="0.55"
              stopColor={colors.background}
              stopOpacity={0.72}
            />
            <Stop offset="0.78" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: {
    position: 'absolute',
    top: '30%',
    bottom: '22%',
    left: 0,
    right: 0,
  },
});
