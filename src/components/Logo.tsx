import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../libs/theme';
import { LOGO_PATH, LOGO_SIZE } from './artwork/shapes';

/** The brand mark: a map pin with a four-point star cut out. */
export function Logo({ size = 26 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        <Path d={LOGO_PATH} fill={colors.accent} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
