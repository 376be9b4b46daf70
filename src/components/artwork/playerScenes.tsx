import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationColors as colors } from '../../libs/theme';
import { CoinShape } from './CoinShape';
import { buildStarPath, LOGO_PATH } from './shapes';

/** Scenes in a 200 × 160 box for the player's empty states. */
export const playerScenes = {
  hunts: (
    <G>
      <Path
        d="M42 72l38-12 40 12 38-12 6 66-42 12-44-12-42 12Z"
        fill={colors.paper}
        stroke={colors.paperShade}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M80 60l40 12 2 66-44-12Z" fill={colors.paperShade} />
      <Path
        d="M56 118c10-26 26-22 36-10s26 14 34-10"
        fill="none"
        stroke={colors.slate}
        strokeWidth={3.5}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      <Circle
        cx={56}
        cy={118}
        r={7}
        fill={colors.blue}
        stroke={colors.paper}
        strokeWidth={2}
      />
      <Circle cx={127} cy={54} r={20} fill={colors.paper} />
      <Path
        d={LOGO_PATH}
        transform="translate(91 24) scale(1.5)"
        fill={colors.orange}
        fillRule="evenodd"
      />
      <CoinShape x={62} y={46} radius={12} />
    </G>
  ),
  prizes: (
    <G>
      <Rect x={60} y={78} width={80} height={58} rx={8} fill={colors.orange} />
      <Rect x={60} y={78} width={80} height={14} fill={colors.orangeShade} />
      <Rect x={53} y={62} width={94} height={23} rx={7} fill={colors.yellow} />
      <Rect x={92} y={62} width={16} height={74} fill={colors.pink} />
      <Path
        d="M100 60c-6-26-32-26-28-10 2 8 16 10 28 10Zm0 0c6-26 32-26 28-10-2 8-16 10-28 10Z"
        fill="none"
        stroke={colors.pink}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <CoinShape x={146} y={122} radius={16} />
      <CoinShape x={46} y={108} radius={9} />
    </G>
  ),
  tickets: (
    <G>
      <Rect
        x={48}
        y={44}
        width={108}
        height={60}
        rx={10}
        fill={colors.purple}
        transform="rotate(-16 100 80)"
      />
      <G transform="rotate(5 100 90)">
        <Path
          d="M48 60h104a10 10 0 0 1 10 10v14a9 9 0 0 0 0 18v14a10 10 0 0 1-10 10H48a10 10 0 0 1-10-10v-14a9 9 0 0 0 0-18V70a10 10 0 0 1 10-10Z"
          fill={colors.orange}
        />
        <Path
          d="M124 67v54"
          stroke={colors.paper}
          strokeWidth={3}
          strokeDasharray="4 7"
          strokeLinecap="round"
        />
        <Path d={buildStarPath(85, 93, 22)} fill={colors.paper} />
        <Path
          d="M138 80v26"
          stroke={colors.orangeShade}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </G>
    </G>
  ),
  camera: (
    <G>
      <Path d="M74 58l7-14q2-4 7-4h24q5 0 7 4l7 14Z" fill={colors.slateShade} />
      <Rect x={54} y={47} width={15} height={12} rx={3} fill={colors.pink} />
      <Rect x={42} y={54} width={116} height={78} rx={16} fill={colors.slate} />
      <Rect x={42} y={76} width={116} height={34} fill={colors.slateShade} />
      <Circle cx={100} cy={93} r={31} fill={colors.paper} />
      <CoinShape x={100} y={93} radius={24} />
      <Circle cx={143} cy={66} r={5} fill={colors.yellow} />
    </G>
  ),
  location: (
    <G>
      <Path
        d="M42 122a58 18 0 1 0 116 0 58 18 0 1 0-116 0"
        fill={colors.blue}
        opacity={0.22}
      />
      <Path
        d="M66 122a34 10 0 1 0 68 0 34 10 0 1 0-68 0"
        fill={colors.blue}
        opacity={0.55}
      />
      <Circle cx={100} cy={68} r={30} fill={colors.paper} />
      <Path
        d={LOGO_PATH}
        transform="translate(47.2 23) scale(2.2)"
        fill={colors.orange}
        fillRule="evenodd"
      />
    </G>
  ),
  mail: (
    <G>
      <Path d="M48 74l52-38 52 38v50H48Z" fill={colors.orangeShade} />
      <Rect
        x={62}
        y={36}
        width={76}
        height={76}
        rx={8}
        fill={colors.paper}
        stroke={colors.paperShade}
        strokeWidth={2}
      />
      <CoinShape x={100} y={66} radius={18} />
      <Path
        d="M48 74l52 34 52-34v52a10 10 0 0 1-10 10H58a10 10 0 0 1-10-10Z"
        fill={colors.orange}
      />
      <Path
        d="M51 133l43-32q6-4 12 0l43 32q-3 3-7 3H58q-4 0-7-3Z"
        fill={colors.yellow}
      />
    </G>
  ),
  success: (
    <G>
      <Path
        d="M72 48H54c0 22 8 32 24 34M128 48h18c0 22-8 32-24 34"
        fill="none"
        stroke={colors.orangeShade}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Rect x={93} y={94} width={14} height={26} fill={colors.orangeShade} />
      <Path
        d="M68 40q0-6 6-6h52q6 0 6 6v28a32 32 0 0 1-64 0Z"
        fill={colors.yellow}
      />
      <Path d="M100 34h26q6 0 6 6v28a32 32 0 0 1-32 32Z" fill={colors.orange} />
      <Path d={buildStarPath(100, 64, 18)} fill={colors.paper} />
      <Rect x={74} y={116} width={52} height={20} rx={6} fill={colors.slate} />
      <Circle cx={140} cy={116} r={17} fill={colors.green} />
      <Path
        d="M132 116l6 6 10-12"
        fill="none"
        stroke={colors.ink}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  ),
};
