import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows, sizes, useTheme, type ColorName } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'floating' | 'filled';
  color?: ColorName;
  disabled?: boolean;
  /** Makes the button a switch, inverted while on. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A round 44 pt button that shows only an icon. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  disabled,
  selected,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'floating' && [
          shadows.floating,
          { backgroundColor: colors.elevated },
        ],
        variant === 'filled' && { backgroundColor: colors.surface },
        selected && { backgroundColor: colors.inverse },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 24 : 22}
        color={selected ? 'onInverse' : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.4 },
});
