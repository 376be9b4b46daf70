import { StyleSheet, View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { illustrationColors, useTheme } from '../../libs/theme';
import {
  avenuesPath,
  districts,
  MAP_HEIGHT,
  MAP_WIDTH,
  parksPath,
  riverPath,
} from './streetMap';

/** A drawn city that fills its parent and fades into the background at the bottom. */
export function MapArtwork() {
  const { name, colors } = useTheme();
  const street = name === 'dark' ? colors.border : colors.background;
  const block = name === 'dark' ? colors.surface : colors.border;
  const center = `${MAP_WIDTH / 2} ${MAP_HEIGHT / 2}`;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          {districts.map(({ id, outline }) => (
            <ClipPath key={id} id={`district-${id}`}>
              <Path d={outline} />
            </ClipPath>
          ))}
          <LinearGradient id="map-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.3} />
            <Stop offset="0.3" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.98" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        {districts.map(({ id, outline, rotation, blocks }) => (
          <G key={id} clipPath={`url(#district-${id})`}>
            <Path d={outline} fill={street} />
            <Path
              d={blocks}
              fill={block}
              stroke={block}
              strokeWidth={2}
              strokeLinejoin="round"
              transform={`rotate(${rotation} ${center})`}
            />
          </G>
        ))}
        <Path
          d={parksPath + riverPath}
          fill={block}
          stroke={street}
          strokeWidth={5}
        />
        <Path d={parksPath} fill={illustrationColors.green} opacity={0.16} />
        <Path d={riverPath} fill={illustrationColors.blue} opacity={0.2} />
        <Path d={avenuesPath} fill="none" stroke={street} strokeWidth={11} />
        <Rect width={MAP_WIDTH} height={MAP_HEIGHT + 1} fill="url(#map-fade)" />
      </Svg>
    </View>
  );
}
