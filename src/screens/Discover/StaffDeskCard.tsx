import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStaffCampaignsQuery } from '../../api/staffCampaigns';
import { Icon, ListGroup, ListRow } from '../../components';

/** Opens the prize desk. Only desk staff see it. */
export function StaffDeskCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('matchday');
  const navigation = useNavigation();
  const { data: campaigns } = useStaffCampaignsQuery();

  if (!campaigns?.length) {
    return null;
  }
  return (
    <ListGroup style={style}>
      <ListRow
        leading={<Icon name="scan" size={26} color="accentText" />}
        title={t('invitation.openDesk')}
        subtitle={campaigns.map(({ name }) => name).join(', ')}
        onPress={() => navigation.navigate('Fulfilment')}
      />
    </ListGroup>
  );
}
