import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../../services/dateTimePicker.service';

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
export function DateTimeDialogs(props: DateTimePickerProps) {
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const mode = selectedDate ? 'time' : 'date';

  const handleValue = useEffectEvent((value: Date) =>
    selectedDate ? props.onConfirm(value) : setSelectedDate(value),
  );
  const handleCancel = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: selectedDate ?? props.initialValue,
      timeZoneName: props.timeZone,
      is24Hour: uses24HourClock(),
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, value) => handleValue(value),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
