/**
 * A modal that asks for a date and a time. It opens when mounted and calls
 * either `onConfirm` or `onCancel` once; unmount it then.
 */
export interface DateTimePickerProps {
  initialValue: Date;
  /** IANA time zone in which the date and time are shown and entered. */
  timeZone: string;
  /** BCP 47 tag. Android's dialogs follow the system language instead. */
  localeTag: string;
  colorScheme: 'dark' | 'light';
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
