import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { ignoreErrorCode } from './errors';
import { staleTimes } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';
import { updateCachedData } from './updateCachedData';

/** Short, because the organizer often watches an invitee accept. */
const POLL_INTERVAL_MS = 5000;

function getTeamKey(campaignId: string) {
  return [...queryKeys.organizerCampaign(campaignId), 'team'];
}

export function useTeamQuery(campaignId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getTeamKey(campaignId),
    enabled: useIsFocused(),
    staleTime: staleTimes.volatile,
    refetchInterval: POLL_INTERVAL_MS,
    queryFn: ({ signal }) =>
      readBody(
        api.GET('/organizer/campaigns/{id}/staff', {
          params: { path: { id: campaignId } },
          signal,
        }),
      ),
  });
}

export function useCreateStaffInvitationMutation(campaignId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      readBody(
        api.POST('/organizer/campaigns/{id}/staff-invitations', {
          params: { path: { id: campaignId } },
        }),
      ),
    onSuccess({ id, expiresAt }) {
      const invitation = { id, expiresAt, createdAt: new Date().toISOString() };
      updateCachedData<Schemas['Team']>(
        queryClient,
        getTeamKey(campaignId),
        team => ({ ...team, invitations: [...team.invitations, invitation] }),
      );
    },
  });
}

export interface RevocationTarget {
  type: 'member' | 'invitation';
  /** The ID of the member's user, or of the invitation. */
  id: string;
}

export function useRevokeStaffMutation(campaignId: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  function sendRevocation({ type, id }: RevocationTarget) {
    return type === 'member'
      ? api.DELETE('/organizer/campaigns/{id}/staff/{userId}', {
          params: { path: { id: campaignId, userId: id } },
        })
      : api.DELETE('/organizer/staff-invitations/{id}', {
          params: { path: { id } },
        });
  }

  return useMutation({
    mutationFn: (target: RevocationTarget) =>
      ignoreErrorCode('not_found', sendRevocation(target)),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getTeamKey(campaignId) }),
  });
}

export function useStaffInvitationQuery(token: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.staffInvitation(token),
    queryFn: ({ signal }) =>
      readBody(
        api.GET('/staff-invitations/{token}', {
          params: { path: { token } },
          signal,
        }),
      ),
  });
}

export function useAcceptStaffInvitationMutation(token: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      readBody(
        api.POST('/staff-invitations/{token}/accept', {
          params: { path: { token } },
        }),
      ),
    // A cached empty list would close the desk to the new member.
    onSuccess: () =>
      void queryClient.resetQueries({ queryKey: queryKeys.staffCampaigns }),
  });
}
