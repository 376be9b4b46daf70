import {
  DownloadStatusError,
  type FilesService,
  type LocalFile,
  type ModelDownloadOptions,
} from '../../../src/services/files.service';

type BrowserFiles = Omit<FilesService, 'deleteUserFiles' | 'savePhoto'>;

const openModelCache = () => caches.open('models');

export function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type };
}

async function fetchSuccessfully(url: string, init: RequestInit) {
  const response = await fetch(url, init);
  if (response.status !== 200) {
    throw new DownloadStatusError(response.status);
  }
  return response;
}

async function findCachedModel(url: string) {
  const response = await (await openModelCache()).match(url);
  return response ? URL.createObjectURL(await response.blob()) : null;
}

async function fetchModel(url: string, options: ModelDownloadOptions) {
  const { body } = await fetchSuccessfully(url, { signal: options.signal });
  let byteCount = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      options.onProgress?.(
        Math.min(1, byteCount / (options.expectedByteCount ?? Infinity)),
      );
      controller.enqueue(chunk);
    },
  });
  const blob = await new Response(body?.pipeThrough(progressStream)).blob();
  await (await openModelCache()).put(url, new Response(blob));
  return URL.createObjectURL(blob);
}

/** Real downloads and uploads, with object URLs as file URIs. */
export const browserFiles: BrowserFiles = {
  findCachedModel,
  downloadModel: async (url, options = {}) =>
    (await findCachedModel(url)) ?? fetchModel(url, options),
  async downloadDocument({ url, headers, name, mimeType }) {
    const response = await fetchSuccessfully(url, { headers });
    return { ...createLocalFile(await response.blob(), name), mimeType };
  },
  writeTextFile: async ({ text, name, mimeType }) =>
    createLocalFile(new Blob([text], { type: mimeType }), name),
  async appendToFormData(formData, fieldName, file) {
    const response = await fetch(file.uri);
    formData.append(fieldName, await response.blob(), file.name);
  },
};
