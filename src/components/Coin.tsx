import { View } from 'react-native';
import Svg from 'react-native-svg';
import { CoinShape } from './artwork/CoinShape';

/** The decorative coin symbol. */
export function Coin({ size = 22 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <CoinShape x={24} y={24} radius={24} />
      </Svg>
    </View>
  );
}
