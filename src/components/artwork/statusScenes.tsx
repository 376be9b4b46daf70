import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationColors as colors } from '../../libs/theme';
import { LOGO_PATH } from './shapes';

/** Scenes in a 200 × 160 box for failures and searches without a result. */
export const statusScenes = {
  offline: (
    <G>
      <Path
        d="M118 78a16 16 0 0 1-2-32 22 22 0 0 1 42 4 14 14 0 0 1-2 28Z"
        fill={colors.slate}
      />
      <Path
        d="M62 116a24 24 0 0 1-3-48 34 34 0 0 1 66-4 26 26 0 0 1 6 52Z"
        fill={colors.mist}
      />
      <Path
        d="M72 88q6 6 12 0M100 88q6 6 12 0"
        fill="none"
        stroke={colors.slateShade}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Circle cx={138} cy={114} r={21} fill={colors.orange} />
      <Path
        d="M126 110q12-10 24 0M131 117q7-6 14 0M138 123v.1M128 103l20 22"
        fill="none"
        stroke={colors.ink}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  ),
  error: (
    <G>
      <Path d="M93 34q7-9 14 0l29 92H64Z" fill={colors.orange} />
      <Path
        d="M85.4 58h29.2l5.4 17H80ZM74.7 92h50.6l5.4 17H69.3Z"
        fill={colors.paper}
      />
      <Rect
        x={50}
        y={123}
        width={100}
        height={13}
        rx={6}
        fill={colors.orangeShade}
      />
      <Circle cx={142} cy={60} r={17} fill={colors.pink} />
      <Path
        d="M142 51v10m0 8v.1"
        stroke={colors.ink}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </G>
  ),
  search: (
    <G>
      <Path
        d="M118 100l28 28"
        stroke={colors.slate}
        strokeWidth={15}
        strokeLinecap="round"
      />
      <Circle cx={92} cy={74} r={39} fill={colors.paper} />
      <Path
        d="M56 88l70-26M74 42l22 70M108 40l16 52"
        stroke={colors.paperShade}
        strokeWidth={6}
      />
      <Path
        d={LOGO_PATH}
        transform="translate(70 51) scale(.92)"
        fill={colors.slate}
        fillRule="evenodd"
      />
      <Circle
        cx={92}
        cy={74}
        r={39}
        fill="none"
        stroke={colors.orange}
        strokeWidth={10}
      />
    </G>
  ),
};
