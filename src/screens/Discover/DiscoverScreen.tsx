import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMembershipsQuery } from '../../api/memberships';
import {
  Button,
  EmptyState,
  Header,
  QueryState,
  Screen,
  ScreenList,
  SectionTitle,
  SkeletonList,
} from '../../components';
import { getCampaignPhase } from '../../libs/rules/campaignPhase';
import { sortMemberships } from '../../libs/rules/membershipOrder';
import { spacing } from '../../libs/theme';
import type { TabScreenProps } from '../../navigation/types';
import { useServerTime } from '../../stores/useServerTime';
import { HuntCard } from './HuntCard';
import { StaffDeskCard } from './StaffDeskCard';

const DEMO_SLUG = 'demo';

export function DiscoverScreen({ navigation }: TabScreenProps<'Discover'>) {
  const { t } = useTranslation('discover');
  const query = useMembershipsQuery();
  const now = useServerTime();
  const isDemoPromoted = query.data?.every(
    ({ campaign }) =>
      campaign.isDemo || getCampaignPhase(campaign, now) !== 'live',
  );

  function openMap(campaignId: string) {
    navigation.navigate('CampaignMap', { campaignId });
  }

  function openDemo() {
    const demo = query.data?.find(({ campaign }) => campaign.isDemo);
    if (demo) {
      openMap(demo.campaignId);
    } else {
      navigation.navigate('CampaignJoin', { slug: DEMO_SLUG });
    }
  }

  return (
    <Screen
      header={<Header title={t('title')} />}
      edges={['top']}
      scroll={false}
      padded={false}
    >
      <View style={styles.actions}>
        <Button
          label={t('scanQr')}
          icon="qr-code"
          variant={isDemoPromoted ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('ScanQr')}
          style={styles.action}
        />
        <Button
          label={t('tryDemo')}
          icon="sparkles"
          variant={isDemoPromoted ? 'primary' : 'secondary'}
          onPress={openDemo}
          style={styles.action}
        />
      </View>
      <StaffDeskCard style={styles.desk} />
      <QueryState
        query={query}
        inset
        skeleton={<SkeletonList count={2} itemHeight={220} />}
      >
        {memberships => (
          <ScreenList
            data={sortMemberships(memberships, now)}
            onRefresh={query.refetch}
            renderItem={({ item }) => (
              <HuntCard
                membership={item}
                onPress={() => openMap(item.campaignId)}
              />
            )}
            ListHeaderComponent={
              memberships.length > 0 ? (
                <SectionTitle title={t('yourHunts')} />
              ) : undefined
            }
            ListEmptyComponent={
              <EmptyState
                illustration="hunts"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  desk: { marginHorizontal: spacing.screen, marginTop: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
});
