import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  /** Another field to validate again when this one changes. */
  dependentField?: FieldPath<Values>;
}

/** Binds a control to the form field `name`, which must hold a `Value`. */
export function useField<Values extends FieldValues, Value>({
  control,
  name,
  dependentField,
}: FieldBinding<Values, Value>) {
  const { field, fieldState } = useController<Values>({
    control,
    name,
    rules: { deps: dependentField },
  });
  return {
    value: field.value as Value,
    onChange: field.onChange as (value: Value) => void,
    error: fieldState.error?.message,
  };
}
