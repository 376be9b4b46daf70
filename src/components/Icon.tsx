import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { useTheme, type ColorName } from '../libs/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color outside the palette, such as a drop kind's; overrides `color`. */
  tint?: string;
}

/** A decorative Ionicons glyph, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
    />
  );
}
