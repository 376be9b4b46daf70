import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStaffCampaignsQuery } from '../../api/staffCampaigns';
import { ListGroup, ListRow } from '../../components';
import { useCurrentUser } from '../../stores/StoresContext';

/** The entries that depend on the user's role. An organizer has a tab instead. */
export function RolesGroup() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { role, organizerApplication } = useCurrentUser();
  const staffCampaigns = useStaffCampaignsQuery().data ?? [];
  const isStaff = staffCampaigns.length > 0;
  const status = organizerApplication?.status;

  if (role === 'organizer' && !isStaff) {
    return null;
  }
  return (
    <ListGroup>
      {isStaff && (
        <ListRow
          icon="scan-outline"
          title={t('prizeDesk')}
          subtitle={staffCampaigns.map(({ name }) => name).join(', ')}
          onPress={() => navigation.navigate('Fulfilment')}
        />
      )}
      {role === 'player' && (
        <ListRow
          icon="megaphone-outline"
          title={t('becomeOrganizer')}
          subtitle={
            status && status !== 'approved'
              ? t(`applicationStatus.${status}`)
              : undefined
          }
          onPress={() => navigation.navigate('OrganizerApplication')}
        />
      )}
      {role === 'admin' && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('organizerApplications')}
          onPress={() => navigation.navigate('AdminApplications')}
        />
      )}
    </ListGroup>
  );
}
