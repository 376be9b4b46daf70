import {
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';
import type { LocationFix } from '../services/location.service';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { getDuplicateResult } from './errors';
import { writeCoinBalance } from './memberships';
import { queryKeys } from './queryKeys';
import type { Drop, Membership, Schemas } from './types';
import { updateCachedData } from './updateCachedData';

interface CompletionInput extends Pick<
  Schemas['CompletionRequest'],
  'source' | 'completedAt' | 'answers'
> {
  dropId: string;
  campaignId: string;
  fix: LocationFix;
  /** An earlier request of this player may have succeeded without its response arriving. */
  isRetry: boolean;
}

export type Award =
  | { type: 'awarded'; coins: number; coinBalance: number }
  | { type: 'alreadyCompleted' };

function writeCompletedDrop(
  queryClient: QueryClient,
  { campaignId, dropId }: CompletionInput,
) {
  const dropsKey = queryKeys.drops(campaignId);
  updateCachedData<Drop[]>(queryClient, dropsKey, drops =>
    drops.map(drop =>
      drop.id === dropId ? { ...drop, completed: true } : drop,
    ),
  );

  const drops = queryClient.getQueryData<Drop[]>(dropsKey);
  if (!drops) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.memberships });
    return;
  }
  const completedDropCount = drops.filter(drop => drop.completed).length;
  updateCachedData<Membership[]>(queryClient, queryKeys.memberships, items =>
    items.map(item =>
      item.campaignId === campaignId ? { ...item, completedDropCount } : item,
    ),
  );
}

/** Returns a function that sends one completion and writes its result into the cache. */
export function usePostCompletion() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async (input: CompletionInput): Promise<Award> => {
    const { lat, lng, accuracyM, mocked } = input.fix;
    const { source, completedAt, answers } = input;
    const { result, isDuplicate } = await readBody(
      api.POST('/drops/{id}/complete', {
        params: { path: { id: input.dropId } },
        body: { lat, lng, accuracyM, mocked, source, completedAt, answers },
      }),
    ).then(
      created => ({ result: created, isDuplicate: false }),
      error => {
        const original = getDuplicateResult(error, 'already_completed');
        if (!original) {
          throw error;
        }
        return { result: original, isDuplicate: true };
      },
    );

    const { coinsAwarded, coinBalance } = result;
    writeCoinBalance(queryClient, input.campaignId, coinBalance);
    writeCompletedDrop(queryClient, input);
    return isDuplicate && !input.isRetry
      ? { type: 'alreadyCompleted' }
      : { type: 'awarded', coins: coinsAwarded, coinBalance };
  };
}

/** Completes a quiz or a moment, which the server accepts only online. */
export function useCompleteDropMutation({ id, campaignId }: Drop) {
  const postCompletion = usePostCompletion();
  const attemptCountRef = useRef(0);

  return useMutation({
    mutationFn(input: Pick<CompletionInput, 'fix' | 'answers'>) {
      attemptCountRef.current += 1;
      return postCompletion({
        ...input,
        dropId: id,
        campaignId,
        source: 'online',
        isRetry: attemptCountRef.current > 1,
      });
    },
  });
}
