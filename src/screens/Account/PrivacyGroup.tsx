import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useExportAccountMutation } from '../../api/account';
import { useErrorMessages } from '../../api/useErrorMessages';
import { ListGroup, ListRow, useToast } from '../../components';
import { useOpenLegalPage } from '../../components/useOpenLegalPage';
import { useTheme } from '../../libs/theme';

export function PrivacyGroup() {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { showToast } = useToast();
  const { getErrorMessage } = useErrorMessages();
  const openLegalPage = useOpenLegalPage();
  const { mutate, isPending } = useExportAccountMutation();

  function exportAccount() {
    mutate(undefined, {
      onError: error => showToast(getErrorMessage(error), 'danger'),
    });
  }

  return (
    <ListGroup>
      <ListRow
        icon="download-outline"
        title={t('exportData')}
        disabled={isPending}
        trailing={
          isPending ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : undefined
        }
        onPress={exportAccount}
      />
      <ListRow
        icon="document-text-outline"
        title={t('terms')}
        onPress={() => openLegalPage('terms')}
      />
      <ListRow
        icon="lock-closed-outline"
        title={t('privacy')}
        onPress={() => openLegalPage('privacy')}
      />
    </ListGroup>
  );
}
