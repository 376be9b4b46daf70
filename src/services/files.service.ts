/** A file on the device. `uri` is accepted by `Image` and by every service. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface ModelDownloadOptions {
  /** Size of the model, used for progress and to detect a truncated body. */
  expectedByteCount?: number;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Aborting rejects the download; test `signal.aborted` to tell it from a failure. */
  signal?: AbortSignal;
}

interface DocumentDownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
}

interface TextFileRequest {
  text: string;
  name: string;
  mimeType: string;
}

/** The server answered a download with a status other than 200. */
export class DownloadStatusError extends Error {
  constructor(readonly statusCode: number) {
    super(`Download failed with HTTP status ${statusCode}`);
    this.name = 'DownloadStatusError';
  }
}

/** Failed downloads reject and leave no partial file. */
export interface FilesService {
  /** Resolves with the URI of the model downloaded from `url`, or null. */
  findCachedModel(url: string): Promise<string | null>;
  /** Resolves with the model's URI; a cached model is not downloaded again. */
  downloadModel(url: string, options?: ModelDownloadOptions): Promise<string>;
  /** Downloads a document into the cache, for sharing. */
  downloadDocument(request: DocumentDownloadRequest): Promise<LocalFile>;
  /** Writes UTF-8 text into the cache, for sharing. */
  writeTextFile(request: TextFileRequest): Promise<LocalFile>;
  /** Deletes every captured photo and every downloaded or written document; they may hold personal data. */
  deleteUserFiles(): Promise<void>;
  /** Adds `file` to a multipart body as the part `fieldName`. */
  appendToFormData(
    formData: FormData,
    fieldName: string,
    file: LocalFile,
  ): Promise<void>;
  /** Adds a photo to the library. Request the `photoLibrary` permission first. */
  savePhoto(photo: LocalFile): Promise<void>;
}
