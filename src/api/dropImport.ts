import { BYTES_PER_MEGABYTE } from '../libs/units';
import type { LocalFile } from '../services/files.service';
import { useApi } from './ApiContext';
import { getDuplicateResult } from './errors';
import { useRefetchOrganizerCampaign } from './organizerCampaigns';
import type { Schemas } from './types';
import { useUploadMutation } from './useUploadMutation';

export const MAX_IMPORT_BYTE_COUNT = 5 * BYTES_PER_MEGABYTE;

export interface ImportRequest {
  file: LocalFile;
  /** The same for every attempt with this file, so that its rows are saved once. */
  idempotencyKey: string;
}

export function usePreviewImportMutation(campaignId: string) {
  const api = useApi();
  return useUploadMutation(({ file }: ImportRequest, controls) =>
    api.uploadFile<Schemas['ImportPreview']>(
      '/organizer/campaigns/{id}/drops/import-preview',
      { pathParams: { id: campaignId }, file, ...controls },
    ),
  );
}

export function useImportDropsMutation(campaignId: string) {
  const api = useApi();
  const refetchCampaign = useRefetchOrganizerCampaign(campaignId);
  return useUploadMutation(async (request: ImportRequest, controls) => {
    try {
      return await api.uploadFile<Schemas['ImportResult']>(
        '/organizer/campaigns/{id}/drops/import',
        {
          pathParams: { id: campaignId },
          headers: { 'Idempotency-Key': request.idempotencyKey },
          file: request.file,
          ...controls,
        },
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
