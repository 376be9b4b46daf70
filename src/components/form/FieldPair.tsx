import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';

/** Two short fields side by side. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}) {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{first}</View>
      <View style={styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
