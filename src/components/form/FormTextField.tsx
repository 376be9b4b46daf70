import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField';
import { ErrorAnchor } from './ErrorAnchor';
import { useField, type FieldBinding } from './useField';

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  dependentField,
  containerStyle,
  onChangeText,
  ...fieldProps
}: FieldBinding<Values, string> & TextFieldProps) {
  const { value, onChange, error } = useField<Values, string>({
    control,
    name,
    dependentField,
  });

  function handleChange(text: string) {
    onChangeText?.(text);
    onChange(text);
  }

  return (
    <ErrorAnchor error={error} style={containerStyle}>
      <TextField
        {...fieldProps}
        value={value}
        error={error}
        onChangeText={handleChange}
      />
    </ErrorAnchor>
  );
}
