import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Skeleton } from '../../components';
import { radii, spacing } from '../../libs/theme';

/** Above this font scale, a card's texts need the full width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;
const CELL_PADDING = spacing.md / 2;

export function RewardGrid({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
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
