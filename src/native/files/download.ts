import {
  downloadFile,
  stopDownload,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import {
  DownloadStatusError,
  type ModelDownloadOptions,
} from '../../services/files.service';
import { deleteIfPresent } from './paths';

const INACTIVITY_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 100;

export interface DownloadRequest extends ModelDownloadOptions {
  url: string;
  headers?: Record<string, string>;
}

/**
 * Always settles, unlike `downloadFile`: on iOS, a lost connection or a stop
 * that yields resume data calls `resumable` and leaves its promise pending.
 */
function transferFile(request: DownloadRequest, path: string) {
  const { url, headers, expectedByteCount, onProgress, signal } = request;

  return new Promise<DownloadResultT>((resolve, reject) => {
    let inactivityTimer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    function markSettled() {
      isSettled = true;
      clearTimeout(inactivityTimer);
      signal?.removeEventListener('abort', handleAbort);
    }

    function cancelTransfer(reason: string) {
      if (isSettled) {
        return;
      }
      markSettled();
      stopDownload(job.jobId);
      reject(new Error(reason));
    }

    function handleAbort() {
      cancelTransfer('Download was aborted');
    }

    function restartInactivityTimer() {
      clearTimeout(inactivityTimer);
      inactivityTimer = setTimeout(
        () =>
          cancelTransfer(`Download was idle for ${INACTIVITY_TIMEOUT_MS} ms`),
        INACTIVITY_TIMEOUT_MS,
      );
    }

    const job = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: INACTIVITY_TIMEOUT_MS,
      readTimeout: INACTIVITY_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({ bytesWritten, contentLength }) {
        if (isSettled) {
          return;
        }
        restartInactivityTimer();
        // `contentLength` is -1 for a chunked or compressed response.
        const byteCount = expectedByteCount ?? contentLength;
        if (byteCount > 0) {
          onProgress?.(Math.min(bytesWritten / byteCount, 1));
        }
      },
      resumable: () => cancelTransfer('Download lost its connection'),
    });
    restartInactivityTimer();
    signal?.addEventListener('abort', handleAbort);
    job.promise.then(resolve, reject).finally(markSettled);
  });
}

/** Leaves a complete file at `path`, or rejects and leaves none. */
export async function downloadToPath(
  request: DownloadRequest,
  path: string,
): Promise<void> {
  const { expectedByteCount, signal } = request;
  if (signal?.aborted) {
    throw new Error('Download was aborted before it started');
  }
  try {
    const { statusCode, bytesWritten } = await transferFile(request, path);
    if (statusCode !== 200) {
      throw new DownloadStatusError(statusCode);
    }
    if (expectedByteCount !== undefined && bytesWritten !== expectedByteCount) {
      throw new Error(
        `Download has ${bytesWritten} bytes, expected ${expectedByteCount}`,
      );
    }
  } catch (error) {
    await deleteIfPresent(path);
    throw error;
  }
}
