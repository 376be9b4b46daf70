import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { fixedColors } from '../../libs/theme';
import { selectGradient } from './selectGradient';
import { buildStarPath } from './shapes';

const DISTANT_BUILDINGS =
  'M0 240V150h22v-18h26v26h16v-38l14-9 14 9v30h20v-22h24v30h18v-48h8V96h3v14h9v40h22v-16h28v22h20v-30l24-8v40h26v-22h22v-16h20v34h20v-20h34v106Z';
const NEAR_BUILDINGS =
  'M0 240v-58h16v-12l15-10 15 10v18h14v-26h10v-24l9-16 9 16v24h10v22h20v-10h6a17 17 0 0 1 15-17v-8h3v8a17 17 0 0 1 15 17h6v18h18v-24h26v30h15v-16q58 16 116 0v18h12v-34h24v14h16v64Z';
const STADIUM_LIGHTS =
  'M229 186v-38h-6v-9h15v9h-6v38ZM328 186v-38h-6v-9h15v9h-6v38Z';
const WINDOWS = [
  [24, 178],
  [34, 178],
  [24, 192],
  [76.5, 144],
  [68, 176],
  [84, 190],
  [128, 184],
  [140, 184],
  [152, 184],
  [187, 176],
  [197, 176],
  [197, 190],
  [356, 174],
  [365, 188],
] as const;
const STADIUM_ARCH_OFFSETS = [234, 250, 266, 282, 298, 314];
const STARS = [
  [196, 88, 5],
  [226, 66, 3],
  [348, 92, 4],
  [120, 96, 3],
] as const;

/** A city and stadium at dusk that fills its parent, on a gradient chosen by `seed`. */
export function Skyline({ seed }: { seed: string }) {
  const gradientId = useId();
  const { light, dark, shade } = selectGradient(seed);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 220"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.6" y2="1">
          <Stop offset="0.1" stopColor={light} />
          <Stop offset="1" stopColor={dark} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={220} fill={`url(#${gradientId})`} />
      <G fill={fixedColors.white}>
        <Circle cx={284} cy={120} r={54} opacity={0.1} />
        <Circle cx={284} cy={120} r={32} opacity={0.36} />
        {STARS.map(([x, y, radius]) => (
          <Path key={x} d={buildStarPath(x, y, radius)} opacity={0.7} />
        ))}
      </G>
      <Path d={DISTANT_BUILDINGS} fill={shade} opacity={0.26} />
      <Path d={NEAR_BUILDINGS + STADIUM_LIGHTS} fill={shade} opacity={0.82} />
      <G fill={light} opacity={0.6}>
        {WINDOWS.map(([x, y]) => (
          <Rect key={`${x},${y}`} x={x} y={y} width={5} height={7} rx={1} />
        ))}
        {STADIUM_ARCH_OFFSETS.map(x => (
          <Path key={x} d={`M${x} 212v-8a4.5 4.5 0 0 1 9 0v8Z`} opacity={0.6} />
        ))}
      </G>
    </Svg>
  );
}
