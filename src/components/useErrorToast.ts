import { useErrorMessages } from '../api/useErrorMessages';
import { useToast } from './Toast';

/** Returns a function that shows an error's translated message as a toast. */
export function useErrorToast() {
  const { showToast } = useToast();
  const { getErrorMessage } = useErrorMessages();
  return (error: unknown) => showToast(getErrorMessage(error), 'danger');
}
