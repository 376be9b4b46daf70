import type { LocalFile } from '../services/files.service';
import { useApi } from './ApiContext';
import type { Media, Schemas } from './types';
import { useUploadMutation } from './useUploadMutation';

interface MediaUpload {
  file: LocalFile;
  purpose: Schemas['MediaPurpose'];
}

export function useUploadMediaMutation() {
  const api = useApi();
  return useUploadMutation(({ file, purpose }: MediaUpload, controls) =>
    api.uploadFile<Media>('/media', { file, fields: { purpose }, ...controls }),
  );
}
