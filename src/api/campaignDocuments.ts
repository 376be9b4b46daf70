import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useApi } from './ApiContext';
import type { Campaign, Schemas } from './types';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

const PATHS = {
  poster: '/organizer/campaigns/{id}/poster',
  report: '/organizer/campaigns/{id}/report',
  drops: '/organizer/campaigns/{id}/drops/export',
} as const;

export interface DocumentRequest {
  type: keyof typeof PATHS;
  format: Schemas['ReportFormat'];
  locale?: Schemas['Locale'];
}

/** Downloads a document of `campaign` and opens the share sheet with it. */
export function useShareDocumentMutation({ id, slug }: Campaign) {
  const api = useApi();
  const { share } = useServices();
  return useMutation({
    mutationFn: async ({ type, format, locale }: DocumentRequest) => {
      const file = await api.downloadFile(PATHS[type], {
        pathParams: { id },
        query: {
          ...(type === 'report' && { format }),
          ...(locale && { locale }),
        },
        name: `${[slug, type, locale].filter(Boolean).join('-')}.${format}`,
        mimeType: MIME_TYPES[format],
      });
      await share.shareFile(file);
    },
  });
}
