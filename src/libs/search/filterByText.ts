function foldText(text: string) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the items whose text contains every word of `searchText`, ignoring case and accents. */
export function filterByText<Item>(
  items: Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = foldText(getText(item));
    return words.every(word => text.includes(word));
  });
}
