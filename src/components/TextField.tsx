import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useInputFrameStyle } from './useInputFrameStyle';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Opens the numeric keypad with the region's decimal separator. */
  decimal?: boolean;
  icon?: IconName;
  /** A unit shown after the value. */
  suffix?: string;
}

/** A labelled text input with a hint and an error. */
export function TextField({
  label,
  hint,
  error,
  containerStyle,
  decimal,
  icon,
  suffix,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle(Boolean(error), isFocused);

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      containerStyle={containerStyle}
    >
      <View style={frameStyle}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          inputMode={decimal ? 'decimal' : undefined}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
