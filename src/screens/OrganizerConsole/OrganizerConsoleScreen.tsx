import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganizerCampaignsQuery } from '../../api/organizerCampaigns';
import {
  Button,
  EmptyState,
  Header,
  PagedList,
  Screen,
  SectionTabs,
} from '../../components';
import { spacing } from '../../libs/theme';
import type { TabScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../stores/StoresContext';
import { ManagedCampaignCard } from './ManagedCampaignCard';
import { PendingApplicationsBanner } from './PendingApplicationsBanner';

const FILTERS = ['all', 'live', 'draft', 'ended'] as const;

export function OrganizerConsoleScreen({
  navigation,
}: TabScreenProps<'Organizer'>) {
  const { t } = useTranslation('organizer');
  const { role } = useCurrentUser();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useOrganizerCampaignsQuery(
    filter === 'all' ? undefined : filter,
  );

  return (
    <Screen
      edges={['top']}
      scroll={false}
      padded={false}
      header={<Header title={t('console.title')} />}
      footer={
        <View style={styles.actions}>
          <Button
            label={t('console.openDesk')}
            variant="secondary"
            onPress={() => navigation.navigate('Fulfilment')}
          />
          <Button
            label={t('console.newCampaign')}
            icon="add"
            onPress={() => navigation.navigate('CampaignEditor', {})}
            style={styles.primaryAction}
          />
        </View>
      }
    >
      <SectionTabs
        tabs={FILTERS.map(value => ({
          value,
          label: t(`console.filter.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      {role === 'admin' && <PendingApplicationsBanner />}
      <PagedList
        key={filter}
        query={query}
        itemHeight={216}
        emptyState={
          <EmptyState
            illustration="campaigns"
            title={t(`console.empty.${filter}.title`)}
            message={t(`console.empty.${filter}.message`)}
          />
        }
        renderItem={campaign => (
          <ManagedCampaignCard
            campaign={campaign}
            onPress={() =>
              navigation.navigate('OrganizerCampaign', {
                campaignId: campaign.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  primaryAction: { flex: 1 },
});
