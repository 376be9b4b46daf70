import { Field, type FieldProps } from './Field';
import { ListGroup } from './ListGroup';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';

type SwitchFieldProps = FieldProps & Omit<SwitchRowProps, 'title' | 'subtitle'>;

/** A standalone switch for a form. */
export function SwitchField({
  label,
  hint,
  error,
  containerStyle,
  ...switchProps
}: SwitchFieldProps) {
  return (
    <Field error={error} containerStyle={containerStyle}>
      <ListGroup>
        <SwitchRow title={label} subtitle={hint} {...switchProps} />
      </ListGroup>
    </Field>
  );
}
