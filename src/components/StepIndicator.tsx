import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../libs/theme';

interface StepIndicatorProps {
  /** The one-based number of the current step. */
  current: number;
  total: number;
}

/** One segment per step, filled up to the current one. */
export function StepIndicator({ current, total }: StepIndicatorProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepNumbers = Array.from({ length: total }, (_, index) => index + 1);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('step', { current, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      style={styles.row}
    >
      {stepNumbers.map(stepNumber => (
        <View
          key={stepNumber}
          style={[
            styles.segment,
            {
              backgroundColor:
                stepNumber <= current ? colors.accent : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 8, borderRadius: radii.full },
});
