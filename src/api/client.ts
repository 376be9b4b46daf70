import { onlineManager } from '@tanstack/react-query';
import createClient, {
  createQuerySerializer,
  defaultPathSerializer,
  type Middleware,
} from 'openapi-fetch';
import type { LocalFile } from '../services/files.service';
import type { Services } from '../services/services';
import { createRevalidatingFetch } from './createRevalidatingFetch';
import {
  ApiError,
  convertDownloadError,
  isRetryableError,
  NetworkError,
  parseErrorResponse,
  parseResponseBody,
} from './errors';
import { postFormData, type UploadControls } from './postFormData';
import type { paths } from './schema.gen';

interface ApiClientOptions {
  services: Pick<Services, 'config' | 'crashReports' | 'files'>;
  /** Null while signed out. A client never changes its token. */
  token: string | null;
  /** The API refused `token`. */
  onUnauthenticated(): void;
  /** Receives the `Date` header of a response and the duration of its request. */
  onServerDate(date: string, durationMs: number): void;
}

interface FileRoute {
  /** Values for the placeholders of the path, such as `{ id }`. */
  pathParams?: Record<string, string>;
}

interface UploadRequest extends FileRoute, UploadControls {
  file: LocalFile;
  fields?: Record<string, string>;
  headers?: Record<string, string>;
}

interface DownloadRequest extends FileRoute {
  query?: Record<string, string>;
  name: string;
  mimeType: string;
}

/**
 * Creates the typed HTTP client of one session. Every failure rejects with an
 * `ApiError`, a `NetworkError` or a `RequestAbortedError`.
 */
export function createApiClient({
  services: { config, crashReports, files },
  token,
  onUnauthenticated,
  onServerDate,
}: ApiClientOptions) {
  const authHeaders: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const fetchRevalidating = createRevalidatingFetch();
  const reportedMessages = new Set<string>();

  /** Reports each kind of failure once. `route` is a template, so it holds no personal data. */
  function reportFailure(route: string, error: unknown) {
    const cause = error instanceof ApiError ? error.code : String(error);
    const message = `${route}: ${cause}`;
    if (!reportedMessages.has(message)) {
      reportedMessages.add(message);
      crashReports.recordError(new Error(message));
    }
  }

  async function runRequest<Result>(
    route: string,
    sendRequest: () => Promise<Result>,
  ) {
    if (!onlineManager.isOnline()) {
      throw new NetworkError('offline');
    }
    try {
      return await sendRequest();
    } catch (error) {
      if (token && error instanceof ApiError && error.status === 401) {
        onUnauthenticated();
      } else if (isRetryableError(error)) {
        reportFailure(route, error);
      }
      throw error;
    }
  }

  const transport: Middleware = {
    onRequest: ({ request, schemaPath }) =>
      runRequest(`${request.method} ${schemaPath}`, async () => {
        const startTime = Date.now();
        const response = await fetchRevalidating(request);
        if (!response.ok) {
          throw parseErrorResponse(await response.text());
        }
        const date = response.headers.get('Date');
        if (date) {
          onServerDate(date, Date.now() - startTime);
        }
        return response;
      }),
  };

  const client = createClient<paths>({
    baseUrl: config.apiUrl,
    headers: authHeaders,
  });
  client.use(transport);

  function buildUrl(path: keyof paths, { pathParams = {} }: FileRoute) {
    return config.apiUrl + defaultPathSerializer(path, pathParams);
  }

  /** Posts `file` as the multipart field `file`, and resolves with the JSON body. */
  function uploadFile<Body>(path: keyof paths, request: UploadRequest) {
    return runRequest(`POST ${path}`, async () => {
      const body = new FormData();
      for (const [name, value] of Object.entries(request.fields ?? {})) {
        body.append(name, value);
      }
      await files.appendToFormData(body, 'file', request.file);
      const text = await postFormData({
        ...request,
        url: buildUrl(path, request),
        headers: { ...authHeaders, ...request.headers },
        body,
      });
      return parseResponseBody<Body>(text);
    });
  }

  /** Saves a response in the device's cache, for `share.shareFile`. */
  function downloadFile(path: keyof paths, request: DownloadRequest) {
    const query = createQuerySerializer()(request.query ?? {});
    return runRequest(`GET ${path}`, () =>
      files
        .downloadDocument({
          url: buildUrl(path, request) + (query && `?${query}`),
          headers: authHeaders,
          name: request.name,
          mimeType: request.mimeType,
        })
        .catch(error => {
          throw convertDownloadError(error);
        }),
    );
  }

  return { ...client, uploadFile, downloadFile };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Resolves with the JSON body of a request: `readBody(api.GET('/me'))`. */
export async function readBody<Body>(
  request: Promise<{ data?: Body }>,
): Promise<Body> {
  const { data } = await request.catch(error => {
    throw error instanceof SyntaxError
      ? new NetworkError('unexpectedResponse')
      : error;
  });
  if (data === undefined) {
    throw new NetworkError('unexpectedResponse');
  }
  return data;
}
