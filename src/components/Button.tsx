import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, sizes, spacing, useTheme, type ColorName } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'inverse' | 'danger' | 'text' | 'dangerText';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'surface', outline: 'border' },
  inverse: { content: 'onInverse', fill: 'inverse' },
  danger: { content: 'onInverse', fill: 'danger' },
  text: { content: 'accentText' },
  dangerText: { content: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  variant: ButtonVariant,
  disabled: boolean,
): ButtonColors {
  const variantColors = VARIANT_COLORS[variant];
  return disabled
    ? { content: 'textSecondary', fill: variantColors.fill && 'border' }
    : variantColors;
}

/** A pill button whose label wraps instead of truncating. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, fill, outline } = getButtonColors(variant, disabled);

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        outline && [styles.outlined, { borderColor: colors[outline] }],
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!loading && icon && (
        <Icon name={icon} size={compact ? 18 : 20} color={content} />
      )}
      <Text
        variant={compact ? 'subheadStrong' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
