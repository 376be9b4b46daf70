import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { createPagingOptions } from './pagination';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';
import { useWriteUser } from './user';

export type OrganizerApplication = Schemas['OrganizerApplication'];

export type ApplicationDecision = 'approve' | 'reject' | 'revoke';

const applicationsKey = [...queryKeys.admin, 'applications'];

export function useApplyAsOrganizerMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['OrganizerApplicationRequest']) =>
      readBody(api.PUT('/me/organizer-application', { body })),
    onSuccess: useWriteUser(),
  });
}

/** For admins. Newest first. */
export function useOrganizerApplicationsQuery(
  status: OrganizerApplication['status'],
) {
  const api = useApi();
  return useInfiniteQuery({
    ...createPagingOptions<OrganizerApplication>(),
    queryKey: [...applicationsKey, status],
    staleTime: staleTimes.volatile,
    queryFn: ({ pageParam: cursor, signal }) =>
      readBody(
        api.GET('/admin/organizer-applications', {
          params: { query: { status, cursor } },
          signal,
        }),
      ),
  });
}

export function useDecideApplicationMutation(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision: ApplicationDecision) =>
      api.POST(`/admin/organizer-applications/{id}/${decision}`, {
        params: { path: { id } },
      }),
    // Also after a failure, since another admin may have decided first.
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: applicationsKey });
    },
  });
}
