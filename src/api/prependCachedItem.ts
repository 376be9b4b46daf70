import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { updateCachedData } from './updateCachedData';

/**
 * Puts a created item at the head of a list query. A list that never loaded
 * starts with that item and is fetched again, so the next screen finds the item
 * even if the connection is lost right away.
 */
export function prependCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  if (queryClient.getQueryData(queryKey) === undefined) {
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, [item]);
    void queryClient.invalidateQueries({ queryKey, exact: true });
    return;
  }
  updateCachedData<Item[]>(queryClient, queryKey, items => [
    item,
    ...items.filter(({ id }) => id !== item.id),
  ]);
}
