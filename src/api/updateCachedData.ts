import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies a mutation's result to a query, if that query has data. A fetch in
 * progress is restarted, because its response may predate the mutation.
 */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (!state) {
    return;
  }
  const isFetching = state.fetchStatus === 'fetching';
  if (isFetching) {
    void queryClient.cancelQueries({ queryKey, exact: true });
  }
  if (state.data !== undefined) {
    // A partial update does not make the rest of the data fresher.
    queryClient.setQueryData(queryKey, update(state.data), {
      updatedAt: state.dataUpdatedAt,
    });
  }
  if (isFetching || state.isInvalidated) {
    void queryClient.invalidateQueries({ queryKey, exact: true });
  }
}
