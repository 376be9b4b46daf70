import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { illustrationColors, useTheme } from '../libs/theme';
import { organizerScenes } from './artwork/organizerScenes';
import { playerScenes } from './artwork/playerScenes';
import { buildStarPath } from './artwork/shapes';
import { statusScenes } from './artwork/statusScenes';

const scenes = { ...playerScenes, ...statusScenes, ...organizerScenes };

export type IllustrationName = keyof typeof scenes;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

/** A decorative vector scene on a themed disc. */
export function Illustration({ name, width = 220 }: IllustrationProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={76} fill={colors.surface} />
        <Ellipse cx={100} cy={141} rx={38} ry={4} fill={colors.border} />
        <Path d={buildStarPath(26, 44, 9)} fill={illustrationColors.yellow} />
        <Path d={buildStarPath(180, 96, 7)} fill={illustrationColors.purple} />
        <Circle cx={168} cy={24} r={3.5} fill={illustrationColors.blue} />
        <Circle cx={18} cy={112} r={3} fill={illustrationColors.pink} />
        {scenes[name]}
      </Svg>
    </View>
  );
}
