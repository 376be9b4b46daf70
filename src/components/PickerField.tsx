import { StyleSheet } from 'react-native';
import { spacing } from '../libs/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputFrameStyle } from './useInputFrameStyle';

interface PickerFieldProps extends FieldProps {
  value: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows its value as text and opens a picker when pressed. */
export function PickerField({
  value,
  icon,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const frameStyle = useInputFrameStyle(Boolean(fieldProps.error));

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={frameStyle}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Text color={disabled ? 'textSecondary' : 'text'} style={styles.value}>
          {value}
        </Text>
        {!disabled && (
          <Icon name="chevron-down" size={18} color="textSecondary" />
        )}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
