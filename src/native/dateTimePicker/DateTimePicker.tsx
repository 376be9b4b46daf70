import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../../services/dateTimePicker.service';
import { DateTimeDialogs } from './DateTimeDialogs';
import { DateTimeSheet } from './DateTimeSheet';

export function DateTimePicker(props: DateTimePickerProps) {
  const Picker = Platform.OS === 'android' ? DateTimeDialogs : DateTimeSheet;
  return <Picker {...props} />;
}
