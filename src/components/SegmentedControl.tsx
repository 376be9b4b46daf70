import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../libs/theme';
import { Choice, type ChoiceGroupProps } from './Choice';

/** A single choice among two or three options that share one track. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  style,
  ...choiceProps
}: ChoiceGroupProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }, style]}
    >
      {options.map(option => (
        <Choice
          key={option.value}
          option={option}
          {...choiceProps}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: radii.full },
  segment: { flexGrow: 1, flexShrink: 1 },
});
