import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrganizerApplicationsQuery } from '../../api/organizerApplications';
import { Banner } from '../../components';
import { spacing } from '../../libs/theme';

/** Tells an admin that applications await a decision. */
export function PendingApplicationsBanner() {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { data: applications } = useOrganizerApplicationsQuery('pending');

  if (!applications?.length) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="people-outline"
      message={t('pendingNotice')}
      action={{
        label: t('review'),
        onPress: () => navigation.navigate('AdminApplications'),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginTop: spacing.lg },
});
