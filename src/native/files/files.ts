import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type { FilesService } from '../../services/files.service';
import { downloadToPath, type DownloadRequest } from './download';
import {
  convertToFileUri,
  deleteIfPresent,
  sanitizeFileName,
  USER_FILE_DIRECTORY,
} from './paths';

const MODEL_DIRECTORY = `${CachesDirectoryPath}/models`;
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/downloads`;

/** React Native's `FormData` takes a file descriptor where the DOM's takes a `Blob`. */
interface NativeFormData {
  append(fieldName: string, value: unknown): void;
}

/** Viro needs an ASCII name. The escaping keeps distinct URLs distinct. */
function getModelPath(url: string) {
  const name = url.replace(
    /[^A-Za-z0-9-]/g,
    character => `_${character.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );
  return `${MODEL_DIRECTORY}/${name}.glb`;
}

function getDocumentPath(name: string) {
  return `${USER_FILE_DIRECTORY}/${sanitizeFileName(name)}`;
}

async function findCachedModel(url: string) {
  const path = getModelPath(url);
  return (await exists(path)) ? convertToFileUri(path) : null;
}

export function createFilesService(): FilesService {
  let downloadCount = 0;
  let leftoverCleanup: Promise<void> | undefined;

  /** Downloads under a temporary name, so that `path` is never a partial file. */
  async function downloadAtomically(request: DownloadRequest, path: string) {
    // A process that was killed during a download leaves its temporary file.
    leftoverCleanup ??= deleteIfPresent(TEMPORARY_DIRECTORY).catch(() => {
      leftoverCleanup = undefined;
    });
    await leftoverCleanup;
    await mkdir(TEMPORARY_DIRECTORY);

    downloadCount += 1;
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${downloadCount}`;
    await downloadToPath(request, temporaryPath);

    // On iOS, `moveFile` rejects when the destination exists.
    await deleteIfPresent(path);
    await moveFile(temporaryPath, path);
    return convertToFileUri(path);
  }

  return {
    findCachedModel,

    async downloadModel(url, options) {
      await mkdir(MODEL_DIRECTORY);
      const uri =
        (await findCachedModel(url)) ??
        (await downloadAtomically({ url, ...options }, getModelPath(url)));
      options?.onProgress?.(1);
      return uri;
    },

    async downloadDocument({ url, headers, name, mimeType }) {
      await mkdir(USER_FILE_DIRECTORY);
      const path = getDocumentPath(name);
      const uri = await downloadAtomically({ url, headers }, path);
      return { uri, name, mimeType };
    },

    async writeTextFile({ text, name, mimeType }) {
      await mkdir(USER_FILE_DIRECTORY);
      const path = getDocumentPath(name);
      await writeFile(path, text, 'utf8');
      return { uri: convertToFileUri(path), name, mimeType };
    },

    deleteUserFiles: () => deleteIfPresent(USER_FILE_DIRECTORY),

    async appendToFormData(
      formData: NativeFormData,
      fieldName,
      { uri, name, mimeType },
    ) {
      // Android fails the request when a part has no `type`.
      formData.append(fieldName, { uri, name, type: mimeType });
    },

    // Works with add-only access because of the camera-roll patch in patches/.
    async savePhoto({ uri }) {
      await CameraRoll.saveAsset(uri, { type: 'photo' });
    },
  };
}
