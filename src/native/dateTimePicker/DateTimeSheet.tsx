import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components';
import { palettes } from '../../libs/theme';
import type { DateTimePickerProps } from '../../services/dateTimePicker.service';

/** The iOS picker is a plain view, so the app's sheet presents it. */
export function DateTimeSheet(props: DateTimePickerProps) {
  const [value, setValue] = useState(props.initialValue);

  return (
    <Sheet
      visible
      title={props.title}
      onClose={props.onCancel}
      footer={
        <Button
          label={props.confirmLabel}
          onPress={() => props.onConfirm(value)}
        />
      }
    >
      <SystemDateTimePicker
        mode="datetime"
        display="inline"
        value={value}
        timeZoneName={props.timeZone}
        locale={props.localeTag}
        themeVariant={props.colorScheme}
        accentColor={palettes[props.colorScheme].accentText}
        style={styles.picker}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
