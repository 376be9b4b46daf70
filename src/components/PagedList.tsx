import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryState } from './QueryState';
import { ScreenList } from './ScreenList';
import { SkeletonList } from './Skeleton';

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
        <ScreenList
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
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
}
