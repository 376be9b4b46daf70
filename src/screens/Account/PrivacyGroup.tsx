import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useExportAccountMutation } from '../../api/account';
import {
  ListGroup,
  ListRow,
  useErrorToast,
  useOpenLegalPage,
} from '../../components';
import { useTheme } from '../../libs/theme';

export function PrivacyGroup() {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const showErrorToast = useErrorToast();
  const openLegalPage = useOpenLegalPage();
  const { mutate, isPending } = useExportAccountMutation();

  function exportAccount() {
    mutate(undefined, {
      onError: showErrorToast,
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
