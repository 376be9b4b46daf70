/** Replaces the item that has the `id` of `saved`, or else appends `saved`. */
export function upsertItem<Item extends { id: string }>(
  items: Item[],
  saved: Item,
): Item[] {
  return items.some(({ id }) => id === saved.id)
    ? items.map(item => (item.id === saved.id ? saved : item))
    : [...items, saved];
}
