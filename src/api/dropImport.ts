import { BYTES_PER_MEGABYTE } from '../libs/units';
import type { PickedFile } from '../services/pickers.service';
import { useApi } from './ApiContext';
import { getDuplicateResult } from './errors';
import { useRefetchOrganizerCampaign } from './organizerCampaigns';
import type { Schemas } from './types';
import { useIdempotentRequest } from './useIdempotentRequest';
import { useUploadMutation } from './useUploadMutation';

export const MAX_IMPORT_BYTE_COUNT = 5 * BYTES_PER_MEGABYTE;

export function usePreviewImportMutation(campaignId: string) {
  const api = useApi();
  return useUploadMutation((file: PickedFile, controls) =>
    api.uploadFile<Schemas['ImportPreview']>(
      '/organizer/campaigns/{id}/drops/import-preview',
      { pathParams: { id: campaignId }, file, ...controls },
    ),
  );
}

export function useImportDropsMutation(campaignId: string) {
  const api = useApi();
  const refetchCampaign = useRefetchOrganizerCampaign(campaignId);
  const sendIdempotently = useIdempotentRequest();
  return useUploadMutation(async (file: PickedFile, controls) => {
    // The picker gives the same file another URI each time.
    const operationId = `import.${campaignId}.${file.byteCount}.${file.name}`;
    try {
      return await sendIdempotently(operationId, key =>
        api.uploadFile<Schemas['ImportResult']>(
          '/organizer/campaigns/{id}/drops/import',
          {
            pathParams: { id: campaignId },
            headers: { 'Idempotency-Key': key },
            file,
            ...controls,
          },
        ),
      );
    } catch (error) {
      const original = getDuplicateResult(error, 'already_imported');
      if (!original) {
        throw error;
      }
      return original;
    } finally {
      // A request whose response was lost may still have succeeded.
      void refetchCampaign();
    }
  });
}
