import { NetworkError, RequestAbortedError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Android never times a request out, and React Native lacks `AbortSignal.timeout`. */
export async function fetchWithTimeout(request: Request): Promise<Response> {
  const { signal } = request as { signal?: AbortSignal };
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }

  try {
    return await fetch(request, { signal: controller.signal });
  } catch {
    if (signal?.aborted) {
      throw new RequestAbortedError();
    }
    throw new NetworkError(
      controller.signal.aborted ? 'timeout' : 'unreachable',
    );
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
