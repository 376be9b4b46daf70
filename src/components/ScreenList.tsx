import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '../libs/theme';
import { useRefreshControl } from './useRefreshControl';

interface ScreenListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: () => unknown;
}

/** A virtualized list with the screen margin and pull to refresh, for a `Screen` that neither scrolls nor pads. */
export function ScreenList<Item extends { id: string }>({
  onRefresh,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>) {
  return (
    <FlatList
      {...listProps}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.screen,
    paddingTop: spacing.lg,
  },
});
