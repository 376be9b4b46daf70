import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryableError, RequestAbortedError } from '../../api/errors';
import { useUploadMediaMutation } from '../../api/media';
import type { Media } from '../../api/types';
import { useErrorMessages } from '../../api/useErrorMessages';
import { useFormat } from '../../libs/format';
import { BYTES_PER_MEGABYTE } from '../../libs/units';
import type { PickedFile } from '../../services/pickers.service';
import { useServices } from '../../services/ServicesContext';
import { useAsyncAction } from '../useAsyncAction';
import { useEditorContext } from './EditorContext';

export const MAX_UPLOAD_BYTE_COUNT = 30 * BYTES_PER_MEGABYTE;

/** Picks a file and uploads it. The form cannot be saved meanwhile. */
export function useFileUpload(
  purpose: 'image' | 'model',
  onUploaded: (media: Media) => void,
) {
  const { t } = useTranslation('editors');
  const { pickers } = useServices();
  const { formatBytes } = useFormat();
  const { getErrorMessage } = useErrorMessages();
  const { setUploadCount } = useEditorContext();
  const upload = useUploadMediaMutation();
  const [file, setFile] = useState<PickedFile>();
  const { data: media, isPending: isUploading } = upload;

  const picker = useAsyncAction(async () => {
    const picked = await (purpose === 'image'
      ? pickers.pickImage()
      : pickers.pickDocument());
    if (!picked) {
      return;
    }
    setFile(picked);
    if (picked.byteCount > MAX_UPLOAD_BYTE_COUNT) {
      upload.reset();
    } else {
      upload.mutate({ file: picked, purpose });
    }
  });

  // The latest callback is needed: reordering questions renames a field during its upload.
  const reportMedia = useEffectEvent(onUploaded);
  useEffect(() => {
    if (media) {
      reportMedia(media);
    }
  }, [media]);

  useEffect(() => {
    if (isUploading) {
      setUploadCount(count => count + 1);
      return () => setUploadCount(count => count - 1);
    }
  }, [isUploading, setUploadCount]);

  function getError() {
    if (picker.error) {
      return t('upload.unreadable');
    }
    if (file && file.byteCount > MAX_UPLOAD_BYTE_COUNT) {
      const limit = formatBytes(MAX_UPLOAD_BYTE_COUNT);
      return t('upload.tooLarge', { name: file.name, limit });
    }
    return upload.error && !(upload.error instanceof RequestAbortedError)
      ? getErrorMessage(upload.error)
      : undefined;
  }

  return {
    file,
    isUploading,
    /** The name of the file that uploaded successfully, if the latest one did. */
    uploadedName: media && file?.name,
    progress: upload.progress,
    error: getError(),
    isRetryable: isRetryableError(upload.error),
    pickFile: picker.run,
    retry: () => file && upload.mutate({ file, purpose }),
    cancel: upload.cancel,
  };
}

export type FileUpload = ReturnType<typeof useFileUpload>;
