import { nanoid } from 'nanoid/non-secure';
import { useServices } from '../services/ServicesContext';
import { useCurrentUser } from '../stores/StoresContext';
import { ApiError, isRetryableError } from './errors';

/** True when `error` is the server's decision on the operation, so an earlier attempt is settled too. */
function isFinalError(error: unknown) {
  return (
    error instanceof ApiError &&
    error.code !== 'unauthenticated' &&
    !isRetryableError(error)
  );
}

/**
 * Returns a function that sends a request with the idempotency key of
 * `operationId`. The key stays in storage until the server has decided, so a
 * retry after a lost response, an abort or a restart cannot take effect twice.
 */
export function useIdempotentRequest() {
  const { storage } = useServices();
  const userId = useCurrentUser().id;

  return async <Result>(
    operationId: string,
    sendRequest: (idempotencyKey: string) => Promise<Result>,
  ) => {
    const storageKey = `idempotencyKey.v1.${userId}.${operationId}`;
    // The key is not a secret, so it needs no `crypto`, which Hermes lacks.
    const key = (await storage.getItem(storageKey)) ?? nanoid();
    await storage.setItem(storageKey, key);
    try {
      const result = await sendRequest(key);
      await storage.removeItem(storageKey);
      return result;
    } catch (error) {
      if (isFinalError(error)) {
        await storage.removeItem(storageKey);
      }
      throw error;
    }
  };
}
