import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../libs/theme';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** The accessible name and the placeholder. */
  label: string;
  /** Raises the field over a map. */
  floating?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A pill-shaped search input. */
export function SearchField({
  label,
  floating,
  containerStyle,
  ...inputProps
}: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: floating ? colors.elevated : colors.surface },
        floating && shadows.floating,
        containerStyle,
      ]}
    >
      <Icon name="search" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
});
