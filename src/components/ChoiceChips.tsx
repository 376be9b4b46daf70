import { StyleSheet, View } from 'react-native';
import { spacing } from '../libs/theme';
import { Choice, type ChoiceGroupProps } from './Choice';

/** A single choice among chips that wrap onto further lines. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  style,
  ...choiceProps
}: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => (
        <Choice
          key={option.value}
          option={option}
          {...choiceProps}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { maxWidth: '100%', paddingHorizontal: spacing.lg },
});
