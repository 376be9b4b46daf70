/** Highest count first; ties keep their order. */
export function rankByCount<Item extends { count: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) => second.count - first.count);
}
