import { fetchWithTimeout } from './fetchWithTimeout';

/**
 * Returns a fetch that revalidates responses by their ETag, and resolves a 304
 * with the earlier body. Bodies stay in memory, because the platform's HTTP
 * cache is shared by all users of the device and outlives their sessions.
 */
export function createRevalidatingFetch() {
  const entriesByUrl = new Map<string, { etag: string; body: string }>();

  return async function fetchRevalidating(request: Request): Promise<Response> {
    if (request.method !== 'GET') {
      return fetchWithTimeout(request);
    }
    const entry = entriesByUrl.get(request.url);
    if (entry) {
      request.headers.set('If-None-Match', entry.etag);
    }

    const response = await fetchWithTimeout(request);
    if (entry && response.status === 304) {
      // The other headers of a 304 describe its empty body.
      const date = response.headers.get('Date');
      return new Response(entry.body, { headers: date ? { Date: date } : {} });
    }
    const etag = response.headers.get('ETag');
    if (etag && response.ok) {
      const body = await response.clone().text();
      entriesByUrl.set(request.url, { etag, body });
    }
    return response;
  };
}
