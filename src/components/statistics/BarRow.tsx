import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../../libs/theme';
import { Text } from '../Text';

interface BarRowProps {
  label: string;
  value: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  color?: ColorName;
  leading?: ReactNode;
}

/** One labelled bar of a horizontal bar chart. */
export function BarRow({
  label,
  value,
  fraction,
  color = 'accent',
  leading,
}: BarRowProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.row}
    >
      {leading}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="subhead" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Text variant="subheadStrong" tabular>
            {value}
          </Text>
        </View>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View
            style={[
              styles.bar,
              { width: `${fraction * 100}%`, backgroundColor: colors[color] },
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  track: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.full },
});
