import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
  /** The accessible name, when `label` is an abbreviation. */
  'aria-label'?: string;
  icon?: IconName;
}

export interface ChoiceGroupProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ChoiceProps<Value extends string> extends Omit<
  ChoiceGroupProps<Value>,
  'label' | 'options'
> {
  option: ChoiceOption<Value>;
}

/** One pill-shaped radio button of a `SegmentedControl`. */
export function Choice<Value extends string>({
  option,
  value,
  onChange,
  disabled,
  style,
}: ChoiceProps<Value>) {
  const { colors } = useTheme();
  const isSelected = option.value === value;
  const contentColor = isSelected ? 'onInverse' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={option['aria-label'] ?? option.label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onChange(option.value)}
      style={[
        styles.choice,
        { backgroundColor: isSelected ? colors.inverse : colors.surface },
        disabled && !isSelected && styles.disabled,
        style,
      ]}
    >
      {option.icon && (
        <Icon name={option.icon} size={18} color={contentColor} />
      )}
      <Text
        variant="subheadStrong"
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {option.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
