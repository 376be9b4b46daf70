import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** Follows `nextCursor` to the end. For lists that one user's own actions bound. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** The `useInfiniteQuery` options that follow `nextCursor` and flatten the pages into one array. */
export function createPagingOptions<Item>() {
  return {
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: ({ pages }: InfiniteData<Page<Item>>) =>
      pages.flatMap(page => page.items),
  };
}
