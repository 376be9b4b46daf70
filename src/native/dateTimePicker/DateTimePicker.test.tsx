import '../__tests__/mockNativeLibraries';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nProvider } from '../../libs/i18n';
import { setPlatform } from '../__tests__/platform';
import { DateTimePicker } from './DateTimePicker';

const INITIAL_VALUE = new Date('2027-06-01T12:00Z');
const SELECTED_DAY = new Date('2027-06-05T12:00Z');
const SELECTED_TIME = new Date('2027-06-05T18:30Z');

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <I18nProvider language="en" deviceLocale="en-US">
      <DateTimePicker
        initialValue={INITIAL_VALUE}
        timeZone="Europe/Lisbon"
        localeTag="en-US"
        colorScheme="dark"
        title="Start"
        confirmLabel="Done"
        cancelLabel="Cancel"
        {...callbacks}
      />
    </I18nProvider>,
  );
  return callbacks;
}

describe('on android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  function confirmDialog(value: Date) {
    const nativeEvent = { timestamp: value.getTime(), utcOffset: 60 };
    act(() =>
      openDialog.mock.lastCall?.[0].onValueChange?.({ nativeEvent }, value),
    );
  }

  beforeEach(() => setPlatform('android'));

  it('asks for the time of the selected day, in the time zone', () => {
    renderPicker();

    confirmDialog(SELECTED_DAY);

    expect(openDialog.mock.lastCall?.[0]).toMatchObject({
      mode: 'time',
      value: SELECTED_DAY,
      timeZoneName: 'Europe/Lisbon',
    });
  });

  it('confirms only after both dialogs', () => {
    const { onConfirm } = renderPicker();

    confirmDialog(SELECTED_DAY);
    confirmDialog(SELECTED_TIME);

    expect(onConfirm.mock.calls).toEqual([[SELECTED_TIME]]);
  });

  it('cancels when a dialog is dismissed', () => {
    const { onCancel } = renderPicker();

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

it('confirms the selected value from the sheet on ios', () => {
  setPlatform('ios');
  const { onConfirm } = renderPicker();

  const picker = screen.getByTestId('DateTimePicker');
  fireEvent(picker, 'valueChange', {}, SELECTED_TIME);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_TIME]]);
});
