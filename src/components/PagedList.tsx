import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../libs/theme';
import { QueryState } from './QueryState';
import { SkeletonList } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** The height of each skeleton. */
  itemHeight: number;
  emptyState: ReactElement;
  header?: ReactElement;
  renderItem(item: Item): ReactElement;
}

/** A list that loads further pages as it scrolls. It needs a `Screen` that neither scrolls nor is padded. */
export function PagedList<Item extends { id: string }>({
  query,
  itemHeight,
  emptyState,
  header,
  renderItem,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList itemHeight={itemHeight} />}
      inset
    >
      {items => (
        <FlatList
          data={items}
          renderItem={({ item }) => renderItem(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <SkeletonList count={1} itemHeight={itemHeight} />
            ) : null
          }
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
});
