import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { ORGANIZER_TYPES } from '../../forms/fieldRules';
import { Field } from '../Field';
import { SegmentedControl } from '../SegmentedControl';
import { useField, type FieldBinding } from './useField';

export function OrganizerTypeField<Values extends FieldValues>(
  binding: FieldBinding<Values, Schemas['OrganizerType']>,
) {
  const { t } = useTranslation('organizer');
  const { value, onChange, error } = useField<Values, Schemas['OrganizerType']>(
    binding,
  );
  const label = t('organizerType.label');

  return (
    <Field label={label} error={error}>
      <SegmentedControl
        label={label}
        options={ORGANIZER_TYPES.map(type => ({
          value: type,
          label: t(`organizerType.${type}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
