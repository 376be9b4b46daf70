import {
  useIsMutating,
  useMutation,
  useMutationState,
} from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import type { QueuedCompletion } from '../stores/completionQueueStore';
import { useStores } from '../stores/StoresContext';
import { usePostCompletion, type Award } from './completions';
import { ApiError, isRetryableError } from './errors';
import type { Schemas } from './types';

const MUTATION_KEY = 'queuedCompletion';

/** A `deferred` completion stays in the queue, to be sent again. */
export type Delivery =
  | Award
  | { type: 'rejected'; error: ApiError }
  | { type: 'deferred'; error: unknown };

/** After a 401 the completion waits for its user to sign in again. */
function classifyFailure(error: unknown): Delivery {
  return error instanceof ApiError &&
    error.status !== 401 &&
    !isRetryableError(error)
    ? { type: 'rejected', error }
    : { type: 'deferred', error };
}

/**
 * Sends a completion that is in the queue, and records the verdict there. It
 * never fails. `source` is `online` for the first attempt and `queued` for replays.
 */
export function useDeliverCompletionMutation(
  source: Schemas['CompletionSource'],
) {
  const postCompletion = usePostCompletion();
  const { completionQueue } = useStores();
  const { crashReports } = useServices();

  async function recordVerdict(
    completion: QueuedCompletion,
    delivery: Delivery,
  ) {
    const { markRejected, remove } = completionQueue.getState();
    if (delivery.type === 'rejected') {
      await markRejected(completion, delivery.error.code);
    } else if (delivery.type !== 'deferred') {
      await remove(completion);
    }
  }

  return useMutation({
    mutationKey: [MUTATION_KEY, source],
    // `useLatestDelivery` reads finished mutations.
    gcTime: Infinity,
    async mutationFn(completion: QueuedCompletion): Promise<Delivery> {
      const isRetry = source === 'queued';
      const delivery = await postCompletion({
        ...completion,
        source,
        isRetry,
      }).catch(classifyFailure);
      // If this write fails, the next replay receives the same verdict.
      await recordVerdict(completion, delivery).catch(crashReports.recordError);
      return delivery;
    },
  });
}

export function useIsFirstAttemptRunning(): boolean {
  return useIsMutating({ mutationKey: [MUTATION_KEY, 'online'] }) > 0;
}

/** The result of the latest finished attempt to send `completion`, replays included. */
export function useLatestDelivery(
  completion: QueuedCompletion | undefined,
): Delivery | undefined {
  const attempts = useMutationState({
    filters: { mutationKey: [MUTATION_KEY], status: 'success' },
    select: ({ state }) => ({
      sent: state.variables as QueuedCompletion,
      delivery: state.data as Delivery,
    }),
  });
  return attempts
    .filter(
      ({ sent }) =>
        sent.dropId === completion?.dropId &&
        sent.completedAt === completion.completedAt,
    )
    .at(-1)?.delivery;
}
