import {
  CachesDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Android's share sheet can read only the internal cache directory. */
export const USER_FILE_DIRECTORY = `${CachesDirectoryPath}/user`;

/** Several libraries return a bare path, which Android takes for a resource name. */
export function convertToFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}

/** Keeps only characters that are safe in a path and need no escaping in a URI. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[^\w.-]/g, '-');
}

/** Deletes a file or a directory. `unlink` alone rejects when it is absent. */
export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
