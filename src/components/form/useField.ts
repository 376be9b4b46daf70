import {
  useController,
  useFormContext,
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

/**
 * Binds a control to the form field `name`, which must hold a `Value`, and
 * validates it on each change. The form's own `onChange` mode would also flag
 * the empty fields of a question that was just added.
 */
export function useField<Values extends FieldValues, Value>({
  control,
  name,
  dependentField,
}: FieldBinding<Values, Value>) {
  const { trigger } = useFormContext<Values>();
  const { field, fieldState } = useController<Values>({ control, name });

  function onChange(value: Value) {
    field.onChange(value);
    void trigger(dependentField ? [name, dependentField] : name);
  }

  return {
    value: field.value as Value,
    onChange,
    error: fieldState.error?.message,
  };
}
