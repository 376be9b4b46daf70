import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_IMPORT_BYTE_COUNT,
  usePreviewImportMutation,
} from '../../api/dropImport';
import { hasErrorCode, RequestAbortedError } from '../../api/errors';
import { useErrorMessages } from '../../api/useErrorMessages';
import { useAsyncAction } from '../../components';
import { useFormat } from '../../libs/format';
import { useServices } from '../../services/ServicesContext';

/** Picks a file, refuses one that is too large before any upload, and fetches its preview. */
export function useImportFile(campaignId: string) {
  const { t } = useTranslation('matchday');
  const { pickers } = useServices();
  const { formatBytes } = useFormat();
  const { getErrorMessage } = useErrorMessages();
  const preview = usePreviewImportMutation(campaignId);
  const [isOversized, setIsOversized] = useState(false);

  const picking = useAsyncAction(async () => {
    const file = await pickers.pickDocument();
    if (!file) {
      return;
    }
    const exceedsLimit = file.byteCount > MAX_IMPORT_BYTE_COUNT;
    setIsOversized(exceedsLimit);
    if (exceedsLimit) {
      preview.reset();
    } else {
      preview.mutate(file);
    }
  });

  function getFailureMessage() {
    if (isOversized || hasErrorCode(preview.error, 'too_large')) {
      return t('dropImport.tooLarge', {
        size: formatBytes(MAX_IMPORT_BYTE_COUNT),
      });
    }
    if (picking.error) {
      return t('dropImport.unreadable');
    }
    return preview.error && !(preview.error instanceof RequestAbortedError)
      ? getErrorMessage(preview.error)
      : undefined;
  }

  return {
    pickFile: picking.run,
    preview,
    failureMessage: getFailureMessage(),
  };
}
