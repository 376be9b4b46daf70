import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { fixedColors } from '../../libs/theme';
import { Icon, type IconName } from '../Icon';
import { selectGradient } from './selectGradient';

/** A white icon, scaled to its parent, on a radial gradient chosen by `seed`. */
export function GradientTile({ seed, icon }: { seed: string; icon: IconName }) {
  const gradientId = useId();
  const [shortestSide, setShortestSide] = useState(0);
  const { light, dark } = selectGradient(seed);

  return (
    <View
      style={styles.tile}
      onLayout={({ nativeEvent: { layout } }) =>
        setShortestSide(Math.min(layout.width, layout.height))
      }
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="35%" r="80%">
            <Stop offset="0" stopColor={light} />
            <Stop offset="1" stopColor={dark} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {shortestSide > 0 && (
        <Icon name={icon} size={shortestSide * 0.46} tint={fixedColors.white} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
