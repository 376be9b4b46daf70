import {
  onlineManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useCurrentUser, useStores } from '../stores/StoresContext';
import { useApi } from './ApiContext';
import { readBody } from './client';
import {
  getDuplicateResult,
  ignoreErrorCode,
  isRetryableError,
} from './errors';
import { queryKeys } from './queryKeys';
import type { Redemption } from './types';

/** The server's time is known only to about a second, plus the network's delay. */
const CLOCK_TOLERANCE_MS = 10_000;

function isFulfilledSince(
  { desk, fulfilledAt = '' }: Redemption,
  userId: string,
  startTime: number,
) {
  return (
    desk?.fulfilledById === userId &&
    Date.parse(fulfilledAt) >= startTime - CLOCK_TOLERANCE_MS
  );
}

/** Marks the organizer's figures as outdated, without a request for every fan in the queue. */
function useMarkFiguresStale() {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      queryKey: queryKeys.organizer,
      refetchType: 'none',
    });
}

/**
 * The time of an attempt stays in storage until the server has answered it. A
 * retry that finds the code fulfilled by that very attempt therefore succeeds,
 * also after a restart, instead of failing with `already_fulfilled`.
 */
export function useFulfilMutation() {
  const api = useApi();
  const { storage } = useServices();
  const { serverClock } = useStores();
  const user = useCurrentUser();

  async function fulfilCode(code: string) {
    const storageKey = `fulfilmentAttempt.v1.${code}`;
    const earlierAttemptTime = await storage.getItem(storageKey);
    if (!earlierAttemptTime && onlineManager.isOnline()) {
      const time = serverClock.getState().getServerTime();
      await storage.setItem(storageKey, String(time));
    }
    try {
      const redemption = await readBody(
        api.POST('/redemptions/{code}/fulfil', { params: { path: { code } } }),
      );
      await storage.removeItem(storageKey);
      return redemption;
    } catch (error) {
      if (!isRetryableError(error)) {
        await storage.removeItem(storageKey);
      }
      const original = getDuplicateResult(error, 'already_fulfilled');
      if (
        original &&
        earlierAttemptTime &&
        isFulfilledSince(original, user.id, Number(earlierAttemptTime))
      ) {
        return original;
      }
      throw error;
    }
  }

  return useMutation({
    mutationFn: fulfilCode,
    onSuccess: useMarkFiguresStale(),
  });
}

export function useUndoFulfilmentMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (code: string) =>
      ignoreErrorCode(
        'not_fulfilled',
        api.POST('/redemptions/{code}/undo', { params: { path: { code } } }),
      ),
    onSuccess: useMarkFiguresStale(),
  });
}
