import { Circle, G, Path } from 'react-native-svg';
import { fixedColors } from '../../libs/theme';
import { buildStarPath } from './shapes';

interface CoinShapeProps {
  x: number;
  y: number;
  radius: number;
}

/** The coin as an SVG group centered on (`x`, `y`). */
export function CoinShape({ x, y, radius }: CoinShapeProps) {
  const faceY = y - radius * 0.04;
  return (
    <G>
      <Circle cx={x} cy={y} r={radius} fill={fixedColors.coinEdge} />
      <Circle cx={x} cy={faceY} r={radius * 0.9} fill={fixedColors.coinRim} />
      <Circle cx={x} cy={faceY} r={radius * 0.68} fill={fixedColors.coinFace} />
      <Path
        d={buildStarPath(x, faceY, radius * 0.52)}
        fill={fixedColors.coinStar}
      />
    </G>
  );
}
