import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationColors as colors } from '../../libs/theme';
import { CoinShape } from './CoinShape';
import { buildStarPath } from './shapes';

/** Scenes in a 200 × 160 box for the organizer's empty states. */
export const organizerScenes = {
  campaigns: (
    <G>
      <G transform="rotate(-14 96 88)">
        <Rect x={62} y={92} width={18} height={40} rx={7} fill={colors.slate} />
        <Path d="M72 68q30-2 52-22v78q-22-20-52-22Z" fill={colors.orange} />
        <Rect
          x={42}
          y={66}
          width={38}
          height={38}
          rx={13}
          fill={colors.yellow}
        />
        <Rect
          x={119}
          y={40}
          width={13}
          height={90}
          rx={6.5}
          fill={colors.orangeShade}
        />
        <Path d={buildStarPath(100, 85, 13)} fill={colors.paper} />
      </G>
      <CoinShape x={152} y={72} radius={12} />
      <Path
        d="M138 48l10-10M146 100l13 4"
        stroke={colors.pink}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  ),
  team: (
    <G>
      <Circle cx={60} cy={72} r={14} fill={colors.blue} />
      <Path
        d="M36 120v-6a24 24 0 0 1 48 0v6q0 6-6 6H42q-6 0-6-6Z"
        fill={colors.blue}
      />
      <Circle cx={140} cy={72} r={14} fill={colors.purple} />
      <Path
        d="M116 120v-6a24 24 0 0 1 48 0v6q0 6-6 6h-36q-6 0-6-6Z"
        fill={colors.purple}
      />
      <Circle cx={100} cy={58} r={20} fill={colors.yellow} />
      <Path
        d="M66 128v-11a34 34 0 0 1 68 0v11q0 8-8 8H74q-8 0-8-8Z"
        fill={colors.orange}
      />
      <Path
        d="M88 86l12 22 12-22"
        fill="none"
        stroke={colors.slateShade}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect x={90} y={105} width={20} height={23} rx={4} fill={colors.paper} />
      <Path d={buildStarPath(100, 116.5, 7)} fill={colors.orangeShade} />
    </G>
  ),
};
