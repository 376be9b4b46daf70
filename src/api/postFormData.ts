import {
  NetworkError,
  parseErrorResponse,
  RequestAbortedError,
} from './errors';

/** A large file may take minutes, so only a lack of progress counts. */
export const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

export interface UploadControls {
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Aborting rejects with `RequestAbortedError`. */
  signal?: AbortSignal;
}

interface FormDataRequest extends UploadControls {
  url: string;
  headers: Record<string, string>;
  body: FormData;
}

/** Resolves with the response text. Uses XMLHttpRequest, because fetch reports no upload progress. */
export function postFormData({
  url,
  headers,
  body,
  onProgress,
  signal,
}: FormDataRequest): Promise<string> {
  if (signal?.aborted) {
    return Promise.reject(new RequestAbortedError());
  }
  const request = new XMLHttpRequest();
  const abortRequest = () => request.abort();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, UPLOAD_IDLE_TIMEOUT_MS);
  }

  return new Promise<string>((resolve, reject) => {
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) => {
      restartIdleTimer();
      if (total > 0) {
        onProgress?.(loaded / total);
      }
    };
    request.onload = () =>
      request.status < 300
        ? resolve(request.responseText)
        : reject(parseErrorResponse(request.responseText));
    request.onerror = () => reject(new NetworkError('unreachable'));
    request.ontimeout = () => reject(new NetworkError('timeout'));
    request.onabort = () =>
      reject(
        signal?.aborted
          ? new RequestAbortedError()
          : new NetworkError('timeout'),
      );
    signal?.addEventListener('abort', abortRequest);
    restartIdleTimer();
    request.send(body);
  }).finally(() => {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
  });
}
