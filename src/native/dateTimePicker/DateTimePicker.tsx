import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../../services/dateTimePicker.service';
import { DateTimeDialogs } from './DateTimeDialogs';
import { DateTimeSheet } from './DateTimeSheet';

export function DateTimePicker({ onConfirm, ...props }: DateTimePickerProps) {
  const Picker = Platform.OS === 'android' ? DateTimeDialogs : DateTimeSheet;

  // Android applies `minimumDate` to the day alone, not to the time.
  function handleConfirm(value: Date) {
    const { minimumDate } = props;
    onConfirm(minimumDate && value < minimumDate ? minimumDate : value);
  }

  return <Picker {...props} onConfirm={handleConfirm} />;
}
