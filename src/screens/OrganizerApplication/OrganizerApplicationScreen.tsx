import { useTranslation } from 'react-i18next';
import { useUserQuery } from '../../api/user';
import { EmptyState, Header, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../stores/StoresContext';
import { ApplicationForm } from './ApplicationForm';

export function OrganizerApplicationScreen({
  navigation,
}: ScreenProps<'OrganizerApplication'>) {
  const { t } = useTranslation(['organizer', 'common']);
  const user = useCurrentUser();
  const { refetch } = useUserQuery();
  const application = user.organizerApplication;

  if (user.role === 'player' && application?.status !== 'pending') {
    return <ApplicationForm user={user} />;
  }
  return (
    <Screen
      header={
        <Header title={t('application.title')} onBack={navigation.goBack} />
      }
      onRefresh={refetch}
    >
      {user.role === 'player' ? (
        <EmptyState
          illustration="mail"
          title={t('application.pending.title')}
          message={t('application.pending.message', {
            name: application?.organizationName,
          })}
          action={{ label: t('common:done'), onPress: navigation.goBack }}
        />
      ) : (
        <EmptyState
          illustration="success"
          title={t('application.approved.title')}
          message={t('application.approved.message')}
          action={{
            label: t('application.approved.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Organizer' }),
          }}
        />
      )}
    </Screen>
  );
}
