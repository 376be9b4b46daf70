import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportDropsMutation } from '../../api/dropImport';
import { isRetryableError } from '../../api/errors';
import { useOrganizerCampaignQuery } from '../../api/organizerCampaigns';
import { useErrorMessages } from '../../api/useErrorMessages';
import {
  Banner,
  Button,
  EmptyState,
  QueryState,
  Screen,
  useAsyncAction,
} from '../../components';
import type { PickedFile } from '../../services/pickers.service';
import { ImportPreview } from './ImportPreview';
import { partitionRows, type ImportRow } from './importRows';

interface ImportConfirmationProps {
  campaignId: string;
  file: PickedFile;
  rows: ImportRow[];
  header: ReactNode;
  onPickFile(): void;
}

/** The preview of one file, its confirmation and the outcome. */
export function ImportConfirmation({
  campaignId,
  file,
  rows,
  header,
  onPickFile,
}: ImportConfirmationProps) {
  const { t } = useTranslation(['matchday', 'common']);
  const navigation = useNavigation();
  const { getErrorMessage } = useErrorMessages();
  const campaignQuery = useOrganizerCampaignQuery(campaignId);
  const { mutateAsync, data: result } = useImportDropsMutation(campaignId);
  const { run, isRunning, error } = useAsyncAction(() => mutateAsync(file));
  const validCount = partitionRows(rows).valid.length;
  // An edited copy of the file has another key, and could save the same rows twice.
  const isUnconfirmed = isRetryableError(error);

  if (result) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          illustration="success"
          title={t('dropImport.imported', { count: result.importedCount })}
          message={
            result.skippedCount > 0
              ? t('dropImport.skipped', { count: result.skippedCount })
              : t('dropImport.importedMessage')
          }
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {error ? (
        <Banner
          tone="danger"
          message={
            isUnconfirmed ? t('dropImport.unconfirmed') : getErrorMessage(error)
          }
        />
      ) : null}
      {validCount > 0 && (
        <Button
          label={t('dropImport.confirm', { count: validCount })}
          loading={isRunning}
          onPress={run}
        />
      )}
      {!isUnconfirmed && (
        <Button
          label={t('dropImport.pickAnother')}
          variant={validCount > 0 ? 'text' : 'primary'}
          compact={validCount > 0}
          disabled={isRunning}
          onPress={onPickFile}
        />
      )}
    </>
  );

  return (
    <Screen scroll={false} padded={false} header={header} footer={footer}>
      <QueryState query={campaignQuery} inset>
        {campaign => (
          <ImportPreview campaign={campaign} fileName={file.name} rows={rows} />
        )}
      </QueryState>
    </Screen>
  );
}
