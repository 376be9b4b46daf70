import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStores } from '../stores/StoresContext';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas, User } from './types';

/** Keeps the session's user current. Read the user with `useCurrentUser`. */
export function useUserQuery() {
  const api = useApi();
  const { session } = useStores();
  return useQuery({
    queryKey: queryKeys.user,
    queryFn: async ({ signal }) => {
      const user = await readBody(api.GET('/me', { signal }));
      session.getState().setUser(user);
      return user;
    },
  });
}

/** Returns the `onSuccess` of a mutation that responds with the user. */
export function useWriteUser() {
  const queryClient = useQueryClient();
  const { session } = useStores();
  return useCallback(
    (user: User) => {
      // The response of a fetch in progress may predate the mutation.
      void queryClient.cancelQueries({ queryKey: queryKeys.user });
      queryClient.setQueryData(queryKeys.user, user);
      session.getState().setUser(user);
    },
    [queryClient, session],
  );
}

export function useUpdateUserMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['UserUpdate']) =>
      readBody(api.PATCH('/me', { body })),
    // Updates run in order, so that the last one wins.
    scope: { id: 'user' },
    onSuccess: useWriteUser(),
  });
}
