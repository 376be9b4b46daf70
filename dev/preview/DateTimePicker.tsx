import { TZDate } from '@date-fns/tz';
import { useState } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker.service';

function formatInputValue(date: Date, timeZone: string) {
  const localTime = new TZDate(date, timeZone).toISOString();
  return localTime.slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

function parseInputValue(value: string, timeZone: string) {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = value
    .split(/\D/)
    .map(Number);
  return new Date(+new TZDate(year, month - 1, day, hour, minute, timeZone));
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { timeZone } = props;
  const [value, setValue] = useState(
    formatInputValue(props.initialValue, timeZone),
  );
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <form
        className="date-time-picker"
        style={{ colorScheme: props.colorScheme }}
        action={() => props.onConfirm(parseInputValue(value, timeZone))}
      >
        <label>
          {props.title}
          <input
            type="datetime-local"
            required
            value={value}
            onChange={event => setValue(event.target.value)}
          />
        </label>
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
        <button type="submit">{props.confirmLabel}</button>
      </form>
    </Modal>
  );
}
