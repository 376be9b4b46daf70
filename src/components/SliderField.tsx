import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { sizes, useTheme } from '../libs/theme';
import { Field, type FieldProps } from './Field';

interface SliderFieldProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** The formatted value, such as "40 m". */
  valueText?: string;
  /** For a caller that shows the value itself. Screen readers still get it. */
  isValueHidden?: boolean;
  disabled?: boolean;
}

/** A labelled slider that shows its current value. */
export function SliderField({
  value,
  onChange,
  min,
  max,
  step = 1,
  valueText = String(value),
  isValueHidden,
  disabled,
  ...fieldProps
}: SliderFieldProps) {
  const { colors } = useTheme();
  return (
    <Field {...fieldProps} valueText={isValueHidden ? undefined : valueText}>
      <Slider
        aria-label={fieldProps.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        onValueChange={onChange}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={disabled}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={colors.inverse}
        style={styles.slider}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
