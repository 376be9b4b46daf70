import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganizerDropsQuery } from '../../api/organizerDrops';
import type { Campaign } from '../../api/types';
import { Button, ShareDocumentButton } from '../../components';
import { spacing } from '../../libs/theme';

export function DropFileActions({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('matchday');
  const navigation = useNavigation();
  const { data: drops = [] } = useOrganizerDropsQuery(campaign.id);

  return (
    <View style={styles.row}>
      {campaign.status !== 'ended' && (
        <Button
          label={t('dropImport.open')}
          icon="download-outline"
          variant="secondary"
          compact
          onPress={() =>
            navigation.navigate('DropImport', { campaignId: campaign.id })
          }
          style={styles.button}
        />
      )}
      {drops.length > 0 && (
        <ShareDocumentButton
          campaign={campaign}
          document={{ type: 'drops', format: 'csv' }}
          label={t('dropImport.export')}
          variant="secondary"
          compact
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
