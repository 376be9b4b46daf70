import { useEffect, useState } from 'react';
import { createDevApi } from '../devApi';
import { API_URL } from '../preview/apiUrl';

const POLL_INTERVAL_MS = 2000;

export const devApi = createDevApi(API_URL);

/** Polls a list of the development server. It is null while the server is unreachable. */
export function useDevList<Item>(fetchItems: () => Promise<Item[]>) {
  const [items, setItems] = useState<Item[] | null>(null);
  useEffect(() => {
    const refreshItems = () =>
      fetchItems().then(setItems, () => setItems(null));
    const timer = setInterval(refreshItems, POLL_INTERVAL_MS);
    refreshItems();
    return () => clearInterval(timer);
  }, [fetchItems]);
  return items;
}
