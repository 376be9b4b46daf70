import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { useTheme } from '../../libs/theme';
import { useServices } from '../../services/ServicesContext';
import { PickerField } from '../PickerField';
import { ErrorAnchor } from './ErrorAnchor';
import { useField, type FieldBinding } from './useField';

interface DateTimeFieldProps {
  label: string;
  hint?: string;
  timeZone: string;
  disabled?: boolean;
}

/** Edits an ISO 8601 instant, shown and entered in `timeZone`. */
export function DateTimeField<Values extends FieldValues>(
  props: FieldBinding<Values, string> & DateTimeFieldProps,
) {
  const { label, hint, timeZone, disabled } = props;
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().views;
  const { formatDateTime } = useFormat();
  const { deviceLocale } = useLocale();
  const { name: colorScheme } = useTheme();
  const { value, onChange, error } = useField<Values, string>(props);
  const [isPicking, setIsPicking] = useState(false);

  function confirmDate(date: Date) {
    setIsPicking(false);
    onChange(date.toISOString());
  }

  return (
    <ErrorAnchor error={error}>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        icon="calendar-outline"
        value={formatDateTime(value, timeZone)}
        disabled={disabled}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          initialValue={new Date(value)}
          timeZone={timeZone}
          localeTag={deviceLocale}
          colorScheme={colorScheme}
          title={label}
          confirmLabel={t('done')}
          cancelLabel={t('cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </ErrorAnchor>
  );
}
