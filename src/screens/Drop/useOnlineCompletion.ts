import { useCompleteDropMutation } from '../../api/completions';
import type { Drop } from '../../api/types';
import { useErrorMessages } from '../../api/useErrorMessages';
import type { LocationFix } from '../../services/location.service';
import type { DropCompletion } from './dropSession';

/** Completes a quiz or a moment. A failure leaves the drop open, to be submitted again. */
export function useOnlineCompletion(
  drop: Drop,
  fix: LocationFix,
): DropCompletion {
  const { getErrorMessage } = useErrorMessages();
  const { data, error, isPending, mutate } = useCompleteDropMutation(drop);

  return {
    outcome: data ?? null,
    isSubmitting: isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
    submit(answers) {
      if (!isPending && !data) {
        mutate({ fix, answers });
      }
    },
  };
}
