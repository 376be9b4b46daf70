import { useTranslation } from 'react-i18next';
import { isRetryableError } from '../../api/errors';
import {
  Banner,
  Button,
  Header,
  ProgressBar,
  Screen,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { FormatGuide } from './FormatGuide';
import { ImportConfirmation } from './ImportConfirmation';
import { useImportFile } from './useImportFile';

export function DropImportScreen({
  route,
  navigation,
}: ScreenProps<'DropImport'>) {
  const { campaignId } = route.params;
  const { t } = useTranslation(['matchday', 'common']);
  const { pickFile, preview, failureMessage } = useImportFile(campaignId);
  const header = (
    <Header title={t('dropImport.title')} onBack={navigation.goBack} />
  );

  if (preview.isSuccess && preview.data.rows.length > 0 && !failureMessage) {
    return (
      <ImportConfirmation
        key={preview.submittedAt}
        campaignId={campaignId}
        file={preview.variables}
        rows={preview.data.rows}
        header={header}
        onPickFile={pickFile}
      />
    );
  }

  const message =
    failureMessage ?? (preview.isSuccess ? t('dropImport.empty') : undefined);
  const retryAction =
    preview.isError && isRetryableError(preview.error)
      ? {
          label: t('common:retry'),
          onPress: () => preview.mutate(preview.variables),
        }
      : undefined;
  const readingText = t('dropImport.reading', {
    name: preview.variables?.name,
  });

  const footer = preview.isPending ? (
    <>
      <Text variant="subhead" numberOfLines={1}>
        {readingText}
      </Text>
      <ProgressBar value={preview.progress} label={readingText} />
      <Button
        label={t('common:cancel')}
        variant="text"
        onPress={preview.cancel}
      />
    </>
  ) : (
    <>
      {message && (
        <Banner tone="danger" message={message} action={retryAction} />
      )}
      <Button
        label={t('dropImport.pick')}
        icon="document-attach-outline"
        onPress={pickFile}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormatGuide />
    </Screen>
  );
}
