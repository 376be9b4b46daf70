import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { getDuplicateResult } from './errors';
import { prependCachedItem } from './prependCachedItem';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

/** Succeeds also if the user is already a member, as after a lost response. */
export function useJoinMutation(campaignId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(body: Schemas['JoinRequest']) {
      try {
        return await readBody(
          api.POST('/campaigns/{id}/join', {
            params: { path: { id: campaignId } },
            body,
          }),
        );
      } catch (error) {
        const membership = getDuplicateResult(error, 'already_joined');
        if (!membership) {
          throw error;
        }
        return membership;
      }
    },
    onSuccess: membership =>
      prependCachedItem(queryClient, queryKeys.memberships, membership),
  });
}
