import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Skyline } from '../../components/artwork/Skyline';
import { fixedColors } from '../../libs/theme';

/** A dimmed skyline that fades to charcoal, behind a model or a result. */
export function NightBackdrop() {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={styles.skyline}>
        <Skyline seed="night" />
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={fixedColors.charcoal} />
            <Stop
              offset="0.55"
              stopColor={fixedColors.charcoal}
              stopOpacity={0.72}
            />
            <Stop offset="0.78" stopColor={fixedColors.charcoal} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: fixedColors.charcoal,
  },
  skyline: {
    position: 'absolute',
    top: '30%',
    bottom: '22%',
    left: 0,
    right: 0,
  },
});
