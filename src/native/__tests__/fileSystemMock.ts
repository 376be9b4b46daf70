import type {
  DownloadFileOptionsT,
  DownloadResultT,
} from '@dr.pogodin/react-native-fs';

interface DownloadJob {
  options: DownloadFileOptionsT;
  /** Writes to the destination as Android does, before the status is judged. */
  receiveBytes(byteCount: number, contentLength?: number): void;
  /** Resolves for every HTTP status. */
  finish(statusCode: number): void;
  /** Rejects and keeps the partial file, as on Android. */
  fail(): void;
  /** Leaves the promise pending, as iOS does when it has resume data. */
  loseConnection(): void;
}

export const fileSystem = {
  byteCountByPath: new Map<string, number>(),
  jobs: [] as DownloadJob[],
};

const { byteCountByPath } = fileSystem;

beforeEach(() => {
  byteCountByPath.clear();
  fileSystem.jobs = [];
});

function findPaths(path: string) {
  return [...byteCountByPath.keys()].filter(
    candidate => candidate === path || candidate.startsWith(`${path}/`),
  );
}

export const CachesDirectoryPath = '/cache';
export const mkdir = jest.fn();
export const stopDownload = jest.fn();

export async function exists(path: string) {
  return findPaths(path).length > 0;
}

export async function stat(uri: string) {
  return { size: byteCountByPath.get(uri.replace('file://', '')) };
}

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  findPaths(path).forEach(match => byteCountByPath.delete(match));
}

export async function writeFile(path: string, text: string) {
  byteCountByPath.set(path, text.length);
}

export async function moveFile(source: string, destinationPath: string) {
  const sourcePath = source.replace('file://', '');
  const byteCount = byteCountByPath.get(sourcePath);
  if (byteCount === undefined || byteCountByPath.has(destinationPath)) {
    throw new Error(`Cannot move ${sourcePath} to ${destinationPath}`);
  }
  byteCountByPath.delete(sourcePath);
  byteCountByPath.set(destinationPath, byteCount);
}

export function downloadFile(options: DownloadFileOptionsT) {
  const jobId = fileSystem.jobs.length + 1;
  let bytesWritten = 0;
  const promise = new Promise<DownloadResultT>((resolve, reject) => {
    fileSystem.jobs.push({
      options,
      receiveBytes(byteCount, contentLength = -1) {
        bytesWritten += byteCount;
        byteCountByPath.set(options.toFile, bytesWritten);
        options.progress?.({ jobId, bytesWritten, contentLength });
      },
      finish: statusCode => resolve({ jobId, statusCode, bytesWritten }),
      fail: () => reject(new Error('Connection reset')),
      loseConnection: () => options.resumable?.({ jobId }),
    });
  });
  return { jobId, promise };
}
