import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type Place = Schemas['Place'];

/** Searches by name, pasted coordinates or map link. */
export function usePlacesQuery(searchText: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.organizer, 'places', searchText],
    staleTime: staleTimes.constant,
    placeholderData: keepPreviousData,
    queryFn: async ({ signal }) => {
      const params = { query: { q: searchText } };
      const { items } = await readBody(api.GET('/places', { params, signal }));
      return items;
    },
  });
}
