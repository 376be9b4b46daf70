import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, useHasLargeFont } from '../../components';
import { radii, spacing } from '../../libs/theme';

const CELL_PADDING = spacing.md / 2;

export function RewardGrid({ children }: PropsWithChildren) {
  const width = useHasLargeFont() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

export function RewardGridSkeleton() {
  return (
    <RewardGrid>
      <Skeleton height={248} radius={radii.card} />
      <Skeleton height={248} radius={radii.card} />
    </RewardGrid>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
