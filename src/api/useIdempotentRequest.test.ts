import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import { ApiError, NetworkError, RequestAbortedError } from './errors';
import type { ErrorCode } from './types';
import { useIdempotentRequest } from './useIdempotentRequest';

const buildApiError = (status: number, code: ErrorCode) =>
  new ApiError({ status, code, title: '', detail: '' });

/** Fails a request of the operation `first` with `error`, then sends one of `nextOperationId`. */
async function collectKeys(error: Error, nextOperationId = 'first') {
  const { result } = await renderHookWithProviders(useIdempotentRequest);
  const keys: string[] = [];
  async function failRequest(key: string) {
    keys.push(key);
    throw error;
  }
  await expect(result.current('first', failRequest)).rejects.toBe(error);
  await result.current(nextOperationId, async key => keys.push(key));
  return new Set(keys);
}

test.each([
  ['a timeout', new NetworkError('timeout')],
  ['an abort', new RequestAbortedError()],
  ['a server error', buildApiError(503, 'unavailable')],
  ['an expired session', buildApiError(401, 'unauthenticated')],
])('the key is repeated after %s', async (_name, error) => {
  expect((await collectKeys(error)).size).toBe(1);
});

test('the key is replaced after a rejection', async () => {
  expect((await collectKeys(buildApiError(403, 'forbidden'))).size).toBe(2);
});

test('each operation has its own key', async () => {
  const keys = await collectKeys(new NetworkError('timeout'), 'second');
  expect(keys.size).toBe(2);
});
