import type { FilesService, LocalFile } from '../../src/services/files.service';
import type { FakeDevice } from './createFakeDevice';

export function createFakeFile(name: string, mimeType: string): LocalFile {
  return { uri: `file:///cache/${name}`, name, mimeType };
}

/** Files without content. Downloads succeed at once, unless the device is offline. */
export function createFakeFiles(device: FakeDevice): FilesService {
  const modelUris = new Map<string, string>();

  function assertOnline(url: string) {
    if (!device.getState().isOnline) {
      throw new Error(`Cannot download ${url}: the device is offline`);
    }
  }

  return {
    findCachedModel: async url => modelUris.get(url) ?? null,
    async downloadModel(url, options) {
      const uri = `file:///cache/${encodeURIComponent(url)}`;
      if (!modelUris.has(url)) {
        assertOnline(url);
        options?.onProgress?.(1);
        modelUris.set(url, uri);
      }
      return uri;
    },
    async downloadDocument({ url, name, mimeType }) {
      assertOnline(url);
      return createFakeFile(name, mimeType);
    },
    writeTextFile: async ({ name, mimeType }) => createFakeFile(name, mimeType),
    deleteUserFiles: async () => {},
    appendToFormData: async (formData, fieldName, file) =>
      formData.append(fieldName, file.uri),
    savePhoto: async photo => device.appendRecord('savedPhotos', photo),
  };
}
